import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import type { Timeline } from "@/core/caseload/timeline";
import { formatDay } from "@/i18n/dates";

import { Text } from "../ui";

const TALLEST = 92;
const SHORTEST = 3;
const ROOM_FOR_MONTH_NAMES = 6;

/** One picture to a screen reader, which reads out every column. It scrolls when text is large. */
export function TimelineChart({ timeline: { unit, columns } }: { timeline: Timeline }): ReactNode {
  const { t } = useTranslation();
  const most = Math.max(1, ...columns.map(({ count }) => count));
  const monthPattern = columns.length > ROOM_FOR_MONTH_NAMES ? "MMMMM" : "MMM";
  const spoken = columns.map(({ start, count }) =>
    t("caseload.column", { name: formatDay(start, unit === "year" ? "yyyy" : "MMMM yyyy"), count }),
  );
  return (
    <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
      <View
        accessible
        role="img"
        aria-label={spoken.join(", ")}
        className="grow flex-row items-end justify-around gap-0.5"
      >
        {columns.map(({ start, count }) => (
          <View
            key={start}
            className="items-center"
            style={{ minWidth: `${75 / columns.length}%` }}
          >
            <Text variant="meta">{t("common.number", { value: count })}</Text>
            <View
              className={`self-stretch rounded-md ${count > 0 ? "bg-accent" : "bg-divider"}`}
              style={{ height: Math.max(SHORTEST, (count / most) * TALLEST) }}
            />
            <Text variant="meta">{formatDay(start, unit === "year" ? "yyyy" : monthPattern)}</Text>
          </View>
        ))}
      </View>
    </ScrollView>
  );
}
