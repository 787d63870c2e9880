import type { Case } from "../case/case";
import type { StudyProgress } from "../study/progress";
import { stage, type Job } from "../work/job";
import { inSteps } from "../work/steps";
import type { Entry } from "./journal";
import { KEYS, PREFIXES } from "./keys";
import { sortByUpdate } from "./order";
import type { Parts } from "./parts";
import type { Groups } from "./synonymGroups";
import { asFarAsPossible } from "./upkeep";

/** One value replaced by another. Undefined stands for no value. */
export interface Swap<Value> {
  id: string;
  from: Value | undefined;
  to: Value | undefined;
}

type Wish<Value> = Omit<Swap<Value>, "from">;

/** The functions are asked at the moment of writing, because the user may save at any time. */
export interface Transaction {
  cases: readonly Wish<Case>[];
  allowsCase(swap: Swap<Case>): boolean;
  keepsVersions: boolean;
  study: readonly Wish<StudyProgress>[];
  allowsStudy(swap: Swap<StudyProgress>): boolean;
  changeGroups(groups: Groups): Groups;
  /** What each changed case adds to the export reminder's count. */
  reminderWeight: number;
}

export interface Done {
  cases: Swap<Case>[];
  study: Swap<StudyProgress>[];
}

const entryOf = (key: string, value: unknown): Entry => [key, JSON.stringify(value) ?? null];

function* writeSwaps<Value>(
  parts: Parts,
  wishes: readonly Wish<Value>[],
  current: (id: string) => Value | undefined,
  allows: (swap: Swap<Value>) => boolean,
  entriesOf: (swap: Swap<Value>) => Entry[],
): Job<Swap<Value>[]> {
  const written: Swap<Value>[] = [];
  yield* inSteps(wishes, (some) => {
    const swaps = some.map(({ id, to }) => ({ id, from: current(id), to })).filter(allows);
    parts.journal.write(swaps.flatMap(entriesOf));
    written.push(...swaps);
  });
  return written;
}

function* writeAndCommit(parts: Parts, plan: Transaction): Job<Done> {
  const { journal, cases, history, study, synonymGroups } = parts;
  const writingCases = writeSwaps(parts, plan.cases, cases.get, plan.allowsCase, (swap) => {
    const entry = entryOf(PREFIXES.case + swap.id, swap.to);
    if (!swap.from || !plan.keepsVersions) return [entry];
    return [entryOf(PREFIXES.history + swap.id, history.including(swap.from)), entry];
  });
  const writingStudy = writeSwaps(parts, plan.study, study.get, plan.allowsStudy, (swap) => [
    entryOf(PREFIXES.study + swap.id, swap.to),
  ]);

  journal.begin();
  const caseSwaps = yield* stage(writingCases, 0, 0.85);
  const studySwaps = yield* stage(writingStudy, 0.85, 0.9);
  const sorted = yield* stage(sortByUpdate(caseSwaps.flatMap((swap) => swap.to ?? [])), 0.9, 1);

  // No pause from here on: storage and memory change together.
  const groups = plan.changeGroups(synonymGroups.get());
  if (groups !== synonymGroups.get()) journal.write([entryOf(KEYS.synonyms, groups)]);
  const overtaken = journal.commit();
  const standing = <Item extends { id: string }>(prefix: string, items: Item[]): Item[] =>
    overtaken.size === 0 ? items : items.filter(({ id }) => !overtaken.has(prefix + id));
  const done = {
    cases: standing(PREFIXES.case, caseSwaps),
    study: standing(PREFIXES.study, studySwaps),
  };

  const removed = done.cases.filter((swap) => !swap.to).map((swap) => swap.id);
  if (done.cases.length > 0) cases.accept(standing(PREFIXES.case, sorted), removed);
  for (const { id, from } of done.cases) history.note(id, plan.keepsVersions && !!from);
  for (const { id, to } of done.study) study.accept(id, to);
  synonymGroups.accept(groups);
  parts.reminder.add(plan.reminderWeight * done.cases.length);
  parts.publish();
  return done;
}

/** Makes all of the changes, or throws and makes none. */
export function* transact(parts: Parts, plan: Transaction): Job<Done> {
  yield* stage(parts.journal.rollBack(), 0, 0);
  yield* stage(parts.records.setDamagedAside(), 0, 0);
  try {
    return yield* writeAndCommit(parts, plan);
  } finally {
    yield* stage(asFarAsPossible(parts.journal.rollBack()), 1, 1);
  }
}
