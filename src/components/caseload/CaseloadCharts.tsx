import ChartColumn from "lucide-react-native/icons/chart-column";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Day } from "@/core/case/day";
import { caseloadOf } from "@/core/caseload/caseload";
import type { DayRange } from "@/core/caseload/period";
import { narrows } from "@/core/library/filter";
import { useOpen } from "@/hooks/useOpen";
import { useTopFirst } from "@/hooks/useTopFirst";
import { useNotebookState } from "@/stores/notebook";

import { Button, Card, EmptyState, Heading, LiveText, Text } from "../ui";
import { Ranking } from "./Ranking";
import { TimelineChart } from "./TimelineChart";

const RANKINGS = ["species", "diagnosis", "tag"] as const;

interface CaseloadChartsProps {
  range: DayRange;
  today: Day;
  onShowAll(): void;
}

export function CaseloadCharts({ range, today, onShowAll }: CaseloadChartsProps): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const cases = useNotebookState((state) => state.cases);
  const { total, undated, timeline, rankings } = useMemo(
    () => caseloadOf(cases, range, today),
    [cases, range, today],
  );
  const drawn = useTopFirst(RANKINGS, 1);
  const undatedNote =
    undated > 0 &&
    t(`caseload.undated.${narrows(range) ? "leftOut" : "counted"}`, { count: undated });

  if (total === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t("caseload.empty.title")}
        message={undatedNote || t("caseload.empty.message")}
      >
        {cases.length > 0 && (
          <Button variant="secondary" label={t("caseload.showAllTime")} onPress={onShowAll} />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <Card>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Heading>{t(`caseload.by.${timeline.unit}`)}</Heading>
          <LiveText variant="caption">{t("common.caseCount", { count: total })}</LiveText>
        </View>
        <TimelineChart timeline={timeline} />
        {undatedNote && <Text variant="meta">{undatedNote}</Text>}
      </Card>
      {drawn.map((part) => (
        <Ranking
          key={part}
          title={t(`caseload.ranking.${part}`)}
          rows={rankings[part]}
          onOpen={(name) => open({ pathname: "/library", params: { ...range, [part]: name } })}
        />
      ))}
    </>
  );
}
