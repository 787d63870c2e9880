import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader speak a message. A browser goes by the text's role instead. */
export function useAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS !== "ios") return AccessibilityInfo.announceForAccessibility(message);
    // Unless it is queued, VoiceOver's own speech after a tap cuts it off.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
