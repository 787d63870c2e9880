import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { LiveText } from "../ui";

const STEPS = ["file", "columns", "preview"] as const;

export function StepBar({ step }: { step: (typeof STEPS)[number] }): ReactNode {
  const { t } = useTranslation();
  const number = STEPS.indexOf(step) + 1;
  const name = t(`spreadsheet.steps.${step}`);
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-1.5">
        {STEPS.map((each, at) => (
          <View
            key={each}
            className={`h-1 flex-1 rounded-full ${at < number ? "bg-accent" : "bg-divider"}`}
          />
        ))}
      </View>
      <LiveText variant="meta">
        {t("spreadsheet.step", { number, total: STEPS.length, name })}
      </LiveText>
    </View>
  );
}
