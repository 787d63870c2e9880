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

/** Longest overdue first. A case is due for the whole of its day, whenever it was last studied. */
export function dueCases(cases: readonly Case[], progress: ProgressById, now: number): Case[] {
  if (progress.size === 0) return [];
  const tonight = endOfDay(now).getTime();
  return scheduled(cases, progress)
    .filter(({ dueAt }) => dueAt <= tonight)
    .map(({ record }) => record);
}

function scheduled(
  cases: readonly Case[],
  progress: ProgressById,
): { record: Case; dueAt: number }[] {
  const entries = [];
  for (const record of cases) {
    const known = progress.get(record.id);
    if (known && canStudy(record)) entries.push({ record, dueAt: Date.parse(known.dueAt) });
  }
  return entries.sort((a, b) => a.dueAt - b.dueAt);
}

export interface StudyPlan {
  due: number;
  unseen: number;
  later: number;
  /** Due cases, then unseen ones. With neither, the cases that come back soonest. */
  round: Case[];
}

export function planStudy(cases: readonly Case[], progress: ProgressById, now: number): StudyPlan {
  const due = dueCases(cases, progress, now);
  // Oldest first: a case logged this morning is no test of memory.
  const unseen = cases.filter((record) => !progress.has(record.id) && canStudy(record)).reverse();
  const later = scheduled(cases, progress)
    .slice(due.length)
    .map(({ record }) => record);
  const waiting = due.concat(unseen);
  return {
    due: due.length,
    unseen: unseen.length,
    later: later.length,
    round: (waiting.length > 0 ? waiting : later).slice(0, ROUND_SIZE),
  };
}
