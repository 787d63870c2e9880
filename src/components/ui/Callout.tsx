import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TINT_CLASS, type Tone } from "@/theme";

import { Icon } from "./Icon";
import { Text } from "./Text";

interface CalloutProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** Text buttons. */
  children?: ReactNode;
}

/** A quiet, tinted note within a screen. */
export function Callout({
  icon,
  tone = "accent",
  title,
  message,
  children,
}: CalloutProps): ReactNode {
  return (
    <View className={`flex-row gap-3 rounded-card px-4 py-3 ${TINT_CLASS[tone]}`}>
      <View className="pt-0.5">
        <Icon icon={icon} color={tone} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        {message ? <Text variant="caption">{message}</Text> : null}
        {children ? <View className="-mb-2 flex-row flex-wrap gap-x-6">{children}</View> : null}
      </View>
    </View>
  );
}
