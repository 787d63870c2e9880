/**
 * A Map-backed `KeyValueStore`. Set `full` to refuse every `set`, or `beforeWrite` to a function
 * that throws for the writes of your choice.
 */
export function createMemoryStore(entries = []) {
  const data = new Map(entries);
  const store = {
    data,
    full: false,
    beforeWrite: (_key, _text) => {},
    getString: (key) => data.get(key),
    getAllKeys: () => [...data.keys()],
    set(key, text) {
      store.beforeWrite(key, text);
      if (store.full) throw new Error("Storage is full");
      data.set(key, text);
    },
    delete(key) {
      store.beforeWrite(key, undefined);
      data.delete(key);
    },
  };
  return store;
}

/** A store as the app leaves it, holding these cases and with the notice accepted. */
export function storeWithCases(cases) {
  const latestFirst = [...cases].sort((a, b) => b.updatedAt.localeCompare(a.updatedAt));
  return createMemoryStore([
    ["settings", JSON.stringify({ noticeAccepted: true, schemaVersion: 1 })],
    ["case:ids", JSON.stringify(latestFirst.map((record) => record.id))],
    ...cases.map((record) => [`case:${record.id}`, JSON.stringify(record)]),
  ]);
}

export function createMemoryEraser(store) {
  const eraser = {
    cacheClears: 0,
    eraseStore: () => store.data.clear(),
    clearCache() {
      eraser.cacheClears += 1;
    },
  };
  return eraser;
}
