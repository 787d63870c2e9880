import type { CaseField } from "../case/case";
import { readSex } from "./cells/choices";
import { isDate, type DateOrder } from "./cells/dates";
import type { DecimalMark, WeightUnit } from "./cells/weights";
import { headingKey, isCommonSpecies, matchHeading } from "./headings";
import type { Column } from "./table";

/** Where a column goes: a field, a labelled line in History, or nowhere. */
export type Target = CaseField | "labelled" | "leftOut";

/** What the user can choose. A choice that is missing is worked out from the file. */
export interface Mapping {
  /** By column index. */
  targets: Readonly<Record<number, Target>>;
  dateOrder?: DateOrder;
  decimalMark?: DecimalMark;
  weightUnit?: WeightUnit;
}

/** These take one column. The others gather from as many as there are. */
const SINGLE_FIELDS: readonly Target[] = [
  "title",
  "dateSeen",
  "status",
  "patientName",
  "species",
  "breed",
  "age",
  "sex",
  "weightKg",
];

/** A letter alone could mean anything, so these count only when all four are there. */
const SOAP: ReadonlyMap<string, CaseField> = new Map([
  ["s", "history"],
  ["o", "examFindings"],
  ["a", "diagnoses"],
  ["p", "treatmentPlan"],
]);

const REFERENCE_NUMBER = /^\D{0,4}\d[\d\W]*$/;

/** Best heading first, so that the result does not depend on the order of the columns. */
export function byHeadingRank(columns: readonly Column[]): Column[] {
  return columns
    .map((column) => ({ column, rank: matchHeading(column.heading)?.rank ?? Number.MAX_VALUE }))
    .sort((a, b) => a.rank - b.rank || a.column.index - b.column.index)
    .map(({ column }) => column);
}

function fieldByValues({ heading, samples }: Column): CaseField | undefined {
  if (samples.filter(isCommonSpecies).length > samples.length / 2) return "species";
  // Under a heading, dates may be birthdays and "M" a size.
  if (heading) return undefined;
  if (samples.every((cell) => /\D/.test(cell) && isDate(cell))) return "dateSeen";
  return samples.every(readSex) ? "sex" : undefined;
}

function guessField(column: Column, taken: ReadonlySet<Target>): CaseField | undefined {
  const match = matchHeading(column.heading);
  if (!match) return fieldByValues(column);
  const { field, exact } = match;
  // "Case" often heads a number, "Animal" a species, and "Vaccines up to date" no date.
  if (field === "title" && match.rank > 0) {
    return column.samples.every((cell) => REFERENCE_NUMBER.test(cell)) ? undefined : field;
  }
  if (field === "patientName" && !/name/i.test(column.heading) && !taken.has("species")) {
    return fieldByValues(column) ?? field;
  }
  return field === "dateSeen" && !exact && !column.samples.some(isDate) ? undefined : field;
}

export function guessMapping(columns: readonly Column[]): Mapping {
  const targets: Record<number, Target> = {};
  const taken = new Set<Target>();
  const keys = columns.map(({ heading }) => headingKey(heading));
  const isSoap = [...SOAP.keys()].every((letter) => keys.includes(letter));
  for (const column of byHeadingRank(columns)) {
    const field = (isSoap && SOAP.get(headingKey(column.heading))) || guessField(column, taken);
    const target = field && !taken.has(field) ? field : "labelled";
    if (SINGLE_FIELDS.includes(target)) taken.add(target);
    targets[column.index] = target;
  }
  return { targets };
}

/** Sends a column elsewhere. Answers given about another column's dates or weights lapse. */
export function retarget(mapping: Mapping, index: number, target: Target): Mapping {
  const targets = { ...mapping.targets };
  const changed = [target, targets[index]];
  for (const [other, its] of Object.entries(targets)) {
    if (its === target && SINGLE_FIELDS.includes(target)) targets[Number(other)] = "labelled";
  }
  const { dateOrder, decimalMark, weightUnit } = mapping;
  return {
    targets: { ...targets, [index]: target },
    ...(!changed.includes("dateSeen") && { dateOrder }),
    ...(!changed.includes("weightKg") && { decimalMark, weightUnit }),
  };
}
