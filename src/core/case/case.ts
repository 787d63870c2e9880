import type { Day } from "./day";

export const STATUSES = ["open", "follow_up", "closed"] as const;
export type Status = (typeof STATUSES)[number];

export const SEXES = ["unknown", "male", "female", "male_neutered", "female_spayed"] as const;
export type Sex = (typeof SEXES)[number];

export const CHIP_FIELDS = ["symptoms", "diagnoses", "differentials", "tags"] as const;
export type ChipField = (typeof CHIP_FIELDS)[number];

export function isChipField(field: string): field is ChipField {
  return CHIP_FIELDS.some((name) => name === field);
}

export interface DiagnosticTest {
  id: string;
  name: string;
  result: string;
}

/** What the user writes. The notebook adds identity and timestamps. */
export interface CaseContent {
  title: string;
  dateSeen: Day | null;
  status: Status;
  patientName: string;
  species: string;
  breed: string;
  age: string;
  sex: Sex;
  weightKg: number | null;
  complaint: string;
  symptoms: string[];
  history: string;
  examFindings: string;
  diagnostics: DiagnosticTest[];
  diagnoses: string[];
  differentials: string[];
  treatmentPlan: string;
  outcome: string;
  lessonsLearned: string;
  tags: string[];
}

export type CaseField = keyof CaseContent;

export interface Case extends CaseContent {
  id: string;
  speciesKey: string;
  /** Both timestamps are in `toISOString` form, so they compare as strings. */
  createdAt: string;
  updatedAt: string;
}

/** What makes two species, tags or other chips the same one. */
export function keyOf(text: string): string {
  return text.trim().toLowerCase();
}

export function blankContent(): CaseContent {
  return {
    title: "",
    dateSeen: null,
    status: "open",
    patientName: "",
    species: "",
    breed: "",
    age: "",
    sex: "unknown",
    weightKg: null,
    complaint: "",
    symptoms: [],
    history: "",
    examFindings: "",
    diagnostics: [],
    diagnoses: [],
    differentials: [],
    treatmentPlan: "",
    outcome: "",
    lessonsLearned: "",
    tags: [],
  };
}
