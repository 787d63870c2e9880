import * as z from "zod/mini";

import type { KeyValueStore } from "../platform/keyValueStore";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { parseJson } from "./json";
import { KEYS, PREFIXES } from "./keys";

/** A key and its text, or null for no text. */
export type Entry = [key: string, text: string | null];

/**
 * The store as it is without the open batch. Before a batch changes a key, a journal page records
 * what the key held, and reads answer from those pages until the batch commits. So an unfinished
 * batch is invisible even while a full store refuses its roll-back.
 */
export interface Journal extends KeyValueStore {
  /** Call `rollBack` first. */
  begin(): void;
  write(entries: readonly Entry[]): void;
  /** Returns the keys that were written from outside after the batch wrote them. */
  commit(): ReadonlySet<string>;
  /** Takes back an open batch, if there is one, and removes the pages. */
  rollBack(): Job<void>;
}

const pageSchema = z.catch(z.array(z.tuple([z.string(), z.nullable(z.string())])), []);
const pageKey = (page: number): string => PREFIXES.batchPage + page;

export function openJournal(store: KeyValueStore): Journal {
  const before = new Map<string, string | null>();
  let overtaken = new Set<string>();
  let open = store.getString(KEYS.batch) !== undefined;
  let pages = 0;

  const stored = (key: string): string | null => store.getString(key) ?? null;

  for (let page; (page = stored(pageKey(pages))) !== null; pages += 1) {
    for (const [key, text] of open ? pageSchema.parse(parseJson(page)) : []) {
      // A key's later entries are saves from outside, which count only if storage took them.
      if (!before.has(key) || stored(key) === text) before.set(key, text);
    }
  }

  function put([key, text]: Entry): void {
    if (text === null) store.delete(key);
    else store.set(key, text);
  }

  function addPage(entries: readonly Entry[]): void {
    store.set(pageKey(pages), JSON.stringify(entries));
    pages += 1;
  }

  /** A save during a batch must outlive its roll-back, so it becomes what to roll back to. */
  function putFromOutside(key: string, text: string | null): void {
    if (!before.has(key)) return put([key, text]);
    addPage([[key, text]]);
    put([key, text]);
    before.set(key, text);
    overtaken.add(key);
  }

  function close(): void {
    store.delete(KEYS.batch);
    open = false;
    before.clear();
  }

  return {
    getString: (key) => (before.has(key) ? (before.get(key) ?? undefined) : store.getString(key)),
    set: putFromOutside,
    delete: (key) => putFromOutside(key, null),
    getAllKeys() {
      if (before.size === 0) return store.getAllKeys();
      const untouched = store.getAllKeys().filter((key) => !before.has(key));
      return untouched.concat([...before.keys()].filter((key) => before.get(key) !== null));
    },

    begin() {
      store.set(KEYS.batch, "true");
      open = true;
      overtaken = new Set();
    },
    write(entries) {
      if (entries.length === 0) return;
      const previous = entries.map(([key]): Entry => [key, stored(key)]);
      addPage(previous);
      for (const [key, text] of previous) before.set(key, text);
      entries.forEach(put);
    },
    commit() {
      close();
      return overtaken;
    },
    *rollBack() {
      if (open) {
        const keys = [...before.keys()];
        // Removing what the batch added makes room for putting back what it replaced.
        const addedFirst = keys.filter((key) => before.get(key) === null).concat(keys);
        const putBack = eachInSteps(addedFirst, (key) => {
          const text = before.get(key) ?? null;
          if (stored(key) !== text) put([key, text]);
        });
        yield* stage(putBack, 0, 0.9);
        close();
      }
      // Last page first, so that those left by a crash can still be counted from 0.
      for (; pages > 0; pages -= 1) {
        store.delete(pageKey(pages - 1));
        yield 0.9;
      }
    },
  };
}
