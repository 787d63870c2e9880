import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";

import { usePalette } from "@/theme";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

const VARIANTS = {
  primary: { classes: "bg-action grow-[3]", color: "action-label" },
  secondary: { classes: "bg-divider grow-[2]", color: "heading" },
  danger: { classes: "bg-danger grow-[3]", color: "action-label" },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  disabled?: boolean;
  busy?: boolean;
}

/** Side by side, buttons share the row, and the main one takes more of it. */
export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = "primary", icon, disabled, busy } = props;
  const { classes, color } = VARIANTS[variant];
  const palette = usePalette();
  return (
    <Tappable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-control px-4 py-3 ${classes}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} />
      )}
      <Text variant="strong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
