import type { Case } from "../case/case";
import { newCaseId } from "../case/ids";
import type { BatchChange, BatchReceipt, Notebook } from "../notebook/types";
import type { StudyProgress } from "../study/progress";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { importedCopy } from "./copy";
import { countsOf, planImport, type ImportPlan } from "./plan";
import type { Candidate, ConflictRule, ImportCounts } from "./types";

export interface ImportResult extends BatchReceipt {
  counts: ImportCounts;
  newSynonymGroups: number;
}

function* changeOf(plan: ImportPlan, rule: ConflictRule): Job<BatchChange> {
  const cases: Case[] = [];
  const study = new Map<string, StudyProgress>();

  function leave(candidate: Candidate): void {
    if (candidate.study) study.set(candidate.record.id, candidate.study);
  }
  function write(candidate: Candidate): void {
    cases.push(candidate.record);
    leave(candidate);
  }
  function copy(candidate: Candidate): void {
    write({ ...candidate, record: importedCopy(candidate.record, newCaseId()) });
  }

  yield* eachInSteps(plan.fresh, write);
  yield* eachInSteps(plan.newer, { keepNewer: write, keepBoth: copy, keepLocal: leave }[rule]);
  yield* eachInSteps(plan.notNewer.concat(plan.identical), rule === "keepBoth" ? copy : leave);
  const { synonymGroups, exported } = plan.incoming;
  return { cases, study, synonymGroups, exported };
}

/** All or nothing: when storage refuses, it throws and the notebook is as it was. */
export function* applyImport(
  notebook: Notebook,
  previewed: ImportPlan,
  rule: ConflictRule,
): Job<ImportResult> {
  const change = yield* stage(changeOf(previewed, rule), 0, 0);
  if (previewed.basis !== notebook.getState().cases) {
    const plan = yield* stage(planImport(notebook, previewed.incoming), 0, 0);
    return yield* applyImport(notebook, plan, rule);
  }
  const { undo } = yield* notebook.applyBatch(change);
  return { undo, counts: countsOf(previewed, rule), newSynonymGroups: previewed.newSynonymGroups };
}
