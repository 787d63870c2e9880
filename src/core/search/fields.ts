import type { Case, CaseField } from "../case/case";

export const FIELDS = [
  { name: "title", weight: 3 },
  { name: "diagnoses", weight: 3 },
  { name: "complaint", weight: 2.5 },
  { name: "symptoms", weight: 2.5 },
  { name: "tags", weight: 2.5 },
  { name: "examFindings", weight: 2 },
  { name: "diagnostics", weight: 2 },
  { name: "differentials", weight: 2 },
  { name: "history", weight: 1.5 },
  { name: "treatmentPlan", weight: 1.5 },
  { name: "outcome", weight: 1.5 },
  { name: "lessonsLearned", weight: 1.5 },
  { name: "patientName", weight: 1 },
  { name: "species", weight: 1 },
  { name: "breed", weight: 1 },
] as const satisfies readonly { name: CaseField; weight: number }[];

export type SearchField = (typeof FIELDS)[number]["name"];

/** A field's chips, rows or single text. No phrase or denial reaches from one into the next. */
export function itemsOf(record: Case, field: SearchField): readonly string[] {
  if (field === "diagnostics") {
    return record.diagnostics.map(({ name, result }) => (result ? `${name}: ${result}` : name));
  }
  const value = record[field];
  return typeof value === "string" ? [value] : value;
}
