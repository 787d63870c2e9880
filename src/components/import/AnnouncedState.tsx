import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { EmptyState } from "../ui";

/** An ending that replaces the screen's body without a toast, so screen readers are told of it. */
export function AnnouncedState(props: ComponentProps<typeof EmptyState>): ReactNode {
  useAnnouncement(`${props.title}. ${props.message ?? ""}`);
  return (
    <View role="alert" className="grow">
      <EmptyState {...props} />
    </View>
  );
}
