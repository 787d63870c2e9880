import { useIsFocused } from "expo-router";
import { use, useEffect, useLayoutEffect, useState, type ReactNode } from "react";

import { createNotebookStore, NotebookContext, useNotebook } from "@/stores/notebook";
import { KeepToastsAbove } from "@/stores/toast";

/** Only the screen in front follows the notebook, so a save redraws one screen, and places toasts. */
export function ScreenScope({ children }: { children: ReactNode }): ReactNode {
  const notebook = useNotebook();
  const inFront = useIsFocused();
  const [store] = useState(() => createNotebookStore(notebook));
  useLayoutEffect(() => (inFront ? store.follow() : undefined), [inFront, store]);

  const keepToastsAbove = use(KeepToastsAbove);
  const [barHeight, setBarHeight] = useState(0);
  useEffect(() => {
    if (inFront) keepToastsAbove(barHeight);
  }, [inFront, barHeight, keepToastsAbove]);

  return (
    <NotebookContext value={store}>
      <KeepToastsAbove value={setBarHeight}>{children}</KeepToastsAbove>
    </NotebookContext>
  );
}
