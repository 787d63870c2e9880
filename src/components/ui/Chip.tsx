import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import type { ViewProps } from "react-native";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface ChipProps extends Pick<ViewProps, "onLayout"> {
  label: string;
  spokenLabel?: string;
  onPress(): void;
  role?: "button" | "radio" | "checkbox";
  selected?: boolean;
  endIcon?: LucideIcon;
}

export function Chip(props: ChipProps): ReactNode {
  const { label, spokenLabel = label, onPress, role = "button", selected = false, endIcon } = props;
  const color = selected ? "action-label" : "body";
  const look = selected ? "border-action bg-action" : "border-divider bg-surface";
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel}
      aria-checked={role === "button" ? undefined : selected}
      onPress={() => onPress()}
      onLayout={props.onLayout}
      className={`max-w-full flex-row items-center justify-center gap-1.5 rounded-card border px-4 ${look}`}
    >
      <Text variant="label" color={color} numberOfLines={2} className="max-w-[16rem] shrink">
        {label}
      </Text>
      {endIcon && <Icon icon={endIcon} color={color} size={16} />}
    </Tappable>
  );
}
