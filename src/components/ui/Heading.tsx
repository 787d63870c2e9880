import type { ReactNode } from "react";

import { Text, type TextProps } from "./Text";

/** Names a part of a screen. The screen's own title is the level above. */
export function Heading(props: TextProps): ReactNode {
  return <Text variant="strong" role="heading" aria-level={2} {...props} />;
}
