import type { ReactNode, Ref } from "react";
import { Pressable, type PressableProps, type View } from "react-native";

interface TappableProps extends PressableProps {
  ref?: Ref<View>;
}

/** The base of every control: a role, a 44 pt target and a pressed look. */
export function Tappable({ role = "button", className = "", ...rest }: TappableProps): ReactNode {
  const dimmed = rest.disabled ? "opacity-50" : "";
  return (
    <Pressable
      role={role}
      className={`min-h-11 min-w-11 active:opacity-70 ${dimmed} ${className}`}
      {...rest}
    />
  );
}
