import * as z from "zod/mini";

import { SEXES, STATUSES, type CaseContent, type CaseField } from "./case";
import { uniqueChips } from "./chips";
import type { Day } from "./day";
import { fits, LIMITS } from "./limits";

const PROBLEM_CODES = [
  "malformed",
  "titleMissing",
  "titleTooLong",
  "textTooLong",
  "chipLength",
  "tooManyChips",
  "testNameMissing",
  "tooManyTests",
  "weightOutOfRange",
  "dateInFuture",
] as const;

type ProblemCode = (typeof PROBLEM_CODES)[number];

export interface CaseProblem {
  field: CaseField;
  code: ProblemCode;
  /** Which chip or diagnostic row is at fault, and which part of a row. */
  index?: number;
  part?: "name" | "result";
}

export type Checked<Value, Problem> =
  { ok: true; value: Value } | { ok: false; problems: Problem[] };

function rule<Value>(code: ProblemCode, holds: (value: Value) => boolean): z.core.$ZodCheck<Value> {
  return z.refine<Value>(holds, code);
}

const hasText = (value: string): boolean => value.trim() !== "";
const withinTextLimit = rule<string>("textTooLong", (value) => fits(value, LIMITS.text));
const text = z._default(z.string().check(withinTextLimit), "");

const chip = z
  .string()
  .check(rule<string>("chipLength", (value) => hasText(value) && fits(value, LIMITS.chip)));

const chips = z._default(
  z
    .pipe(z.array(chip), z.transform<string[], string[]>(uniqueChips))
    .check(rule<string[]>("tooManyChips", (items) => items.length <= LIMITS.chips)),
  () => [],
);

const test = z.object({
  id: z.string(),
  name: z.string().check(rule("testNameMissing", hasText), withinTextLimit),
  result: text,
});

const title = z.string().check(
  rule("titleMissing", hasText),
  rule<string>("titleTooLong", (value) => fits(value, LIMITS.title)),
);

const weight = z
  .number()
  .check(rule<number>("weightOutOfRange", (kg) => kg >= 0 && kg <= LIMITS.weightKg));

const tests = z
  .array(test)
  .check(rule<unknown[]>("tooManyTests", (rows) => rows.length <= LIMITS.tests));

const content = z.object({
  title: z.prefault(title, ""),
  dateSeen: z._default(z.nullable(z.iso.date()), null),
  status: z._default(z.enum(STATUSES), "open"),
  patientName: text,
  species: text,
  breed: text,
  age: text,
  sex: z._default(z.enum(SEXES), "unknown"),
  weightKg: z._default(z.nullable(weight), null),
  complaint: text,
  symptoms: chips,
  history: text,
  examFindings: text,
  diagnostics: z._default(tests, () => []),
  diagnoses: chips,
  differentials: chips,
  treatmentPlan: text,
  outcome: text,
  lessonsLearned: text,
  tags: chips,
});

function problemOf(issue: z.core.$ZodIssue): CaseProblem {
  const [field, index, part] = issue.path as [CaseField, number?, CaseProblem["part"]?];
  const code = PROBLEM_CODES.find((known) => known === issue.message) ?? "malformed";
  return { field, code, index, part };
}

/**
 * The case rules, for the editor and imports alike. Missing fields get their blank value and
 * unknown keys are dropped.
 */
export function checkContent(input: object, latestDay?: Day): Checked<CaseContent, CaseProblem> {
  const result = content.safeParse(input);
  if (!result.success) return { ok: false, problems: result.error.issues.map(problemOf) };
  const { dateSeen } = result.data;
  if (latestDay && dateSeen && dateSeen > latestDay) {
    return { ok: false, problems: [{ field: "dateSeen", code: "dateInFuture" }] };
  }
  return { ok: true, value: result.data };
}
