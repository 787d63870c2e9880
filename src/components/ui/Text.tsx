import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";

// Tajawal sits high on its line, so each size has a little padding above it.
const VARIANTS = {
  meta: { classes: "font-firm text-meta pt-[3px]", color: "quiet" },
  badge: { classes: "font-strong text-meta pt-[3px]", color: "body" },
  caption: { classes: "font-firm text-label pt-[3px]", color: "quiet" },
  label: { classes: "font-strong text-label pt-[3px]", color: "body" },
  body: { classes: "font-plain text-base pt-[3px]", color: "body" },
  strong: { classes: "font-strong text-base pt-1", color: "heading" },
  title: { classes: "font-strong text-title pt-1", color: "heading" },
  wordmark: { classes: "font-strong text-[19px] leading-[26px] pt-1", color: "heading" },
  figure: { classes: "font-strong text-figure pt-1", color: "heading" },
} as const;

const COLORS = {
  heading: "text-heading",
  body: "text-body",
  quiet: "text-quiet",
  accent: "text-accent",
  caution: "text-caution",
  success: "text-success",
  danger: "text-danger",
  "action-label": "text-action-label",
} as const;

export type TextColor = keyof typeof COLORS;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
}

export function Text({ variant = "body", color, className = "", ...rest }: TextProps): ReactNode {
  const look = VARIANTS[variant];
  return (
    <NativeText
      className={`min-w-0 ${look.classes} ${COLORS[color ?? look.color]} ${className}`}
      {...rest}
    />
  );
}
