import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, Platform } from "react-native";

import { Text, type TextProps } from "./Text";

interface LiveTextProps extends TextProps {
  children: string;
  role?: "status" | "alert";
}

/** Text that a screen reader speaks when it appears or changes. A phone needs telling. */
export function LiveText({ role = "status", ...rest }: LiveTextProps): ReactNode {
  const message = rest.children;
  useEffect(() => {
    // Unless it is queued, VoiceOver's own speech after a tap cuts it off.
    if (Platform.OS === "ios") {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <Text role={role} {...rest} />;
}
