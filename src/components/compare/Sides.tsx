import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "../ui";

export const SIDES = ["left", "right"] as const;
export type Side = (typeof SIDES)[number];

export interface SidesLayout {
  /** Set when two columns would be too narrow. The sides are then stacked under these titles. */
  stackedTitles?: Record<Side, string>;
}

export function Sides({
  stackedTitles,
  children,
}: SidesLayout & { children(side: Side): ReactNode }): ReactNode {
  if (stackedTitles) {
    return SIDES.map((side) => (
      <View key={side} className="gap-1 border-l-2 border-divider pl-2.5">
        <Text variant="meta" numberOfLines={1}>
          {stackedTitles[side]}
        </Text>
        {children(side)}
      </View>
    ));
  }
  return (
    <View className="flex-row gap-2.5">
      <View className="flex-1">{children("left")}</View>
      <View className="w-px bg-divider" />
      <View className="flex-1">{children("right")}</View>
    </View>
  );
}
