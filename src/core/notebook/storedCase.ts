import * as z from "zod/mini";

import { keyOf, SEXES, STATUSES, type Case, type CaseContent } from "../case/case";
import { isObject } from "./json";

type Check = (value: unknown) => boolean;

const isText: Check = (value) => typeof value === "string";
const isTest: Check = (row) => isObject(row) && [row.id, row.name, row.result].every(isText);
const isChips: Check = (value) => Array.isArray(value) && value.every(isText);

const INSTANT = z.regexes.datetime({ precision: 3 });

export function isInstant(value: unknown): value is string {
  return typeof value === "string" && INSTANT.test(value);
}

/** Now, or just after `previous` if the clock has stood still or gone back. */
export function instantAfter(previous: string | undefined, now: Date): string {
  return new Date(Math.max(now.getTime(), previous ? Date.parse(previous) + 1 : 0)).toISOString();
}

const SHAPE = Object.entries({
  id: isText,
  title: isText,
  dateSeen: (day) => day === null || (typeof day === "string" && z.regexes.date.test(day)),
  status: (value) => STATUSES.some((status) => status === value),
  patientName: isText,
  species: isText,
  speciesKey: isText,
  breed: isText,
  age: isText,
  sex: (value) => SEXES.some((sex) => sex === value),
  weightKg: (value) => value === null || typeof value === "number",
  complaint: isText,
  symptoms: isChips,
  history: isText,
  examFindings: isText,
  diagnostics: (value) => Array.isArray(value) && value.every(isTest),
  diagnoses: isChips,
  differentials: isChips,
  treatmentPlan: isText,
  outcome: isText,
  lessonsLearned: isText,
  tags: isChips,
  createdAt: isInstant,
  updatedAt: isInstant,
} satisfies Record<keyof Case, Check>).map(([field, holds]) => ({ field, holds }));

/**
 * Whether a stored value is whole enough for every screen to show. Its limits were checked when it
 * was written, and checking them again would cost each launch several times as much.
 */
export function isStoredCase(value: unknown, id: string): value is Case {
  return isObject(value) && value.id === id && SHAPE.every((part) => part.holds(value[part.field]));
}

export function caseOf(
  content: CaseContent,
  { id, createdAt, updatedAt }: Pick<Case, "id" | "createdAt" | "updatedAt">,
): Case {
  return { ...content, id, speciesKey: keyOf(content.species), createdAt, updatedAt };
}
