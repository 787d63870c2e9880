import type { ReactNode } from "react";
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
  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={label}
      // The native button reads only the older prop, and a browser only the newer.
      accessibilityState={{ expanded }}
      aria-expanded={expanded}
      onPress={() => onPress()}
      style={({ pressed }) => (pressed ? PRESSED : AT_REST)}
    >
      {children}
    </Pressable>
  );
}
