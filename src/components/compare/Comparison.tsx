import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View, type LayoutChangeEvent } from "react-native";

import type { Case } from "@/core/case/case";
import { compareCases } from "@/core/compare/compare";
import { caseHref, useOpen } from "@/hooks/useOpen";
import { useTopFirst } from "@/hooks/useTopFirst";
import { summarise } from "@/i18n/caseText";
import { useNotebookState } from "@/stores/notebook";
import { shadows } from "@/theme";

import { SpeciesPicture } from "../case/SpeciesPicture";
import { Tappable, Text } from "../ui";
import { ComparedField } from "./ComparedField";
import { SIDES, type Side } from "./Sides";

/** Narrower than this, a column would break ordinary clinical words in two. */
const FEWEST_LINE_HEIGHTS = 13;

export function Comparison(cases: Record<Side, Case>): ReactNode {
  const { left, right } = cases;
  const { t } = useTranslation();
  const open = useOpen();
  const groups = useNotebookState((state) => state.synonymGroups);
  const rows = useMemo(() => compareCases(left, right, groups), [left, right, groups]);
  const drawn = useTopFirst(rows, 3);
  const [stacked, setStacked] = useState(false);

  // A line's height grows with the user's text size, so a blank one measures the width in letters.
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void =>
    setStacked(layout.width < FEWEST_LINE_HEIGHTS * layout.height);

  return (
    <>
      <View className={stacked ? "gap-2.5" : "flex-row gap-2.5"}>
        {SIDES.map((side) => (
          <Tappable
            key={side}
            onPress={() => open(caseHref(cases[side].id))}
            className={`gap-1 rounded-card bg-surface p-3.5 ${stacked ? "" : "flex-1"}`}
            style={shadows.resting}
          >
            <SpeciesPicture species={cases[side].species} size="small" />
            <Text variant="strong">{cases[side].title}</Text>
            <Text variant="meta" numberOfLines={3}>
              {summarise(t, cases[side], ["species", "breed", "age", "sex", "weightKg"])}
            </Text>
          </Tappable>
        ))}
      </View>
      <Text aria-hidden variant="meta" onLayout={measure} className="absolute inset-x-5 bottom-0">
        {" "}
      </Text>
      <Text variant="meta" className="text-center">
        {t(rows.length > 0 ? "compare.legend" : "compare.nothing")}
      </Text>
      {drawn.map((row) => (
        <ComparedField
          key={row.field}
          row={row}
          stackedTitles={stacked ? { left: left.title, right: right.title } : undefined}
        />
      ))}
    </>
  );
}
