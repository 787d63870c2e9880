import type { Case } from "../case/case";
import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import type { CaseList } from "./caseList";
import { isObject } from "./json";
import { idsUnder, PREFIXES } from "./keys";
import type { Records } from "./records";
import { sameVersion } from "./sameness";
import { instantAfter, isInstant, isStoredCase } from "./storedCase";
import type { PastVersion } from "./types";
import { ifPossible } from "./upkeep";

export const HISTORY_LIMITS = { days: 30, versions: 10 } as const;

const DAY_MS = 24 * 60 * 60 * 1000;

/** Whole days, rounded up, for which a version can still be restored. */
export function daysLeft(version: PastVersion, now: Date): number {
  const age = Math.max(0, now.getTime() - Date.parse(version.keptAt));
  return Math.ceil(HISTORY_LIMITS.days - age / DAY_MS);
}

/** Each case's past versions. A deleted case is one that has past versions and no present one. */
export interface History {
  versionsOf(id: string): PastVersion[];
  /** What a case's history is to hold once this record has joined it, as the first. */
  including(record: Case): [PastVersion, ...PastVersion[]];
  /** Call once a case has changed in storage, saying whether a version was kept. */
  note(id: string, kept: boolean): void;
  deleted(): readonly PastVersion[];
  isEmpty(): boolean;
  /** Also drops what has expired. */
  readAll(keys: readonly string[]): Job<void>;
  /** Carries on past a key that storage refuses to remove, since the others still make room. */
  empty(keys: readonly string[]): Job<void>;
}

function isHistoryOf(id: string, value: unknown): value is PastVersion[] {
  return (
    Array.isArray(value) &&
    value.every((item) => isObject(item) && isInstant(item.keptAt) && isStoredCase(item.record, id))
  );
}

export function openHistory(records: Records, cases: CaseList, now: () => Date): History {
  const withHistory = new Set<string>();
  const deletedById = new Map<string, PastVersion>();
  let deleted: readonly PastVersion[] | undefined;

  const read = (id: string): PastVersion[] =>
    records.read(PREFIXES.history + id, (value) => (isHistoryOf(id, value) ? value : undefined)) ??
    [];

  const isLive = (version: PastVersion): boolean => daysLeft(version, now()) > 0;

  // A restore, an undo or a save that failed halfway leaves a copy of the present version behind.
  const otherThan = (record: Case | undefined, stored: PastVersion[]): PastVersion[] =>
    stored.filter((version) => isLive(version) && !sameVersion(version.record, record));

  function take(id: string, stored: PastVersion[]): void {
    const present = cases.get(id);
    const [last] = otherThan(present, stored);
    if (last) withHistory.add(id);
    else withHistory.delete(id);
    if (deletedById.delete(id) || (last && !present)) deleted = undefined;
    if (last && !present) deletedById.set(id, last);
  }

  function note(id: string, kept: boolean): void {
    if (kept && cases.get(id)) withHistory.add(id);
    else if (kept || withHistory.has(id)) take(id, read(id));
  }

  function drop(id: string): void {
    records.remove(PREFIXES.history + id);
    take(id, []);
  }

  function expire(id: string): void {
    const stored = read(id);
    const live = stored.filter(isLive);
    take(id, live);
    if (live.length === stored.length) return;
    ifPossible(() => (live.length > 0 ? records.write(PREFIXES.history + id, live) : drop(id)));
  }

  return {
    versionsOf: (id) => otherThan(cases.get(id), read(id)),
    including(record) {
      const earlier = otherThan(record, read(record.id)).slice(0, HISTORY_LIMITS.versions - 1);
      return [{ keptAt: instantAfter(earlier[0]?.keptAt, now()), record }, ...earlier];
    },
    note,
    deleted: () =>
      (deleted ??= [...deletedById.values()].sort((a, b) => (a.keptAt < b.keptAt ? 1 : -1))),
    isEmpty: () => withHistory.size === 0,
    readAll: (keys) => eachInSteps(idsUnder(PREFIXES.history, keys), expire),
    empty: (keys) =>
      eachInSteps(idsUnder(PREFIXES.history, keys), (id) => ifPossible(() => drop(id))),
  };
}
