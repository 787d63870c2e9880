import type { Case } from "../case/case";
import type { Job } from "../work/job";

/** Joins two lists that are each most recently updated first. A tie goes to the first list. */
export function mergeByUpdate(first: readonly Case[], second: readonly Case[]): Case[] {
  const merged: Case[] = [];
  let [i, j] = [0, 0];
  for (let a, b; (a = first[i]) && (b = second[j]);) {
    if (a.updatedAt >= b.updatedAt) {
      merged.push(a);
      i += 1;
    } else {
      merged.push(b);
      j += 1;
    }
  }
  return merged.concat(first.slice(i), second.slice(j));
}

/** A stable merge sort, because `sort` cannot pause. A list that is in order takes one pass. */
export function* sortByUpdate(cases: readonly Case[]): Job<Case[]> {
  let runs: Case[][] = [];
  let run: Case[] = [];
  for (const record of cases) {
    const last = run[run.length - 1];
    if (last && last.updatedAt >= record.updatedAt) run.push(record);
    else runs.push((run = [record]));
  }
  while (runs.length > 1) {
    const longer: Case[][] = [];
    for (let i = 0; i < runs.length; i += 2) {
      longer.push(mergeByUpdate(runs[i] ?? [], runs[i + 1] ?? []));
      yield 1 / runs.length;
    }
    runs = longer;
  }
  return runs[0] ?? [];
}
