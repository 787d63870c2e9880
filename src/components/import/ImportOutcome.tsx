import CircleCheck from "lucide-react-native/icons/circle-check";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ImportResult } from "@/core/import/apply";
import { outcomesOf } from "@/i18n/importCounts";

import { Card, EmptyState, Text } from "../ui";
import { AnnouncedState } from "./AnnouncedState";

function Figure({ label, value }: { label: string; value: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible className="flex-row items-center gap-3">
      <Text className="flex-1">{label}</Text>
      <Text variant="strong">{t("common.number", { value })}</Text>
    </View>
  );
}

export function Imported({ result }: { result: ImportResult }): ReactNode {
  const { t } = useTranslation();
  const { counts, newSynonymGroups } = result;
  return (
    <EmptyState icon={CircleCheck} tone="success" title={t("backup.result.title")}>
      <Card className="gap-2 p-4">
        {outcomesOf(counts).map((outcome) => (
          <Figure key={outcome} label={t(`backup.result.${outcome}`)} value={counts[outcome]} />
        ))}
        {newSynonymGroups > 0 && (
          <Figure label={t("backup.result.groups")} value={newSynonymGroups} />
        )}
      </Card>
    </EmptyState>
  );
}

export function Undone({ leftAlone }: { leftAlone: number }): ReactNode {
  const { t } = useTranslation();
  const message =
    leftAlone > 0
      ? t("backup.result.leftAlone", { count: leftAlone })
      : t("backup.result.asBefore");
  return <AnnouncedState icon={Undo2} title={t("backup.result.undone")} message={message} />;
}
