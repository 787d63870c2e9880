import type { Case } from "../case/case";
import { sameContent, sameVersion } from "../notebook/sameness";
import { unknownGroups } from "../notebook/synonymGroups";
import type { Notebook } from "../notebook/types";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import type { Candidate, ConflictRule, ImportCounts, Incoming } from "./types";

type Standing = "fresh" | "identical" | "newer" | "notNewer";

/** A file's candidates, sorted by how each stands to the notebook's case of the same id. */
export interface ImportPlan<Problem = unknown> extends Record<Standing, Candidate[]> {
  incoming: Incoming<Problem>;
  newSynonymGroups: number;
  /** The notebook's cases when the plan was begun. */
  basis: readonly Case[];
}

function standingOf({ record, undated }: Candidate, local: Case | undefined): Standing {
  if (!local) return "fresh";
  if (undated ? sameContent(record, local) : sameVersion(record, local)) return "identical";
  return !undated && record.updatedAt > local.updatedAt ? "newer" : "notNewer";
}

/** Changes nothing. */
export function* planImport<Problem>(
  notebook: Notebook,
  incoming: Incoming<Problem>,
): Job<ImportPlan<Problem>> {
  yield* stage(notebook.load(), 0, 0);
  const { cases, synonymGroups } = notebook.getState();
  const plan: ImportPlan<Problem> = {
    incoming,
    basis: cases,
    newSynonymGroups: unknownGroups(synonymGroups, incoming.synonymGroups ?? []).length,
    fresh: [],
    identical: [],
    newer: [],
    notNewer: [],
  };
  yield* eachInSteps(incoming.candidates, (candidate) => {
    plan[standingOf(candidate, notebook.getCase(candidate.record.id))].push(candidate);
  });
  return plan;
}

export function countsOf(plan: ImportPlan, rule: ConflictRule): ImportCounts {
  const { fresh, newer, notNewer, identical, incoming } = plan;
  const differing = newer.length + notNewer.length;
  const replaced = rule === "keepNewer" ? newer.length : 0;
  const copies = rule === "keepBoth";
  return {
    added: fresh.length,
    replaced,
    keptLocal: copies ? 0 : differing - replaced,
    keptBoth: copies ? differing + identical.length : 0,
    identical: copies ? 0 : identical.length,
    skipped: incoming.skipped.length,
  };
}
