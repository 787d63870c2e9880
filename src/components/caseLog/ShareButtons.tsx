import FileText from "lucide-react-native/icons/file-text";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseLog } from "@/core/caseLog/log";
import type { CaseFilter } from "@/core/library/filter";

import { Button, ProgressBar } from "../ui";
import { useShareLog } from "./useShareLog";

export function ShareButtons({ log, filter }: { log: CaseLog; filter: CaseFilter }): ReactNode {
  const { t } = useTranslation();
  const { sharing, progress, share } = useShareLog(log, filter);
  const disabled = sharing !== null || log.cases.length === 0 || log.columns.length === 0;
  return (
    <>
      {progress ? (
        <View className="w-full">
          <ProgressBar label={t("caseLog.preparing")} value={progress} />
        </View>
      ) : null}
      <Button
        variant="secondary"
        label={t("caseLog.shareCsv")}
        disabled={disabled}
        busy={sharing === "csv"}
        onPress={() => share("csv")}
      />
      <Button
        icon={FileText}
        label={t("caseLog.sharePdf")}
        disabled={disabled}
        busy={sharing === "pdf"}
        onPress={() => share("pdf")}
      />
    </>
  );
}
