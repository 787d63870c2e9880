import { useState } from "react";

import type { CaseField } from "@/core/case/case";
import { chosenColumns } from "@/core/caseLog/log";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";

/** Null goes back to the default. A choice holds on this screen even if storage can't keep it. */
export function useLogColumns(): [CaseField[], (columns: CaseField[] | null) => void] {
  const notebook = useNotebook();
  const write = useWrite();
  const [chosen, setChosen] = useState(notebook.getState().settings.logColumns);

  function choose(logColumns: CaseField[] | null): void {
    setChosen(logColumns);
    write(() => notebook.updateSettings({ logColumns }));
  }
  return [chosenColumns(chosen), choose];
}
