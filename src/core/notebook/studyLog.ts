import { studyProgressSchema, type StudyProgress } from "../study/progress";
import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { idsUnder, PREFIXES } from "./keys";
import type { Records } from "./records";
import { ifPossible } from "./upkeep";

export interface StudyLog {
  /** A new map after each change. */
  all(): ReadonlyMap<string, StudyProgress>;
  get(id: string): StudyProgress | undefined;
  record(id: string, progress: StudyProgress): void;
  /** Takes in what storage has accepted. */
  accept(id: string, progress: StudyProgress | undefined): void;
  /** Also drops the progress of cases that can no longer come back. */
  readAll(keys: readonly string[], isGone: (id: string) => boolean): Job<void>;
}

export function openStudyLog(records: Records): StudyLog {
  const byId = new Map<string, StudyProgress>();
  let copy: ReadonlyMap<string, StudyProgress> | undefined;

  function accept(id: string, progress: StudyProgress | undefined): void {
    if (progress) byId.set(id, progress);
    else byId.delete(id);
    copy = undefined;
  }

  const parse = (value: unknown): StudyProgress | undefined =>
    studyProgressSchema.safeParse(value).data;

  return {
    all: () => (copy ??= new Map(byId)),
    get: (id) => byId.get(id),
    record(id, progress) {
      records.write(PREFIXES.study + id, progress);
      accept(id, progress);
    },
    accept,
    readAll: (keys, isGone) =>
      eachInSteps(idsUnder(PREFIXES.study, keys), (id) => {
        if (isGone(id)) ifPossible(() => records.remove(PREFIXES.study + id));
        else accept(id, records.read(PREFIXES.study + id, parse));
      }),
  };
}
