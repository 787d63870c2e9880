import type { LucideIcon } from "lucide-react-native";
import { memo, type ReactNode } from "react";
import { View } from "react-native";

import { usePalette, type ColorRole } from "@/theme";

interface IconProps {
  icon: LucideIcon;
  color?: ColorRole;
  size?: number;
}

/** A decorative icon. A class name would colour it only in a browser, hence the palette. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = "heading",
  size = 20,
}: IconProps): ReactNode {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Glyph color={palette[color]} size={size} />
    </View>
  );
});
