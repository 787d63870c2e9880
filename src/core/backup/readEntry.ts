import type { Day } from "../case/day";
import { readDecimal } from "../case/decimal";
import { derivedCaseId, newRowId } from "../case/ids";
import { LIMITS, shorten } from "../case/limits";
import { checkContent, type CaseProblem } from "../case/rules";
import type { Candidate, Skipped } from "../import/types";
import { isObject } from "../notebook/json";
import { caseOf } from "../notebook/storedCase";
import { readInstant } from "./instant";

export type EntryProblem = CaseProblem | { code: "notACase" | "badTimestamp" | "repeated" };

export interface EntryContext {
  latestDay: Day;
  /** For a case that has no timestamps of its own. */
  fallbackTime: string;
}

/** Safe as a storage key and in a link. */
const USABLE_ID = /^[\w-]{21}$/;

function withoutNulls(fields: Record<string, unknown>): Record<string, unknown> {
  const kept = { ...fields };
  for (const name in kept) kept[name] ??= undefined;
  return kept;
}

/** The editor tells rows apart by id, so each needs one of its own. */
function withRowIds(rows: unknown[]): unknown[] {
  const taken = new Set<string>();
  return rows.map((row) => {
    if (!isObject(row)) return row;
    const id = typeof row.id === "string" && !taken.has(row.id) ? row.id : newRowId();
    taken.add(id);
    return { ...withoutNulls(row), id };
  });
}

/** Other programs write null or "" for a missing value, a time after a day, a number as text. */
function tidied(entry: Record<string, unknown>): Record<string, unknown> {
  const fields = withoutNulls(entry);
  const { dateSeen, diagnostics, weightKg } = fields;
  if (Array.isArray(diagnostics)) fields.diagnostics = withRowIds(diagnostics);
  if (typeof dateSeen === "string") fields.dateSeen = dateSeen.replace(/[T ]\d\d:.*/, "") || null;
  if (typeof weightKg === "string") {
    const weight = readDecimal(weightKg);
    fields.weightKg = weight.kind === "number" ? weight.value : weightKg || null;
  }
  return fields;
}

function idOf(entry: Record<string, unknown>): string {
  const { id } = entry;
  if (typeof id === "string" && USABLE_ID.test(id)) return id;
  const given = typeof id === "string" || typeof id === "number" ? String(id) : "";
  return derivedCaseId([given || JSON.stringify(entry)]);
}

export function readEntry(
  entry: unknown,
  position: number,
  { latestDay, fallbackTime }: EntryContext,
): Candidate | Skipped<EntryProblem> {
  if (!isObject(entry)) return { position, title: "", problem: { code: "notACase" } };
  const title = typeof entry.title === "string" ? shorten(entry.title.trim(), LIMITS.title) : "";
  const checked = checkContent(tidied(entry), latestDay);
  if (!checked.ok) return { position, title, problem: checked.problems[0] ?? { code: "notACase" } };

  const createdAt = readInstant(entry.createdAt || entry.updatedAt || fallbackTime);
  const updatedAt = readInstant(entry.updatedAt || createdAt);
  if (!createdAt || !updatedAt) return { position, title, problem: { code: "badTimestamp" } };
  const record = caseOf(checked.value, { id: idOf(entry), createdAt, updatedAt });
  return { position, record, undated: !entry.updatedAt };
}
