import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SearchResults } from "@/core/search/types";

import { LiveText, Text } from "../ui";

export const ResultSummary = memo(function ResultSummary({
  results,
}: {
  results: SearchResults;
}): ReactNode {
  const { t } = useTranslation();
  const words = results.alsoMatched().join(", ");
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <LiveText variant="strong">{t("common.caseCount", { count: results.total })}</LiveText>
      {words !== "" && (
        <Text variant="meta" className="shrink">
          {t("search.alsoMatched", { words })}
        </Text>
      )}
    </View>
  );
});
