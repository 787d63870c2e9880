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
  const [reading, setReading] = useState<Reading>({ progress: 0 });

  useEffect(() => {
    let wanted = true;
    function show(next: Reading): void {
      if (!wanted) throw new Error("The screen was closed, so the rest need not be read");
      setReading(next);
    }
    async function read(): Promise<void> {
      const job = planBackup(notebook, await readBytes(files, file), new Date());
      show({ plan: await runInSlices(job, (progress) => show({ progress })) });
    }
    read().catch((error: unknown) => {
      if (wanted) show({ refusal: error instanceof FileRefusal ? error.code : "unreadable" });
    });
    return () => {
      wanted = false;
    };
  }, [notebook, files, file]);

  return reading;
}
