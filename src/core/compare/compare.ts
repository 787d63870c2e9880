import { isChipField, type Case, type ChipField } from "../case/case";
import { isFilled, SECTION_FIELDS } from "../case/sections";
import { languageFor } from "../search/language";
import type { TextRun } from "../search/types";
import type { SynonymGroup } from "../synonyms/group";
import { compareChips, lineUpTests, type ComparedChip, type ComparedTest } from "./labels";
import { sharedFindingMarker, type TextField } from "./texts";

const { presentation, diagnostics, assessment, plan, followUp } = SECTION_FIELDS;
const COMPARED_FIELDS = [...presentation, ...diagnostics, ...assessment, ...plan, ...followUp];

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

/** A row for each clinical field that either case fills, in the editor's order. */
export function compareCases(
  a: Case,
  b: Case,
  userGroups: readonly SynonymGroup[],
): ComparisonRow[] {
  const language = languageFor(userGroups);
  const markShared = sharedFindingMarker(language);
  return COMPARED_FIELDS.filter((field) => isFilled(a, field) || isFilled(b, field)).map(
    (field): ComparisonRow => {
      if (field === "diagnostics") {
        return { kind: "tests", field, tests: lineUpTests(a[field], b[field], language) };
      }
      if (isChipField(field)) {
        return { kind: "chips", field, ...compareChips(a[field], b[field], language) };
      }
      const left = markShared(a, b, field);
      return { kind: "text", field, left, right: markShared(b, a, field) };
    },
  );
}
