import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { shadows } from "@/theme";

/**
 * `className` replaces the usual padding. The shadow is a style object, because NativeWind's shadow
 * classes can crash a view that re-renders.
 */
export function Card({ className = "gap-3 p-4", ...rest }: ViewProps): ReactNode {
  return (
    <View className={`rounded-card bg-surface ${className}`} style={shadows.resting} {...rest} />
  );
}
