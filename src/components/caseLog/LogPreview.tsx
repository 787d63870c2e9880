import Table from "lucide-react-native/icons/table";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseLog } from "@/core/caseLog/log";

import { Card, EmptyState, Heading, LiveText, Text } from "../ui";
import { PreviewTable } from "./PreviewTable";

const SHOWN = 5;

export function LogPreview({ cases, columns }: CaseLog): ReactNode {
  const { t } = useTranslation();
  if (cases.length === 0 || columns.length === 0) {
    const lack = cases.length === 0 ? "noCases" : "noColumns";
    return (
      <EmptyState icon={Table} title={t(`caseLog.${lack}`)} message={t(`caseLog.${lack}Hint`)} />
    );
  }
  return (
    <>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{t("caseLog.preview")}</Heading>
        <LiveText variant="caption">{t("common.caseCount", { count: cases.length })}</LiveText>
      </View>
      <Card className="py-1.5">
        <PreviewTable cases={cases.slice(0, SHOWN)} columns={columns} />
        {cases.length > SHOWN && (
          <View className="border-t border-divider px-4 py-2">
            <Text variant="meta">{t("caseLog.more", { count: cases.length - SHOWN })}</Text>
          </View>
        )}
      </Card>
      <Text variant="meta">{t("caseLog.pdfExtras")}</Text>
      <Text variant="meta">{t("caseLog.privacy")}</Text>
    </>
  );
}
