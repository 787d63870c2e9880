import { useEffect, useState, type ReactNode } from "react";

import { NewerStoreError, openNotebook } from "@/core/notebook/notebook";
import { ifPossible } from "@/core/notebook/upkeep";
import type { KeyValueStore } from "@/core/platform/keyValueStore";
import { runInSlices } from "@/core/work/job";
import { createNotebookStore, NotebookContext, type NotebookStore } from "@/stores/notebook";
import { createPickedBackupStore, PickedBackupContext } from "@/stores/pickedBackup";
import { useServices } from "@/stores/services";

import { NewerStoreScreen } from "../recovery/NewerStoreScreen";
import { RecoveryBoundary } from "../recovery/RecoveryBoundary";

function openUnlessNewer(store: KeyValueStore): NotebookStore | null {
  try {
    return createNotebookStore(openNotebook(store));
  } catch (error) {
    if (error instanceof NewerStoreError) return null;
    throw error;
  }
}

/** Opens just enough of the notebook for Home, and reads the rest once Home is drawn. */
export function NotebookProvider({ children }: { children: ReactNode }): ReactNode {
  const { store, eraser } = useServices();
  const [opened] = useState(() => openUnlessNewer(store));
  const [pickedBackup] = useState(createPickedBackupStore);

  useEffect(() => opened?.follow(), [opened]);

  useEffect(() => {
    if (!opened) return;
    const frame = requestAnimationFrame(() => {
      void runInSlices(opened.notebook.load()).then(() => ifPossible(() => eraser.clearCache()));
    });
    return () => cancelAnimationFrame(frame);
  }, [opened, eraser]);

  if (!opened) return <NewerStoreScreen />;
  return (
    <NotebookContext value={opened}>
      <PickedBackupContext value={pickedBackup}>
        <RecoveryBoundary>{children}</RecoveryBoundary>
      </PickedBackupContext>
    </NotebookContext>
  );
}
