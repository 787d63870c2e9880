import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { damagedTextFile } from "@/core/backup/damagedText";
import { useExportBackup } from "@/hooks/useExportBackup";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook, useNotebookState } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";
import { useServices } from "@/stores/services";
import { showFailure } from "@/stores/toast";

import { Callout, ProgressBar, TextButton } from "../ui";

function DamagedCard(): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { files } = useServices();
  const ask = useAsk();
  const write = useWrite();
  const damaged = useNotebookState((state) => state.damaged);
  if (damaged.length === 0) return null;

  const save = (): Promise<void> =>
    files
      .writeAndShare(damagedTextFile(damaged, new Date()))
      .catch(() => showFailure(t("backup.export.failed")));

  async function discard(): Promise<void> {
    const confirmed = await ask({
      title: t("recovery.damaged.discardQuestion"),
      message: t("recovery.damaged.discardWarning"),
      answers: [{ value: "discard", label: t("recovery.damaged.discard"), destructive: true }],
    });
    if (confirmed) write(() => notebook.discardDamaged());
  }

  return (
    <Callout
      icon={TriangleAlert}
      tone="danger"
      title={t("recovery.damaged.title", { count: damaged.length })}
      message={t("recovery.damaged.message")}
    >
      <TextButton color="danger" label={t("recovery.damaged.save")} onPress={save} />
      <TextButton color="quiet" label={t("recovery.damaged.discard")} onPress={discard} />
    </Callout>
  );
}

function ExportReminderCard({ changes }: { changes: number }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { progress, exportBackup } = useExportBackup();
  return (
    <>
      <Callout
        icon={Upload}
        title={t("backup.reminder.title", { count: changes })}
        message={t("backup.reminder.message")}
      >
        <TextButton label={t("backup.export.title")} onPress={exportBackup} />
        <TextButton
          color="quiet"
          label={t("backup.reminder.dismiss")}
          onPress={notebook.dismissExportReminder}
        />
      </Callout>
      {progress !== null && <ProgressBar label={t("backup.export.title")} value={progress} />}
    </>
  );
}

/** What Home says when some of the notebook is at risk. Most of the time that is nothing. */
export function SafetyCards(): ReactNode {
  const changes = useNotebookState((state) => (state.total > 0 ? state.exportReminder : null));
  return (
    <>
      <DamagedCard />
      {changes !== null && <ExportReminderCard changes={changes} />}
    </>
  );
}
