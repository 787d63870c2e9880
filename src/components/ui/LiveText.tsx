import type { ReactNode } from "react";

import { useAnnouncement } from "@/hooks/useAnnouncement";

import { Text, type TextProps } from "./Text";

interface LiveTextProps extends TextProps {
  children: string;
  role?: "status" | "alert";
}

/** Text that a screen reader speaks when it appears or changes. */
export function LiveText({ role = "status", ...rest }: LiveTextProps): ReactNode {
  useAnnouncement(rest.children);
  return <Text role={role} {...rest} />;
}
