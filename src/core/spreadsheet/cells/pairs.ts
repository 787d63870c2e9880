import type { CaseContent, CaseField } from "../../case/case";
import { isCommonSpecies } from "../headings";
import { readSex } from "./choices";
import { wordsOf } from "./text";

/** Gives nothing for a cell whose parts aren't clear. */
type PairReader = (cell: string) => Partial<CaseContent> | undefined;

const LONGEST_PAIR = 80;
/** Six months, or a six-year-old male. */
const MONTHS_OR_MALE = /^(?:\d.*)?\d *m\.?$/i;

/** Finds a known start or end of the cell, the longest first, and gives it with what is left. */
function pickOut(
  cell: string,
  separator: RegExp,
  isKnown: (part: string) => unknown,
): [known: string, rest: string] | undefined {
  if (cell.length > LONGEST_PAIR) return undefined;
  const cuts: [string, string][] = [[cell, ""]];
  for (const { 0: gap, index } of cell.matchAll(separator)) {
    const [start, end] = [cell.slice(0, index), cell.slice(index + gap.length)];
    cuts.push([start, end], [end, start]);
  }
  return cuts.filter(([part]) => isKnown(part)).sort(([a], [b]) => b.length - a.length)[0];
}

const readSpeciesAndBreed: PairReader = (cell) => {
  const parts = pickOut(
    cell.replace(/^(\w+) \((.*)\)$/, "$1/$2"),
    / *[/,:] *| [-–] /g,
    isCommonSpecies,
  );
  return parts && { species: parts[0], breed: parts[1] };
};

const readAgeAndSex: PairReader = (cell) => {
  const [spelling = "", age = ""] = pickOut(cell, /[ /,–-]+/g, readSex) ?? [];
  const sex = readSex(spelling);
  return sex && /^$|\d/.test(age) && !MONTHS_OR_MALE.test(cell) ? { age, sex } : undefined;
};

const PAIRS: { fields: CaseField[]; heading: RegExp; read: PairReader }[] = [
  {
    fields: ["species", "breed"],
    heading: /species (?:and )?breed|breed (?:and )?species/,
    read: readSpeciesAndBreed,
  },
  {
    fields: ["age", "sex"],
    heading: /\bage (?:and )?(?:sex|gender)|(?:sex|gender) (?:and )?age\b/,
    read: readAgeAndSex,
  },
];

/** For a column such as "Age/Sex", when it goes to one of its fields and nothing goes to the other. */
export function pairReader(
  heading: string,
  target: CaseField,
  allTargets: readonly string[],
): PairReader | undefined {
  const pair = PAIRS.find(({ fields }) => fields.includes(target));
  if (!pair?.heading.test(wordsOf(heading))) return undefined;
  return pair.fields.every((field) => allTargets.includes(field)) ? undefined : pair.read;
}
