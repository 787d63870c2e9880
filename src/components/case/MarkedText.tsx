import type { ReactNode } from "react";
import { Text as NativeText } from "react-native";

import type { TextRun } from "@/core/search/types";

import { Text } from "../ui";

// Weight and underline carry the meaning as well as colour.
const MARKS = {
  match: "rounded bg-highlight px-0.5 pt-[3px] font-strong text-heading",
  denied: "font-strong text-quiet underline",
} as const;

/** The user's text, with the words that matched picked out. */
export function MarkedText({ runs }: { runs: readonly TextRun[] }): ReactNode {
  return (
    <Text>
      {runs.map(({ text, mark }, index) =>
        mark ? (
          <NativeText key={index} className={MARKS[mark]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
