import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { shadows, type Tone } from "@/theme";

import { IconBadge } from "./IconBadge";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface CountCardProps {
  /** Undefined while it is still being counted. */
  count: number | undefined;
  label: string;
  icon: LucideIcon;
  tone: Tone;
  onPress?(): void;
}

/** Three of these fill a `flex-row flex-wrap gap-2`, and wrap when text is large. */
export function CountCard({ count, label, icon, tone, onPress }: CountCardProps): ReactNode {
  const { t } = useTranslation();
  const figure = count === undefined ? "–" : t("common.number", { value: count });
  const Frame = onPress ? Tappable : View;
  return (
    <Frame
      accessible
      role={onPress ? "button" : "group"}
      aria-label={`${figure} ${label}`}
      onPress={onPress}
      className="min-w-[31%] grow rounded-card bg-surface p-3"
      style={shadows.resting}
    >
      <View className="min-h-9 flex-row items-center justify-between gap-1">
        <Text variant={figure.length > 3 ? "title" : "figure"}>{figure}</Text>
        <IconBadge icon={icon} tone={tone} small />
      </View>
      <Text variant="caption">{label}</Text>
    </Frame>
  );
}
