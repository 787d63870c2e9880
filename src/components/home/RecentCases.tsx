import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useNow } from "@/hooks/useNow";
import { useTopFirst } from "@/hooks/useTopFirst";
import { formatAgo } from "@/i18n/dates";
import { useNotebookState } from "@/stores/notebook";

import { CaseRow } from "../case/CaseRow";
import { Heading } from "../ui";

const RECENT_COUNT = 10;

export function RecentCases(): ReactNode {
  const { t } = useTranslation();
  const cases = useNotebookState((state) => state.cases);
  const recent = useTopFirst(cases.slice(0, RECENT_COUNT), 5);
  // Redraws the relative dates as time passes.
  useNow();
  return (
    <View className="mt-1 gap-2.5">
      <Heading>{t("home.recent")}</Heading>
      {recent.map((record) => (
        <CaseRow key={record.id} record={record} note={formatAgo(t, record.updatedAt)} />
      ))}
    </View>
  );
}
