import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Tally } from "@/core/library/tally";

import { Bar, Card, Heading, Tappable, Text, TextButton } from "../ui";

const AT_FIRST = 5;
const AT_A_TIME = 15;

interface RankingProps {
  title: string;
  rows: readonly Tally[];
  onOpen(name: string): void;
}

export function Ranking({ title, rows, onOpen }: RankingProps): ReactNode {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(AT_FIRST);
  const shown = rows.slice(0, limit);
  const most = Math.max(...shown.map(({ count }) => count));
  if (rows.length === 0) return null;

  return (
    <Card className="px-4 pb-2 pt-4">
      <Heading>{title}</Heading>
      {shown.map(({ key, label, count }) => {
        const name = label || t("cases.noSpecies");
        return (
          <Tappable
            key={key}
            aria-label={`${name}, ${t("common.caseCount", { count })}`}
            onPress={() => onOpen(label)}
            className="flex-row flex-wrap content-center items-center gap-x-3 py-1"
          >
            <Text numberOfLines={3} className="shrink grow basis-[7.5rem]">
              {name}
            </Text>
            <View className="grow basis-28 flex-row items-center">
              <Bar value={count / most} className="flex-1" />
              <Text variant="caption" className="min-w-[2.75rem] text-right">
                {t("common.number", { value: count })}
              </Text>
            </View>
          </Tappable>
        );
      })}
      {rows.length > limit && (
        <TextButton
          label={t("caseload.showMore")}
          spokenLabel={t("caseload.showMoreOf", { list: title })}
          onPress={() => setLimit(limit + AT_A_TIME)}
        />
      )}
    </Card>
  );
}
