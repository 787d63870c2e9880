import Trash from "lucide-react-native/icons/trash";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useJob } from "@/hooks/useJob";
import { useNotebook, useNotebookState } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";
import { showFailure, showToast } from "@/stores/toast";

import { Button } from "../ui";

export function EmptyHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const ask = useAsk();
  const { progress, run } = useJob();
  const hasDeleted = useNotebookState((state) => state.deleted.length > 0);

  async function empty(): Promise<void> {
    const confirmed = await ask({
      title: t("history.empty.question"),
      message: t("history.empty.warning"),
      answers: [{ value: "empty", label: t("history.empty.confirm"), destructive: true }],
    });
    if (!confirmed) return;
    await run(notebook.emptyHistory()).then(
      () => showToast({ message: t("history.empty.done") }),
      () => showFailure(t("common.saveFailed")),
    );
  }

  return (
    <Button
      variant="secondary"
      icon={Trash}
      label={t(hasDeleted ? "history.empty.action" : "history.empty.versionsOnly")}
      busy={progress !== null}
      onPress={empty}
    />
  );
}
