import type { ReactNode } from "react";
import { ScrollView } from "react-native";

export function ScrollBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-5 pb-6 pt-4"
    >
      {children}
    </ScrollView>
  );
}
