import FileDown from "lucide-react-native/icons/file-down";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card, Icon, Text } from "../ui";

export function FileCard({ name, summary }: { name: string; summary: string }): ReactNode {
  return (
    <Card className="flex-row items-center gap-3 p-3.5">
      <View className="h-12 w-12 items-center justify-center rounded-control bg-accent-tint">
        <Icon icon={FileDown} color="accent" size={24} />
      </View>
      <View className="flex-1">
        <Text variant="strong">{summary}</Text>
        <Text variant="caption">{name}</Text>
      </View>
    </Card>
  );
}
