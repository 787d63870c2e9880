import type { Case, CaseField } from "../case/case";
import { filterCases, type CaseFilter } from "../library/filter";

/** Every field, in the order that a log shows them. */
export const LOG_COLUMNS = [
  "dateSeen",
  "title",
  "patientName",
  "species",
  "breed",
  "age",
  "sex",
  "weightKg",
  "complaint",
  "symptoms",
  "history",
  "examFindings",
  "diagnostics",
  "diagnoses",
  "differentials",
  "treatmentPlan",
  "outcome",
  "lessonsLearned",
  "tags",
  "status",
] as const satisfies readonly CaseField[];

const DEFAULT_COLUMNS: readonly CaseField[] = [
  "dateSeen",
  "title",
  "species",
  "diagnoses",
  "treatmentPlan",
  "outcome",
];

export interface CaseLog {
  cases: readonly Case[];
  columns: readonly CaseField[];
}

/** The remembered choice in log order, or the default before any choice. */
export function chosenColumns(remembered: readonly string[] | null): CaseField[] {
  return LOG_COLUMNS.filter((field) => (remembered ?? DEFAULT_COLUMNS).includes(field));
}

/** Sorts after every day. */
const UNDATED = "~";

/** Oldest first, then the cases with no date seen. Sorting days, not cases, keeps this quick. */
export function logCases(cases: readonly Case[], filter: CaseFilter): Case[] {
  const byDay = new Map<string, Case[]>();
  for (const record of filterCases(cases, filter)) {
    const day = record.dateSeen ?? UNDATED;
    if (!byDay.get(day)?.push(record)) byDay.set(day, [record]);
  }
  const byCreation = (a: Case, b: Case): number =>
    Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt);
  return [...byDay.keys()].sort().flatMap((day) => byDay.get(day)?.sort(byCreation) ?? []);
}

/** How many cases a date range leaves out only because they have no date seen. */
export function undatedLeftOut(cases: readonly Case[], { from, to, ...rest }: CaseFilter): number {
  const undated = from || to ? cases.filter((record) => !record.dateSeen) : [];
  return filterCases(undated, rest).length;
}
