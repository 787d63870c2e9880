import type { Case } from "../case/case";
import type { KeyValueStore } from "../platform/keyValueStore";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { parseJson } from "./json";
import { idsUnder, KEYS, PREFIXES } from "./keys";
import { mergeByUpdate, sortByUpdate } from "./order";
import type { Records } from "./records";
import { isStoredCase } from "./storedCase";
import { ifPossible } from "./upkeep";

const READ_AT_LAUNCH = 10;

export type CaseListener = (id: string, record: Case | undefined) => void;

/** The cases in memory, and the id list that lets a launch read only the latest few. */
export interface CaseList {
  ordered(): readonly Case[];
  ids(): readonly string[];
  get(id: string): Case | undefined;
  /** Takes in what storage has accepted. `written` is most recently updated first. */
  accept(written: readonly Case[], removed: readonly string[]): void;
  /** Returns a test for whether a case has changed since this call. */
  watch(): (id: string) => boolean;
  readAll(keys: readonly string[]): Job<void>;
}

/** The one id that no case can have, because its key holds the id list. */
export function isReservedId(id: string): boolean {
  return PREFIXES.case + id === KEYS.caseIds;
}

function readIds(store: KeyValueStore): string[] {
  const listed = parseJson(store.getString(KEYS.caseIds) ?? "[]");
  const usable =
    Array.isArray(listed) && listed.length > 0 && listed.every((id) => typeof id === "string");
  return usable ? listed : idsUnder(PREFIXES.case, store.getAllKeys());
}

export function openCaseList(store: KeyValueStore, records: Records, tell: CaseListener): CaseList {
  const byId = new Map<string, Case>();
  const changedIn = new Map<string, number>();
  let round = 0;
  let complete = false;
  let ids = readIds(store);
  let ordered = [...new Set(ids.slice(0, READ_AT_LAUNCH))].flatMap((id) => get(id) ?? []);

  function get(id: string): Case | undefined {
    const known = byId.get(id);
    if (known || complete || isReservedId(id)) return known;
    const record = records.read(PREFIXES.case + id, (value) =>
      isStoredCase(value, id) ? value : undefined,
    );
    if (record) byId.set(id, record);
    return record;
  }

  return {
    ordered: () => ordered,
    ids: () => ids,
    get,
    accept(written, removed) {
      const changed = new Set(written.map((record) => record.id).concat(removed));
      round += 1;
      for (const id of changed) changedIn.set(id, round);
      for (const id of removed) byId.delete(id);
      for (const record of written) byId.set(record.id, record);

      const unchanged = ordered.filter((record) => !changed.has(record.id));
      ordered = mergeByUpdate(written, unchanged);
      const read = ordered.map((record) => record.id);
      ids = complete ? read : [...new Set(read.concat(ids.filter((id) => !changed.has(id))))];
      ifPossible(() => store.set(KEYS.caseIds, JSON.stringify(ids)));
      for (const id of changed) tell(id, byId.get(id));
    },
    watch() {
      const since = round;
      return (id) => (changedIn.get(id) ?? 0) > since;
    },
    *readAll(keys) {
      // The keys are the truth. The list only says in which order they will probably sort.
      const candidates = [...new Set(ids.concat(idsUnder(PREFIXES.case, keys)))];
      const found: Case[] = [];
      const reading = eachInSteps(candidates, (id) => {
        const record = get(id);
        if (record) found.push(record);
      });
      yield* stage(reading, 0, 0.95);
      const sorted = yield* stage(sortByUpdate(found), 0.95, 1);

      const savedMeanwhile = ordered.filter((record) => changedIn.has(record.id));
      const unchanged = sorted.filter((record) => !changedIn.has(record.id));
      ordered = mergeByUpdate(savedMeanwhile, unchanged);
      ids = ordered.map((record) => record.id);
      complete = true;
      const mended = JSON.stringify(ids);
      if (mended !== (store.getString(KEYS.caseIds) ?? "[]")) {
        ifPossible(() => store.set(KEYS.caseIds, mended));
      }
    },
  };
}
