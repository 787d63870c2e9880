import type { KeyValueStore } from "@/core/platform/keyValueStore";

import { createMapStore } from "./mapStore";

const TABLE = "entries";

export interface BrowserStore extends KeyValueStore {
  clear(): void;
  /** Resolves once every write so far has reached the disk. */
  flushed(): Promise<unknown>;
}

function resultOf<Result>(request: IDBRequest<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Synchronous like MMKV: a Map answers, and IndexedDB follows it so that a reload keeps it. */
export async function openBrowserStore(): Promise<BrowserStore> {
  const opening = indexedDB.open("caseburrow");
  opening.onupgradeneeded = () => opening.result.createObjectStore(TABLE);
  const database = await resultOf(opening);
  const table = (mode?: IDBTransactionMode): IDBObjectStore =>
    database.transaction(TABLE, mode).objectStore(TABLE);

  const saved = table();
  const [keys, values] = await Promise.all([
    resultOf(saved.getAllKeys()),
    resultOf(saved.getAll()),
  ]);
  const entries = new Map<string, string>(keys.map((key, index) => [String(key), values[index]]));

  let writing: IDBObjectStore | undefined;
  /** The writes of one turn of the event loop share a transaction. */
  function writer(): IDBObjectStore {
    if (writing) return writing;
    queueMicrotask(() => {
      writing?.transaction.commit();
      writing = undefined;
    });
    return (writing = table("readwrite"));
  }

  return {
    ...createMapStore(entries),
    set(key, value) {
      entries.set(key, value);
      writer().put(value, key);
    },
    delete(key) {
      entries.delete(key);
      writer().delete(key);
    },
    clear() {
      entries.clear();
      writer().clear();
    },
    flushed: () => resultOf(table().count("")),
  };
}
