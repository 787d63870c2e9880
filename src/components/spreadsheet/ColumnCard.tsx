import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { shorten } from "@/core/case/limits";
import { SECTION_FIELDS } from "@/core/case/sections";
import type { Target } from "@/core/spreadsheet/mapping";
import type { Column } from "@/core/spreadsheet/table";
import { columnLabel } from "@/i18n/sheetProblem";
import { useAsk } from "@/stores/questions";

import { Badge, Card, Tappable, Text } from "../ui";

const TARGETS: readonly Target[] = ["labelled", "leftOut", ...Object.values(SECTION_FIELDS).flat()];
const LONGEST_SHOWN = 48;

interface ColumnCardProps {
  column: Column;
  target: Target;
  onChange(target: Target): void;
}

export function ColumnCard({ column, target, onChange }: ColumnCardProps): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const name = shorten(columnLabel(t, column), LONGEST_SHOWN);
  const samples = column.samples
    .map((sample) => shorten(sample, LONGEST_SHOWN).replace(/\s+/g, " "))
    .join(" · ");
  const labelOf = (each: Target): string =>
    each === "labelled" || each === "leftOut"
      ? t(`spreadsheet.target.${each}`)
      : t(`cases.field.${each}`);
  const tone = target === "leftOut" ? "danger" : "accent";

  async function choose(): Promise<void> {
    const chosen = await ask({
      as: "sheet",
      title: t("spreadsheet.chooseTarget", { column: name }),
      answers: TARGETS.map((value) => ({ value, label: labelOf(value) })),
      selected: target,
    });
    if (chosen && chosen !== target) onChange(chosen);
  }

  return (
    <Tappable
      aria-label={t("spreadsheet.goesTo", { column: name, target: labelOf(target) })}
      accessibilityHint={samples}
      onPress={choose}
    >
      <Card className="gap-1 px-4 py-3">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="strong" className="max-w-full">
            {name}
          </Text>
          <Badge tone={target === "labelled" ? undefined : tone} endIcon={ChevronDown}>
            {labelOf(target)}
          </Badge>
        </View>
        <Text variant="meta" numberOfLines={2}>
          {samples}
        </Text>
      </Card>
    </Tappable>
  );
}
