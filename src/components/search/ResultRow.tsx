import Columns2 from "lucide-react-native/icons/columns-2";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { SearchHit, SearchResults } from "@/core/search/types";
import { caseHref, useOpen } from "@/hooks/useOpen";
import { useWrite } from "@/hooks/useWrite";
import { spokenCase } from "@/i18n/caseText";
import { useNotebook } from "@/stores/notebook";

import { MarkedText } from "../case/MarkedText";
import { SpeciesPicture } from "../case/SpeciesPicture";
import { StatusBadge } from "../case/StatusBadge";
import { Bar, Card, GestureRow, Rule, Text, TextButton } from "../ui";

interface ResultRowProps extends SearchHit {
  query: string;
  results: SearchResults;
  sourceId?: string;
}

export const ResultRow = memo(function ResultRow(props: ResultRowProps): ReactNode {
  const { record, query, results, sourceId } = props;
  const { t } = useTranslation();
  const notebook = useNotebook();
  const open = useOpen();
  const write = useWrite();

  const score = t("search.score", { score: Math.round(props.score) });
  const snippets = results.snippets(record).map(({ field, runs }) => {
    const name = t(`cases.field.${field}`);
    const affirmed = runs.some((run) => run.mark === "match");
    return { runs, label: affirmed ? name : t("search.denied", { field: name }) };
  });
  const spoken = snippets.map(
    ({ label, runs }) => `${label}: ${runs.map((run) => run.text).join("")}`,
  );

  function openCase(): void {
    open(caseHref(record.id));
    write(() => notebook.rememberSearch(query));
  }

  return (
    <Card className="p-0">
      <GestureRow label={spokenCase(t, record, score, ...spoken)} onPress={openCase}>
        <View className="gap-1.5 p-3.5">
          <View className="flex-row items-center gap-3">
            <SpeciesPicture species={record.species} size="small" />
            <View className="flex-1 gap-0.5">
              <View className="flex-row flex-wrap items-start gap-x-2">
                <Text variant="strong" numberOfLines={3} className="shrink grow basis-[7rem]">
                  {record.title}
                </Text>
                <StatusBadge status={record.status} />
              </View>
              <View className="flex-row flex-wrap items-center gap-x-2">
                <Bar value={props.score / 100} className="my-1 min-w-16 grow" />
                <Text variant="meta" className="min-w-[5.75rem] text-right">
                  {score}
                </Text>
              </View>
            </View>
          </View>
          {snippets.map(({ label, runs }, index) => (
            <View key={index}>
              <Text variant="meta">{label}</Text>
              <MarkedText runs={runs} />
            </View>
          ))}
        </View>
      </GestureRow>
      {sourceId !== undefined && (
        <>
          <Rule />
          <TextButton
            icon={Columns2}
            label={t("search.compare")}
            spokenLabel={t("search.compareWith", { title: record.title })}
            onPress={() =>
              open({ pathname: "/compare", params: { left: sourceId, right: record.id } })
            }
          />
        </>
      )}
    </Card>
  );
});
