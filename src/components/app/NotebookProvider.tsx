import { useEffect, useState, type ReactNode } from "react";

import { openNotebook } from "@/core/notebook/notebook";
import { runInSlices } from "@/core/work/job";
import { createNotebookStore, NotebookContext } from "@/stores/notebook";
import { useServices } from "@/stores/services";

/** Opens just enough of the notebook for Home, and reads the rest once Home is drawn. */
export function NotebookProvider({ children }: { children: ReactNode }): ReactNode {
  const { store, eraser } = useServices();
  const [opened] = useState(() => createNotebookStore(openNotebook(store)));

  useEffect(() => {
    const frame = requestAnimationFrame(() => {
      void runInSlices(opened.notebook.load()).then(() => eraser.clearCache());
    });
    return () => cancelAnimationFrame(frame);
  }, [opened, eraser]);

  return <NotebookContext value={opened}>{children}</NotebookContext>;
}
