import type { StudyProgress } from "../study/progress";
import type { Job } from "../work/job";
import { isReservedId } from "./caseList";
import type { Parts } from "./parts";
import { sameVersion } from "./sameness";
import { unknownGroups, type Groups } from "./synonymGroups";
import { transact, type Done, type Swap } from "./transaction";
import type { BatchChange, BatchReceipt } from "./types";

const byId = <Value>(swaps: Swap<Value>[]): Map<string, Value | undefined> =>
  new Map(swaps.map(({ id, to }) => [id, to]));

function isLaterReview({ from, to }: Swap<StudyProgress>): boolean {
  return !from || (!!to && Date.parse(to.reviewedAt) > Date.parse(from.reviewedAt));
}

function* undo(
  parts: Parts,
  done: Done,
  addedGroups: Groups,
  reminderWeight: number,
): ReturnType<BatchReceipt["undo"]> {
  const [cases, study, added] = [byId(done.cases), byId(done.study), new Set(addedGroups)];
  const undone = yield* transact(parts, {
    cases: done.cases.map(({ id, from }) => ({ id, to: from })),
    allowsCase: ({ id, from }) => sameVersion(from, cases.get(id)),
    keepsVersions: false,
    study: done.study.map(({ id, from }) => ({ id, to: from })),
    allowsStudy: ({ id, from }) => from === study.get(id),
    changeGroups: (groups) => (added.size > 0 ? groups.filter((one) => !added.has(one)) : groups),
    reminderWeight: -reminderWeight,
  });
  return { undone: undone.cases.length, leftAlone: done.cases.length - undone.cases.length };
}

function* apply(
  parts: Parts,
  change: BatchChange,
  hasChanged: (id: string) => boolean,
): Job<BatchReceipt> {
  const reminderWeight = change.exported ? 0 : 1;
  let addedGroups: Groups = [];
  const done = yield* transact(parts, {
    cases: change.cases.map((record) => ({ id: record.id, to: record })),
    allowsCase: ({ id }) => !hasChanged(id) && !isReservedId(id),
    keepsVersions: true,
    study: Array.from(change.study ?? [], ([id, to]) => ({ id, to })),
    allowsStudy: isLaterReview,
    changeGroups(groups) {
      addedGroups = unknownGroups(groups, change.synonymGroups ?? []);
      return addedGroups.length > 0 ? groups.concat(addedGroups) : groups;
    },
    reminderWeight,
  });
  return { undo: () => parts.inTurn(undo(parts, done, addedGroups, reminderWeight)) };
}

export function applyBatch(parts: Parts, change: BatchChange): Job<BatchReceipt> {
  return parts.inTurn(apply(parts, change, parts.cases.watch()));
}
