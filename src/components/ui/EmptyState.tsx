import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { TINT_CLASS, usePalette, type Tone } from "@/theme";

import { Heading } from "./Heading";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Fills a screen that has nothing to list, or tells how a flow ended. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { icon, tone = "accent", title, message, children } = props;
  const palette = usePalette();
  return (
    <View className="grow justify-center gap-1 py-8">
      <View className="mb-3 self-center p-2">
        <View
          className="absolute inset-0 rounded-full border-2 border-dashed opacity-40"
          style={{ borderColor: palette[tone] }}
        />
        <View className={`h-28 w-28 items-center justify-center rounded-full ${TINT_CLASS[tone]}`}>
          <Icon icon={icon} color={tone} size={48} />
        </View>
      </View>
      <Heading variant="figure" className="text-center">
        {title}
      </Heading>
      {message ? (
        <Text color="quiet" className="px-3 text-center">
          {message}
        </Text>
      ) : null}
      {children ? <View className="mt-5 gap-2.5">{children}</View> : null}
    </View>
  );
}
