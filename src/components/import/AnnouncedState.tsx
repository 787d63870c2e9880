import { useEffect, type ComponentProps, type ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";

import { EmptyState } from "../ui";

/** An ending that replaces the screen's body without a toast, so screen readers are told of it. */
export function AnnouncedState(props: ComponentProps<typeof EmptyState>): ReactNode {
  const spoken = `${props.title}. ${props.message ?? ""}`;
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);
  return (
    <View role="alert" className="grow">
      <EmptyState {...props} />
    </View>
  );
}
