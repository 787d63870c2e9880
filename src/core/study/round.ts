import { endOfDay } from "date-fns/endOfDay";

import type { Case } from "../case/case";
import { isFilled, SECTION_FIELDS } from "../case/sections";
import type { StudyProgress } from "./progress";

const ROUND_SIZE = 10;
export const CLUES = [...SECTION_FIELDS.presentation, ...SECTION_FIELDS.diagnostics];

type ProgressById = ReadonlyMap<string, StudyProgress>;

/** A case needs a diagnosis to recall, and something to recall it from. */
function canStudy(record: Case): boolean {
  return record.diagnoses.length > 0 && CLUES.some((field) => isFilled(record, field));
}

/** The cases studied before, soonest due first. A case is due for the whole of its day. */
export function scheduledCases(
  cases: readonly Case[],
  progress: ProgressById,
  now: number,
): Record<"due" | "later", Case[]> {
  const entries = [];
  for (const record of progress.size > 0 ? cases : []) {
    const known = progress.get(record.id);
    if (known && canStudy(record)) entries.push({ record, dueAt: Date.parse(known.dueAt) });
  }
  const tonight = endOfDay(now).getTime();
  const due: Case[] = [];
  const later: Case[] = [];
  for (const { record, dueAt } of entries.sort((a, b) => a.dueAt - b.dueAt)) {
    (dueAt <= tonight ? due : later).push(record);
  }
  return { due, later };
}

export interface StudyPlan {
  due: number;
  unseen: number;
  later: number;
  /** Due cases, then unseen ones. With neither, the cases that come back soonest. */
  round: Case[];
}

export function planStudy(cases: readonly Case[], progress: ProgressById, now: number): StudyPlan {
  const { due, later } = scheduledCases(cases, progress, now);
  // Oldest first: a case logged this morning is no test of memory.
  const unseen = cases.filter((record) => !progress.has(record.id) && canStudy(record)).reverse();
  const waiting = due.concat(unseen);
  return {
    due: due.length,
    unseen: unseen.length,
    later: later.length,
    round: (waiting.length > 0 ? waiting : later).slice(0, ROUND_SIZE),
  };
}
