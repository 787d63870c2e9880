import { File, Paths } from "expo-file-system";
import { createMMKV } from "react-native-mmkv";

import type { KeyValueStore } from "@/core/platform/keyValueStore";

const STORE_ID = "notebook";

/** MMKV's default folder. `modules/backup-exclusion` keeps it out of iCloud by this name. */
const STORE_FOLDER = "mmkv";

export function openStore(): { store: KeyValueStore; eraseStore(): void } {
  // By default, one damaged byte makes MMKV discard every key.
  const mmkv = createMMKV({ id: STORE_ID, recoveryStrategy: "recover-on-error" });

  const store: KeyValueStore = {
    getString: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    delete(key) {
      // `remove` answers false both for a failed write and for a key that was never there.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error(`Couldn't remove "${key}"`);
    },
    getAllKeys: () => mmkv.getAllKeys(),
  };

  // Cleared text stays in the file, so the file has to go. `deleteMMKV` would also free the
  // instance, which the library's own listener then calls on the next return to the foreground,
  // crashing the app. `trim` only lets go of the file, and the next access starts a new one.
  function eraseStore(): void {
    mmkv.clearAll();
    mmkv.trim();
    new File(Paths.document, STORE_FOLDER, STORE_ID).delete();
  }

  return { store, eraseStore };
}
