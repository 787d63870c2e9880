import type { KeyValueStore } from "../platform/keyValueStore";

/** Use of a store that can be ended, so that work still running cannot refill an erased one. */
export function lease(store: KeyValueStore): KeyValueStore & { end(): void } {
  let ended = false;

  function writable(): KeyValueStore {
    if (ended) throw new Error("The notebook has been erased");
    return store;
  }

  return {
    getString: (key) => (ended ? undefined : store.getString(key)),
    getAllKeys: () => (ended ? [] : store.getAllKeys()),
    set: (key, text) => writable().set(key, text),
    delete: (key) => writable().delete(key),
    end() {
      ended = true;
    },
  };
}
