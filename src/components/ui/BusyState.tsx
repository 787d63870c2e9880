import type { ReactNode } from "react";
import { ActivityIndicator, View } from "react-native";

import { usePalette } from "@/theme";

import { LiveText } from "./LiveText";
import { ProgressBar } from "./ProgressBar";

export function BusyState({ label, progress }: { label: string; progress?: number }): ReactNode {
  const palette = usePalette();
  return (
    <View className="grow justify-center gap-4 px-6 py-12">
      {progress === undefined ? (
        <ActivityIndicator aria-hidden size="large" color={palette.accent} />
      ) : (
        <ProgressBar label={label} value={progress} />
      )}
      <LiveText color="quiet" className="text-center">
        {label}
      </LiveText>
    </View>
  );
}
