import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

interface BarProps extends ViewProps {
  /** From 0 to 1. */
  value: number;
}

/** Only a picture: say its number beside it. */
export function Bar({ value, className = "", ...rest }: BarProps): ReactNode {
  return (
    <View className={`h-2 overflow-hidden rounded-full bg-divider ${className}`} {...rest}>
      <View className="h-full rounded-full bg-accent" style={{ width: `${value * 100}%` }} />
    </View>
  );
}
