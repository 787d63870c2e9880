import type { LucideIcon } from "lucide-react-native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { IconBadge } from "./IconBadge";
import { ProgressBar } from "./ProgressBar";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface MenuRowProps {
  icon: LucideIcon;
  label: string;
  detail?: string;
  onPress(): void;
  destructive?: boolean;
  disabled?: boolean;
  /** Set while the row's own work runs. */
  progress?: number | null;
}

/** One line of a menu, inside a `Card`. */
export function MenuRow(props: MenuRowProps): ReactNode {
  const { icon, label, detail, onPress, destructive, disabled, progress = null } = props;
  return (
    <View className="gap-2">
      <Tappable
        disabled={disabled || progress !== null}
        onPress={() => onPress()}
        className="flex-row items-center gap-3"
      >
        <IconBadge icon={icon} tone={destructive ? "danger" : "accent"} />
        <View className="flex-1">
          <Text variant="strong" color={destructive ? "danger" : "heading"}>
            {label}
          </Text>
          {detail ? <Text variant="meta">{detail}</Text> : null}
        </View>
        <Icon icon={ChevronRight} color="quiet" size={18} />
      </Tappable>
      {progress !== null && <ProgressBar label={label} value={progress} />}
    </View>
  );
}
