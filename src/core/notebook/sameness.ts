import type { Case, CaseContent, CaseField } from "../case/case";
import { FIELD_ORDER } from "../case/sections";

function fieldJson(content: CaseContent, field: CaseField): string {
  if (field !== "diagnostics") return JSON.stringify(content[field]);
  return JSON.stringify(content.diagnostics.map((test) => [test.name, test.result]));
}

function differIn(a: CaseContent, b: CaseContent, field: CaseField): boolean {
  return a[field] !== b[field] && fieldJson(a, field) !== fieldJson(b, field);
}

/** What a case says, without its ids and timestamps. */
export function contentText(content: CaseContent): string {
  return FIELD_ORDER.map((field) => fieldJson(content, field)).join();
}

export function differingFields(a: CaseContent, b: CaseContent): CaseField[] {
  return FIELD_ORDER.filter((field) => differIn(a, b, field));
}

export function sameContent(a: CaseContent, b: CaseContent): boolean {
  return !FIELD_ORDER.some((field) => differIn(a, b, field));
}

/** A backup edited by hand keeps its `updatedAt`, so that alone does not tell versions apart. */
export function sameVersion(a: Case | undefined, b: Case | undefined): boolean {
  return a === b || (!!a && !!b && a.updatedAt === b.updatedAt && sameContent(a, b));
}
