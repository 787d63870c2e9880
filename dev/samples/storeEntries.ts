import type { Case } from "@/core/case/case";
import { openNotebook } from "@/core/notebook/notebook";
import type { Notebook } from "@/core/notebook/types";
import { runAtOnce } from "@/core/work/job";

import { createMapStore } from "../standIns/mapStore";

/** What the store holds once the app has taken in these cases and the notice is accepted. */
export function entriesFor(
  cases: readonly Case[],
  prepare?: (notebook: Notebook) => void,
): [string, string][] {
  const entries = new Map<string, string>();
  const notebook = openNotebook(createMapStore(entries));
  notebook.updateSettings({ noticeAccepted: true });
  runAtOnce(notebook.applyBatch({ cases, exported: true }));
  prepare?.(notebook);
  return [...entries];
}
