import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text, type TextColor } from "./Text";

interface TextButtonProps {
  label: string;
  /** A fuller name for screen readers, which begins with the label. */
  spokenLabel?: string;
  onPress(): void;
  icon?: LucideIcon;
  color?: TextColor;
}

export function TextButton(props: TextButtonProps): ReactNode {
  const { label, spokenLabel = label, onPress, icon, color = "accent" } = props;
  return (
    <Tappable
      aria-label={spokenLabel}
      onPress={() => onPress()}
      className="max-w-full flex-row items-center justify-center gap-1.5"
    >
      {icon && <Icon icon={icon} color={color} size={17} />}
      <Text variant="label" color={color} className="shrink">
        {label}
      </Text>
    </Tappable>
  );
}
