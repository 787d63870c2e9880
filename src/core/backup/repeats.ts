import { derivedCaseId } from "../case/ids";
import { importedCopy } from "../import/copy";
import type { Candidate } from "../import/types";
import { contentText } from "../notebook/sameness";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";

interface Settled {
  candidates: Candidate[];
  repeats: Candidate[];
}

/**
 * Where an id occurs more than once, the latest case keeps it. Each one that reads differently
 * becomes a copy, under an id that a second import of the file will give it again.
 */
export function* settleRepeatedIds(all: readonly Candidate[]): Job<Settled> {
  const latest = new Map<string, Candidate>();
  const findingLatest = eachInSteps(all, (candidate) => {
    const { id, updatedAt } = candidate.record;
    if (updatedAt > (latest.get(id)?.record.updatedAt ?? "")) latest.set(id, candidate);
  });
  yield* stage(findingLatest, 0, 0);

  const settled: Settled = { candidates: [], repeats: [] };
  yield* eachInSteps(all, (candidate) => {
    const { record } = candidate;
    const keeper = latest.get(record.id) ?? candidate;
    if (keeper === candidate) return void settled.candidates.push(candidate);

    const text = contentText(record);
    const copy = { ...candidate, record: importedCopy(record, derivedCaseId([record.id, text])) };
    if (text === contentText(keeper.record) || latest.has(copy.record.id)) {
      settled.repeats.push(candidate);
    } else {
      latest.set(copy.record.id, copy);
      settled.candidates.push(copy);
    }
  });
  return settled;
}
