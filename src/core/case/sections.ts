import type { CaseContent, CaseField } from "./case";

export const SECTION_FIELDS = {
  basics: ["title", "dateSeen", "status"],
  patient: ["patientName", "species", "breed", "age", "sex", "weightKg"],
  presentation: ["complaint", "symptoms", "history", "examFindings"],
  diagnostics: ["diagnostics"],
  assessment: ["diagnoses", "differentials"],
  plan: ["treatmentPlan"],
  followUp: ["outcome", "lessonsLearned", "tags"],
} as const satisfies Record<string, readonly CaseField[]>;

export type Section = keyof typeof SECTION_FIELDS;

export const SECTIONS = Object.keys(SECTION_FIELDS) as Section[];

export function isFilled(content: CaseContent, field: CaseField): boolean {
  if (field === "sex") return content.sex !== "unknown";
  const value = content[field];
  if (Array.isArray(value)) return value.length > 0;
  return typeof value === "string" ? value.trim() !== "" : value !== null;
}

export const FIELD_ORDER: readonly CaseField[] = Object.values(SECTION_FIELDS).flat();

export function sectionOf(field: CaseField): Section {
  const holds = (section: Section): boolean => SECTION_FIELDS[section].some((own) => own === field);
  return SECTIONS.find(holds) ?? "basics";
}
