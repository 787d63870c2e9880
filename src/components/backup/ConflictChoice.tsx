import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { countsOf, type ImportPlan } from "@/core/import/plan";
import type { ConflictRule } from "@/core/import/types";

import { Heading, OptionCard } from "../ui";

interface ConflictChoiceProps {
  plan: ImportPlan;
  rule: ConflictRule;
  onChange(rule: ConflictRule): void;
}

export function ConflictChoice({ plan, rule, onChange }: ConflictChoiceProps): ReactNode {
  const { t } = useTranslation();
  const { keptLocal, replaced, identical } = countsOf(plan, "keepNewer");
  const count = keptLocal + replaced + identical;
  if (count === 0) return null;

  const heading = t("backup.conflicts.heading", { count });
  const underKeepNewer = [
    keptLocal > 0 && t("backup.conflicts.stay", { count: keptLocal }),
    replaced > 0 && t("backup.conflicts.replaced", { count: replaced }),
    identical > 0 && t("backup.conflicts.identical", { count: identical }),
  ];
  return (
    <>
      <Heading className="mt-2">{heading}</Heading>
      <View role="radiogroup" aria-label={heading} className="gap-2.5">
        <OptionCard
          label={t("backup.conflicts.keepNewer")}
          detail={underKeepNewer.filter(Boolean).join(", ")}
          selected={rule === "keepNewer"}
          onPress={() => onChange("keepNewer")}
        />
        <OptionCard
          label={t("backup.conflicts.keepBoth")}
          detail={t("backup.conflicts.keepBothNote", { count })}
          selected={rule === "keepBoth"}
          onPress={() => onChange("keepBoth")}
        />
      </View>
    </>
  );
}
