import Pencil from "lucide-react-native/icons/pencil";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "./Card";
import { GestureRow } from "./GestureRow";
import { Icon } from "./Icon";
import { Text } from "./Text";

interface EditableRowProps {
  title: string;
  detail: string;
  spokenLabel: string;
  onPress(): void;
}

/** A list row that opens a dialog to change it. */
export function EditableRow({ title, detail, spokenLabel, onPress }: EditableRowProps): ReactNode {
  return (
    <GestureRow label={`${spokenLabel}, ${detail}`} onPress={onPress}>
      <Card className="flex-row items-center gap-3 px-4 py-3">
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          <Text variant="caption">{detail}</Text>
        </View>
        <Icon icon={Pencil} color="accent" size={18} />
      </Card>
    </GestureRow>
  );
}
