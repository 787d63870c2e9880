import type { Case } from "../case/case";
import { SECTION_FIELDS } from "../case/sections";
import type { Passage } from "../search/analysis/reader";
import { GAP, gapOf } from "../search/analysis/token";
import { wordList } from "../search/analysis/wordList";
import { itemsOf } from "../search/fields";
import { findingsIn } from "../search/findings/findings";
import { isAbout, type Name } from "../search/findings/names";
import type { Language } from "../search/language";
import { runsOf } from "../search/snippets/runs";
import type { TextRun } from "../search/types";
import { meaningOf, meetsAnyOf, type Meaning } from "./meaning";

export type TextField =
  "complaint" | "history" | "examFindings" | "treatmentPlan" | "outcome" | "lessonsLearned";

interface Reading {
  passage: Passage;
  findings: Name[];
  meanings: (Meaning & { direction: number })[];
}

const RAISED = wordList("high raised elevated increased ↑");
const LOWERED = wordList("low reduced decreased lowered ↓");

/** 1 where the word before or after a finding calls it high, -1 where low, and otherwise 0. */
function directionOf({ start, end }: Name, { tokens, words }: Passage): number {
  const beside = [
    start > 0 && gapOf(tokens[start - 1]!) === GAP.none ? words[start - 1]!.word : "",
    gapOf(tokens[end - 1]!) <= GAP.label ? words[end]!.word : "",
  ];
  const says = (list: string[]): number => Number(beside.some((word) => list.includes(word)));
  return says(RAISED) - says(LOWERED);
}

/** Two abdomens are nothing in common, but two tense abdomens are. */
function withoutLoneBodyParts(names: Name[], { tokens }: Passage): Name[] {
  const adjoin = (first?: Name, next?: Name): boolean =>
    !!first && first.end === next?.start && gapOf(tokens[first.end - 1]!) === GAP.none;
  return names.filter(
    (name, i) =>
      !isAbout(name, "anatomy", "species") ||
      adjoin(names[i - 1], name) ||
      adjoin(name, names[i + 1]),
  );
}

/** Marks, in a text field of one case, the findings that the other case has too. */
export function sharedFindingMarker(
  language: Language,
): (own: Case, other: Case, field: TextField) => TextRun[] {
  const readings = new Map<string, Reading>();
  function read(text: string): Reading {
    let reading = readings.get(text);
    if (!reading) {
      const passage = language.reader.passageOf(text);
      const findings = findingsIn(passage, language);
      const meanings = findings.map((name) => ({
        ...meaningOf(passage, name, language),
        direction: directionOf(name, passage),
      }));
      readings.set(text, (reading = { passage, findings, meanings }));
    }
    return reading;
  }

  return (own, other, field) => {
    // One vet's symptom is another's history, so the presentation is compared as a whole.
    const { presentation } = SECTION_FIELDS;
    const sources = presentation.some((part) => part === field) ? presentation : [field];
    const others = sources
      .flatMap((source) => itemsOf(other, source))
      .flatMap((text) => read(text).meanings);
    const meetsByDirection = new Map(
      [-1, 0, 1].map((way) => [
        way,
        meetsAnyOf(others.filter(({ direction }) => direction * way >= 0)),
      ]),
    );
    const { passage, findings, meanings } = read(own[field]);
    const shared = findings.filter((_, i) =>
      meetsByDirection.get(meanings[i]!.direction)!(meanings[i]!),
    );
    return runsOf(passage, withoutLoneBodyParts(shared, passage));
  };
}
