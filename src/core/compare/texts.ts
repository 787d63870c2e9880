import type { Case } from "../case/case";
import { SECTION_FIELDS } from "../case/sections";
import type { Passage } from "../search/analysis/reader";
import { GAP, gapOf } from "../search/analysis/token";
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
  meanings: Meaning[];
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
      const meanings = findings.map((name) => meaningOf(passage, name, language));
      readings.set(text, (reading = { passage, findings, meanings }));
    }
    return reading;
  }

  return (own, other, field) => {
    // One vet's symptom is another's history, so the presentation is compared as a whole.
    const { presentation } = SECTION_FIELDS;
    const sources = presentation.some((part) => part === field) ? presentation : [field];
    const isInOther = meetsAnyOf(
      sources.flatMap((source) => itemsOf(other, source)).flatMap((text) => read(text).meanings),
    );
    const { passage, findings, meanings } = read(own[field]);
    const shared = findings.filter((_, i) => isInOther(meanings[i]!));
    return runsOf(passage, withoutLoneBodyParts(shared, passage));
  };
}
