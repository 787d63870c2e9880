import { useTranslation } from "react-i18next";

import { writeBackup } from "@/core/backup/writeBackup";
import { useNotebook } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";
import { useServices } from "@/stores/services";
import { showFailure } from "@/stores/toast";

import { useJob } from "./useJob";
import { useOneAtATime } from "./useOneAtATime";

interface BackupExporter {
  /** Null unless the file is being put together. */
  progress: number | null;
  exportBackup(): Promise<void>;
}

/** Ends without a word: a cancelled share sheet looks exactly like a successful one. */
export function useExportBackup(): BackupExporter {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { files } = useServices();
  const ask = useAsk();
  const { progress, run } = useJob();

  const askForPart = (number: number, total: number): Promise<"share" | undefined> =>
    ask({
      title: t("backup.export.part", { number, total }),
      message: t("backup.export.partNote", { total }),
      answers: [{ value: "share", label: t("backup.export.sharePart", { number }) }],
    });

  async function shareParts(): Promise<void> {
    const parts = await run(writeBackup(notebook, new Date()));
    for (const [index, part] of parts.entries()) {
      if (parts.length > 1 && !(await askForPart(index + 1, parts.length))) return;
      await files.writeAndShare(part);
    }
    notebook.markExported();
  }

  const exportBackup = useOneAtATime(() =>
    shareParts().catch(() => showFailure(t("backup.export.failed"))),
  );
  return { progress, exportBackup };
}
