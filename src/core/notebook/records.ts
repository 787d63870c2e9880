import * as z from "zod/mini";

import { newRowId } from "../case/ids";
import type { KeyValueStore } from "../platform/keyValueStore";
import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { parseJson } from "./json";
import { idsUnder, PREFIXES } from "./keys";
import type { DamagedRecord } from "./types";

/** JSON values in the store. Text that cannot be read is set aside, never written over. */
export interface Records {
  /** `accept` returns undefined for a value that is damaged. */
  read<Value>(key: string, accept: (value: unknown) => Value | undefined): Value | undefined;
  write(key: string, value: unknown): void;
  remove(key: string): void;
  damaged(): readonly DamagedRecord[];
  /** Adds the records that earlier launches set aside. */
  findDamaged(keys: readonly string[]): void;
  setDamagedAside(): Job<void>;
  discardDamaged(): void;
}

const damagedSchema = z.object({ key: z.string(), text: z.string() });

export function openRecords(store: KeyValueStore): Records {
  const found = new Map<string, DamagedRecord>();
  let listed: readonly DamagedRecord[] = [];
  const stillInPlace = new Map<string, string>();

  function report(record: DamagedRecord): void {
    found.set(`${record.key} ${record.text}`, record);
  }

  function setAside(key: string): void {
    const text = stillInPlace.get(key);
    if (text === undefined) return;
    store.set(PREFIXES.damaged + newRowId(), JSON.stringify({ key, text }));
    store.delete(key);
    stillInPlace.delete(key);
  }

  return {
    read(key, accept) {
      const text = store.getString(key);
      if (text === undefined) return undefined;
      const value = accept(parseJson(text));
      if (value === undefined) {
        stillInPlace.set(key, text);
        report({ key, text });
      }
      return value;
    },
    write(key, value) {
      setAside(key);
      store.set(key, JSON.stringify(value));
    },
    remove(key) {
      setAside(key);
      store.delete(key);
    },
    damaged() {
      if (listed.length !== found.size) listed = [...found.values()];
      return listed;
    },
    findDamaged(keys) {
      for (const id of idsUnder(PREFIXES.damaged, keys)) {
        const key = PREFIXES.damaged + id;
        const text = store.getString(key) ?? "";
        report(damagedSchema.safeParse(parseJson(text)).data ?? { key, text });
      }
    },
    setDamagedAside: () => eachInSteps([...stillInPlace.keys()], setAside),
    discardDamaged() {
      for (const key of store.getAllKeys()) {
        if (!key.startsWith(PREFIXES.damaged) && !stillInPlace.has(key)) continue;
        store.delete(key);
        stillInPlace.delete(key);
      }
      found.clear();
    },
  };
}
