import { useTranslation } from "react-i18next";

import { renamedCases, type RenamedField } from "@/core/library/rename";
import type { BatchReceipt } from "@/core/notebook/types";
import { useJob } from "@/hooks/useJob";
import { useNotebook } from "@/stores/notebook";
import { showFailure, showToast } from "@/stores/toast";

interface Renamer {
  progress: number | null;
  rename(field: RenamedField, from: string, to: string): void;
}

export function useRename(): Renamer {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { progress, run } = useJob();
  const fail = (): void => showFailure(t("common.saveFailed"));

  function undo(receipt: BatchReceipt): void {
    run(receipt.undo()).then(({ leftAlone: count }) => {
      const message =
        count > 0 ? t("library.rename.undoneExcept", { count }) : t("library.rename.undone");
      showToast({ message });
    }, fail);
  }

  function rename(field: RenamedField, from: string, to: string): void {
    const cases = renamedCases(notebook.getState().cases, field, from, to);
    run(notebook.applyBatch({ cases })).then((receipt) => {
      showToast({
        message: t("library.rename.done", { count: cases.length }),
        action: { label: t("common.undo"), onPress: () => undo(receipt) },
      });
    }, fail);
  }

  return { progress, rename };
}
