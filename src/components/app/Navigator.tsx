import { Stack } from "expo-router";
import { useState, type ReactElement, type ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";
import { useWithdrawQuestion } from "@/stores/questions";
import { usePalette } from "@/theme";

import { NoticeScreen } from "./NoticeScreen";
import { ScreenScope } from "./ScreenScope";

const scoped = ({ children }: { children: ReactNode }): ReactElement => (
  <ScreenScope>{children}</ScreenScope>
);

/** The stack of screens, behind the first-launch notice. */
export function Navigator(): ReactNode {
  const notebook = useNotebook();
  const write = useWrite();
  const withdrawQuestion = useWithdrawQuestion();
  const { background } = usePalette();
  const reducedMotion = useReducedMotion();
  // Held here too, so that a full store can't keep anyone on the notice.
  const [accepted, setAccepted] = useState(notebook.getState().settings.noticeAccepted);

  function accept(): void {
    write(() => notebook.updateSettings({ noticeAccepted: true }));
    setAccepted(true);
  }

  if (!accepted) return <NoticeScreen onAccept={accept} />;
  return (
    <Stack
      screenLayout={scoped}
      // A link or a browser's back button can take away the screen that a question is about.
      screenListeners={{ focus: withdrawQuestion }}
      screenOptions={{
        headerShown: false,
        animation: reducedMotion ? "none" : "default",
        contentStyle: { backgroundColor: background },
      }}
    />
  );
}
