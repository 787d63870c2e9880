import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TINT_CLASS, type Tone } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface BadgeProps {
  children: ReactNode;
  tone?: Tone;
  icon?: LucideIcon;
  endIcon?: LucideIcon;
}

/** A small label. It is not a control: wrap it in a `Tappable` to make it one. */
export function Badge({ children, tone, icon, endIcon }: BadgeProps): ReactNode {
  const ground = tone ? TINT_CLASS[tone] : "bg-divider";
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-control px-2.5 py-[3px] ${ground}`}
    >
      {icon && <Icon icon={icon} color={tone} size={14} />}
      <Text variant="badge" color={tone} className="shrink">
        {children}
      </Text>
      {endIcon && <Icon icon={endIcon} color={tone} size={14} />}
    </View>
  );
}
