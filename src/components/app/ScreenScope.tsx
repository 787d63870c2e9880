import { useIsFocused } from "expo-router";
import { useLayoutEffect, useState, type ReactNode } from "react";

import { createNotebookStore, NotebookContext, useNotebook } from "@/stores/notebook";

/** A screen follows the notebook only while it is in front, so a save redraws one screen. */
export function ScreenScope({ children }: { children: ReactNode }): ReactNode {
  const notebook = useNotebook();
  const inFront = useIsFocused();
  const [store] = useState(() => createNotebookStore(notebook));
  useLayoutEffect(() => (inFront ? store.follow() : undefined), [inFront, store]);
  return <NotebookContext value={store}>{children}</NotebookContext>;
}
