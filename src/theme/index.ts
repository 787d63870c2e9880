import { useColorScheme } from "react-native";

import { palettes } from "./tokens";

export { shadows } from "./tokens";

export type ColorRole = keyof typeof palettes.light;

/** The colours that carry a meaning. Each has a `-tint` to sit on. */
export type Tone = "accent" | "caution" | "success" | "danger";

export const TINT_CLASS: Record<Tone, string> = {
  accent: "bg-accent-tint",
  caution: "bg-caution-tint",
  success: "bg-success-tint",
  danger: "bg-danger-tint",
};

/** For the props that a class name can't reach, such as an icon's stroke. */
export function usePalette(): Record<ColorRole, string> {
  return useColorScheme() === "dark" ? palettes.dark : palettes.light;
}
