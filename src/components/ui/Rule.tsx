import type { ReactNode } from "react";
import { View } from "react-native";

export function Rule(): ReactNode {
  return <View className="h-px bg-divider" />;
}
