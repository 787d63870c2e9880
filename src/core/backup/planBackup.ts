import { planImport, type ImportPlan } from "../import/plan";
import type { Notebook } from "../notebook/types";
import { stage, type Job } from "../work/job";
import { readBackup } from "./readBackup";
import type { EntryProblem } from "./readEntry";

export interface BackupPlan extends ImportPlan<EntryProblem> {
  skippedGroups: number;
}

/** From a picked file's bytes to its preview. */
export function* planBackup(notebook: Notebook, bytes: Uint8Array, now: Date): Job<BackupPlan> {
  const backup = yield* stage(readBackup(bytes, now), 0, 0.95);
  const plan = yield* stage(planImport(notebook, backup), 0.95, 1);
  return { ...plan, skippedGroups: backup.skippedGroups };
}
