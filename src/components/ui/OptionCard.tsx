import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "./Icon";
import { Tappable } from "./Tappable";
import { Text } from "./Text";

interface OptionCardProps {
  label: string;
  detail?: string;
  selected: boolean;
  onPress(): void;
}

/** A radio button with room to explain itself. Put the set in a view with the radiogroup role. */
export function OptionCard({ label, detail, selected, onPress }: OptionCardProps): ReactNode {
  const look = selected ? "border-accent bg-accent-tint" : "border-divider bg-surface";
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={() => onPress()}
      className={`flex-row items-center gap-3 rounded-card border-2 px-4 py-3 ${look}`}
    >
      <Icon
        icon={selected ? CircleCheck : Circle}
        color={selected ? "accent" : "quiet"}
        size={22}
      />
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {detail ? <Text variant="caption">{detail}</Text> : null}
      </View>
    </Tappable>
  );
}
