import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TINT_CLASS, type Tone } from "@/theme";

import { Icon } from "./Icon";

interface IconBadgeProps {
  icon: LucideIcon;
  tone?: Tone;
  small?: boolean;
}

export function IconBadge({ icon, tone = "accent", small }: IconBadgeProps): ReactNode {
  const shape = small ? "h-7 w-7 rounded-[9px]" : "h-9 w-9 rounded-[12px]";
  return (
    <View className={`items-center justify-center ${shape} ${TINT_CLASS[tone]}`}>
      <Icon icon={icon} color={tone} size={small ? 16 : 19} />
    </View>
  );
}
