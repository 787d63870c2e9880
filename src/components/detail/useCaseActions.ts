import FileClock from "lucide-react-native/icons/file-clock";
import Share from "lucide-react-native/icons/share";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { useOpen } from "@/hooks/useOpen";
import { useShareCasePdf } from "@/hooks/useShareCasePdf";
import { useWrite } from "@/hooks/useWrite";
import { statusOptions } from "@/i18n/caseText";
import { useNotebook } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";
import { showToast } from "@/stores/toast";

interface CaseActions {
  changeStatus(): Promise<void>;
  showMenu(): Promise<void>;
}

export function useCaseActions(record: Case): CaseActions {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const ask = useAsk();
  const open = useOpen();
  const write = useWrite();
  const sharePdf = useShareCasePdf();
  const { id } = record;

  async function changeStatus(): Promise<void> {
    const status = await ask({
      as: "sheet",
      title: t("detail.changeStatus"),
      answers: statusOptions(t),
      selected: record.status,
    });
    if (status && status !== record.status && write(() => notebook.setStatus(id, status))) {
      showToast({ message: t("detail.statusChanged", { status: t(`cases.status.${status}`) }) });
    }
  }

  async function remove(): Promise<void> {
    const confirmed = await ask({
      title: t("detail.deleteQuestion"),
      message: t("detail.deleteNote"),
      answers: [{ value: "delete", label: t("common.delete"), destructive: true }],
    });
    if (!confirmed) return;
    write(() => {
      const version = notebook.deleteCase(id);
      const undo = (): void => {
        if (write(() => notebook.restore(version))) showToast({ message: t("detail.restored") });
      };
      showToast({
        message: t("detail.deleted"),
        action: { label: t("common.undo"), onPress: undo },
      });
    });
  }

  async function showMenu(): Promise<void> {
    const choice = await ask({
      as: "sheet",
      title: t("detail.more"),
      answers: [
        { value: "pdf", icon: Share, label: t("detail.sharePdf") },
        { value: "versions", icon: FileClock, label: t("detail.versions") },
        { value: "delete", icon: Trash, label: t("common.delete"), destructive: true },
      ],
    });
    if (choice === "pdf") await sharePdf(record);
    if (choice === "versions") open({ pathname: "/case/[id]/versions", params: { id } });
    if (choice === "delete") await remove();
  }

  return { changeStatus, showMenu };
}
