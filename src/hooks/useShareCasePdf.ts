import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { dayOf } from "@/core/case/day";
import { caseHtml } from "@/core/caseLog/caseHtml";
import { casePageWords } from "@/i18n/caseLogWords";
import { useAsk } from "@/stores/questions";
import { useServices } from "@/stores/services";
import { showFailure } from "@/stores/toast";

import { usePrintStyle } from "./usePrintStyle";

/** Asks first whether to show the patient's name, if there is one. Tells the user if it fails. */
export function useShareCasePdf(): (record: Case) => Promise<void> {
  const { t } = useTranslation();
  const { printer } = useServices();
  const style = usePrintStyle();
  const ask = useAsk();

  const askAboutName = (): Promise<"hide" | "show" | undefined> =>
    ask({
      as: "sheet",
      title: t("caseLog.nameQuestion"),
      answers: [
        { value: "hide", icon: EyeOff, label: t("caseLog.withoutName") },
        { value: "show", icon: Eye, label: t("caseLog.withName") },
      ],
    });

  return async (record) => {
    const answer = record.patientName ? await askAboutName() : "hide";
    if (!answer) return;
    const content = answer === "show" ? record : { ...record, patientName: "" };
    const today = dayOf(new Date());
    try {
      await printer.printAndShare({
        name: `caseburrow-case-${record.dateSeen ?? today}.pdf`,
        html: caseHtml(content, casePageWords(t, today), style),
        orientation: "portrait",
      });
    } catch {
      showFailure(t("caseLog.failed"));
    }
  };
}
