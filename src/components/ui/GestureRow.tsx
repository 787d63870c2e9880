import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { Pressable } from "react-native-gesture-handler";

const AT_REST = { minHeight: 44, minWidth: 44 };
const PRESSED = { ...AT_REST, opacity: 0.7 };

interface GestureRowProps {
  /** In place of the row's own text, for screen readers. */
  label?: string;
  expanded?: boolean;
  onPress(): void;
  children: ReactNode;
}

/** A full-width control in a scrolling list. Its touch is a native gesture, which a scroll cancels. */
export function GestureRow({ label, expanded, onPress, children }: GestureRowProps): ReactNode {
  const { t } = useTranslation();
  const speaksState = Platform.OS === "ios" && expanded !== undefined;
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      // Android, a browser and iOS each read this state from a different prop.
      accessibilityState={{ expanded }}
      aria-expanded={expanded}
      accessibilityValue={
        speaksState ? { text: t(expanded ? "common.expanded" : "common.collapsed") } : undefined
      }
      onPress={() => onPress()}
      style={({ pressed }) => (pressed ? PRESSED : AT_REST)}
    >
      {children}
    </Pressable>
  );
}
