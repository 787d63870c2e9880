import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { shadows } from "@/theme";

/** The shadow is a style object: NativeWind's shadow classes can crash a view that re-renders. */
export function Card({ className = "gap-3 p-4", ...rest }: ViewProps): ReactNode {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={shadows.resting} {...rest} />
  );
}
