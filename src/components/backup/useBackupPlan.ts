import { useEffect, useState } from "react";

import { planBackup, type BackupPlan } from "@/core/backup/planBackup";
import { FileRefusal, readBytes, type RefusalCode } from "@/core/import/fileText";
import type { PickedFile } from "@/core/platform/fileGateway";
import { runInSlices } from "@/core/work/job";
import { useNotebook } from "@/stores/notebook";
import { useServices } from "@/stores/services";

type Reading = { progress: number } | { plan: BackupPlan } | { refusal: RefusalCode };

export function useBackupPlan(file: PickedFile): Reading {
  const notebook = useNotebook();
  const { files } = useServices();
  const [reading, setReading] = useState<Reading>();
  const [progress, setProgress] = useState(0);

  useEffect(() => {
    const leaving = new AbortController();
    async function read(): Promise<BackupPlan> {
      const job = planBackup(notebook, await readBytes(files, file), new Date());
      return runInSlices(job, setProgress, leaving.signal);
    }
    read().then(
      (plan) => setReading({ plan }),
      (error) =>
        leaving.signal.aborted ||
        setReading({ refusal: error instanceof FileRefusal ? error.code : "unreadable" }),
    );
    return () => leaving.abort();
  }, [notebook, files, file]);

  return reading ?? { progress };
}
