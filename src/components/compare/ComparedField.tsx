import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ComparisonRow } from "@/core/compare/compare";
import type { ComparedChip } from "@/core/compare/labels";

import { MarkedText } from "../case/MarkedText";
import { Badge, Card, Heading, Text } from "../ui";
import { Sides, type SidesLayout } from "./Sides";

function Nothing(): ReactNode {
  const { t } = useTranslation();
  return <Text variant="caption">{t("compare.nothing")}</Text>;
}

function Chips({ chips }: { chips: readonly ComparedChip[] }): ReactNode {
  const { t } = useTranslation();
  if (chips.length === 0) return <Nothing />;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {chips.map(({ text, shared }) =>
        shared ? (
          <View
            key={text}
            accessible
            role="group"
            aria-label={t("compare.shared", { finding: text })}
            className="max-w-full"
          >
            <Badge tone="accent" icon={Check}>
              {text}
            </Badge>
          </View>
        ) : (
          <Badge key={text}>{text}</Badge>
        ),
      )}
    </View>
  );
}

function Result({ result }: { result?: string }): ReactNode {
  const { t } = useTranslation();
  return result === undefined ? <Nothing /> : <Text>{result || t("detail.noResult")}</Text>;
}

export function ComparedField({ row, ...layout }: SidesLayout & { row: ComparisonRow }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="gap-2 px-3.5 py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Heading>{t(`cases.field.${row.field}`)}</Heading>
        {row.kind === "chips" && row.inCommon > 0 && (
          <Text variant="meta">{t("compare.inCommon", { count: row.inCommon })}</Text>
        )}
      </View>
      {row.kind === "chips" && <Sides {...layout}>{(side) => <Chips chips={row[side]} />}</Sides>}
      {row.kind === "text" && (
        <Sides {...layout}>
          {(side) => (row[side].length > 0 ? <MarkedText runs={row[side]} /> : <Nothing />)}
        </Sides>
      )}
      {row.kind === "tests" &&
        row.tests.map((test, index) => (
          <View key={index} className="gap-1">
            <Text variant="label">{test.name}</Text>
            <Sides {...layout}>{(side) => <Result result={test[side]} />}</Sides>
          </View>
        ))}
    </Card>
  );
}
