import type { KeyValueStore } from "@/core/platform/keyValueStore";

export function createMapStore(entries = new Map<string, string>()): KeyValueStore {
  return {
    getString: (key) => entries.get(key),
    getAllKeys: () => [...entries.keys()],
    set: (key, value) => void entries.set(key, value),
    delete: (key) => void entries.delete(key),
  };
}
