import type { CaseField } from "../case/case";
import { wordsOf } from "./cells/text";
import {
  COMMON_SPECIES,
  HEADINGS,
  OTHER_SUBJECTS,
  TEST_LISTS,
  TEST_RESULTS,
  WHOLE_HEADING_ONLY,
} from "./headingWords";

export interface HeadingMatch {
  field: CaseField;
  /** Whether the whole heading is known, not only some of its words. */
  exact: boolean;
  /** Among columns for one field, the lowest is the main one. */
  rank: number;
}

const LONGEST_HEADING = 80;
const PARTIAL_RANK = 100;
const BRACKETED = /[([（].*[)\]）]/;

const keyFor = (words: string): string => words.replace(/\s/g, "").replace(/(...)s$/, "$1");
const headingWords = (heading: string): string =>
  wordsOf(heading.replace(BRACKETED, " ").replace(/([a-z])([A-Z])/g, "$1 $2"));

/** What stays the same when a heading's letter case, spacing or bracketed unit changes. */
export function headingKey(heading: string): string {
  return keyFor(headingWords(heading.slice(0, LONGEST_HEADING)));
}

function oneOf(list: string): (text: string) => boolean {
  const keys = new Set(list.split(",").map(keyFor));
  return (text) => keys.has(headingKey(text));
}

export const listsTests = oneOf(TEST_LISTS);
export const holdsResults = oneOf(TEST_RESULTS);
export const holdsWeightUnits = oneOf("unit, weight unit, wt unit, uom");
export const holdsNeutering = oneOf("neutered, desexed, altered, spayed neutered, neuter status");
export const isCommonSpecies = oneOf(COMMON_SPECIES);
const isOtherSubject = oneOf(OTHER_SUBJECTS);
const isTooGeneral = oneOf(WHOLE_HEADING_ONLY);

const KNOWN: ReadonlyMap<string, HeadingMatch> = new Map(
  (Object.keys(HEADINGS) as CaseField[]).flatMap((field) =>
    HEADINGS[field]
      .split(",")
      .map((heading, rank) => [keyFor(heading), { field, exact: true, rank }] as const),
  ),
);

/** The fields that runs of words name, the longest run first and then the last. */
function fieldsNamedIn(words: readonly string[]): CaseField[] {
  const fields: CaseField[] = [];
  for (let length = Math.min(words.length - 1, 3); length > 0; length--) {
    for (let end = words.length; end >= length; end--) {
      const phrase = words.slice(end - length, end).join(" ");
      const known = KNOWN.get(keyFor(phrase));
      if (known && !isTooGeneral(phrase)) fields.push(known.field);
    }
  }
  return fields;
}

export function matchHeading(heading: string): HeadingMatch | undefined {
  if (heading.length > LONGEST_HEADING) return undefined;
  const known = KNOWN.get(headingKey(heading));
  if (known) return known;

  const words = headingWords(heading).split(" ");
  if (words.some(isOtherSubject)) return undefined;
  const fields = fieldsNamedIn(words);
  // "Follow-up date" is neither the outcome nor the date seen.
  if (fields.includes("dateSeen") && fields.includes("outcome")) return undefined;
  // "Treatment date" is a date, and "Treatment notes" is treatment.
  const field =
    fields.find((named) => named === "dateSeen" || named === "age") ??
    fields.find((named) => named !== "history") ??
    fields[0];
  return field && { field, exact: false, rank: PARTIAL_RANK + words.length };
}
