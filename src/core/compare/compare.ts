import { CHIP_FIELDS, type Case, type ChipField } from "../case/case";
import { isFilled, SECTION_FIELDS } from "../case/sections";
import { GAP, gapOf } from "../search/analysis/token";
import { itemsOf } from "../search/fields";
import { findingsIn } from "../search/findings/findings";
import { isAbout, type Name } from "../search/findings/names";
import { Language } from "../search/language";
import { runsOf } from "../search/snippets/runs";
import type { TextRun } from "../search/types";
import type { SynonymGroup } from "../synonyms/group";
import { compareChips, lineUpTests, type ComparedChip, type ComparedTest } from "./labels";
import { meaningOf, meetsAnyOf } from "./meaning";

const { presentation, diagnostics, assessment, plan, followUp } = SECTION_FIELDS;
const COMPARED_FIELDS = [...presentation, ...diagnostics, ...assessment, ...plan, ...followUp];

type ComparedField = (typeof COMPARED_FIELDS)[number];
type TextField = Exclude<ComparedField, ChipField | "diagnostics">;

export type ComparisonRow =
  | { kind: "text"; field: TextField; left: TextRun[]; right: TextRun[] }
  | {
      kind: "chips";
      field: ChipField;
      left: ComparedChip[];
      right: ComparedChip[];
      inCommon: number;
    }
  | { kind: "tests"; field: "diagnostics"; tests: ComparedTest[] };

const isChipField = (field: string): field is ChipField =>
  CHIP_FIELDS.some((chip) => chip === field);

function markShared(own: Case, other: Case, field: TextField, language: Language): TextRun[] {
  // One vet's symptom is another's history, so the presentation is compared as a whole.
  const sources = presentation.some((part) => part === field) ? presentation : [field];
  const passage = language.reader.passageOf(own[field]);
  const isInOther = meetsAnyOf(
    sources
      .flatMap((source) => itemsOf(other, source))
      .map((text) => language.reader.passageOf(text))
      .flatMap((read) => findingsIn(read, language).map((name) => meaningOf(read, name, language))),
  );
  const shared = findingsIn(passage, language).filter((name) =>
    isInOther(meaningOf(passage, name, language)),
  );
  // Two abdomens are nothing in common, but two tense abdomens are.
  const adjoin = (first?: Name, next?: Name): boolean =>
    !!first && first.end === next?.start && gapOf(passage.tokens[first.end - 1]!) === GAP.none;
  const isFinding = (name: Name, i: number): boolean =>
    !isAbout(name, "anatomy", "species") ||
    adjoin(shared[i - 1], name) ||
    adjoin(name, shared[i + 1]);
  return runsOf(passage, shared.filter(isFinding));
}

/** A row for each clinical field that either case fills, in the editor's order. */
export function compareCases(
  a: Case,
  b: Case,
  userGroups: readonly SynonymGroup[],
): ComparisonRow[] {
  const language = Language.loaded(userGroups);
  return COMPARED_FIELDS.filter((field) => isFilled(a, field) || isFilled(b, field)).map(
    (field): ComparisonRow => {
      if (field === "diagnostics") {
        return { kind: "tests", field, tests: lineUpTests(a[field], b[field], language) };
      }
      if (isChipField(field)) {
        return { kind: "chips", field, ...compareChips(a[field], b[field], language) };
      }
      const left = markShared(a, b, field, language);
      return { kind: "text", field, left, right: markShared(b, a, field, language) };
    },
  );
}
