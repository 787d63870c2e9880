import type { Href } from "expo-router";
import type { LucideIcon } from "lucide-react-native";
import ChartColumn from "lucide-react-native/icons/chart-column";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { scheduledCases } from "@/core/study/round";
import { useNow } from "@/hooks/useNow";
import { useOpen } from "@/hooks/useOpen";
import { useNotebookState } from "@/stores/notebook";
import { shadows } from "@/theme";

import { IconBadge, Tappable, Text } from "../ui";

interface TileProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  href: Href;
}

function Tile({ icon, label, detail, href }: TileProps): ReactNode {
  const open = useOpen();
  return (
    <Tappable
      onPress={() => open(href)}
      className="flex-row items-center gap-2.5 rounded-card bg-surface px-3 py-1"
      style={[shadows.resting, { flexGrow: 1, minWidth: "48%", minHeight: 58 }]}
    >
      <IconBadge icon={icon} />
      <View>
        <Text variant="strong">{label}</Text>
        {detail ? (
          <Text variant="badge" color="accent" className="-mt-1">
            {detail}
          </Text>
        ) : null}
      </View>
    </Tappable>
  );
}

export function LearningTiles(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const cases = useNotebookState((state) => state.cases);
  const study = useNotebookState((state) => state.study);
  const due = useMemo(() => scheduledCases(cases, study, now).due.length, [cases, study, now]);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tile
        icon={GraduationCap}
        label={t("study.title")}
        detail={due > 0 ? t("study.dueCount", { count: due }) : undefined}
        href="/study"
      />
      <Tile icon={ChartColumn} label={t("caseload.title")} href="/caseload" />
    </View>
  );
}
