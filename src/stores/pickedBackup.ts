import { createContext } from "react";
import { createStore, type StoreApi } from "zustand";

import type { PickedFile } from "@/core/platform/fileGateway";

import { useProvided } from "./provided";

/** Not a route parameter, because then a link could make the app read a file. */
interface PickedBackup {
  file: PickedFile | null;
  /** Tells a second pick of the same file from the first. */
  picks: number;
}

type PickedBackupStore = StoreApi<PickedBackup>;

export function createPickedBackupStore(): PickedBackupStore {
  return createStore<PickedBackup>(() => ({ file: null, picks: 0 }));
}

export const PickedBackupContext = createContext<PickedBackupStore | null>(null);

export function usePickedBackupStore(): PickedBackupStore {
  return useProvided(PickedBackupContext);
}
