import { useState } from "react";
import { useTranslation } from "react-i18next";

import { dayOf } from "@/core/case/day";
import { logCsv } from "@/core/caseLog/csv";
import type { CaseLog } from "@/core/caseLog/log";
import { logHtml } from "@/core/caseLog/logHtml";
import type { CaseFilter } from "@/core/library/filter";
import { useJob } from "@/hooks/useJob";
import { useOneAtATime } from "@/hooks/useOneAtATime";
import { usePrintStyle } from "@/hooks/usePrintStyle";
import { logWords } from "@/i18n/caseLogWords";
import { useServices } from "@/stores/services";
import { showFailure } from "@/stores/toast";

type Format = "csv" | "pdf";

interface LogSharing {
  sharing: Format | null;
  progress: number | null;
  share(format: Format): Promise<void>;
}

export function useShareLog(log: CaseLog, filter: CaseFilter): LogSharing {
  const { t } = useTranslation();
  const { files, printer } = useServices();
  const { progress, run } = useJob();
  const style = usePrintStyle();
  const [sharing, setSharing] = useState<Format | null>(null);

  async function send(format: Format): Promise<void> {
    const name = `caseburrow-case-log-${dayOf(new Date())}.${format}`;
    const words = logWords(t, log.cases, filter);
    if (format === "csv") {
      const chunks = await run(logCsv(log, words));
      return files.writeAndShare({ name, mimeType: "text/csv", chunks });
    }
    const html = await run(logHtml(log, words, style));
    return printer.printAndShare({ name, html, orientation: "landscape" });
  }

  async function share(format: Format): Promise<void> {
    setSharing(format);
    await send(format).catch(() => showFailure(t("caseLog.failed")));
    setSharing(null);
  }

  return { sharing, progress, share: useOneAtATime(share) };
}
