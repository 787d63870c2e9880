import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAsk } from "@/stores/questions";

interface ExitChoices {
  /** Says whether the draft was stored. If not, the editor stays open. */
  keepDraft(): boolean;
  discard(): void;
}

/**
 * Asks before unsaved changes are left, by the close button, Android's back or the iOS swipe.
 * Returns a way to leave without the question.
 */
export function useGuardedExit(changed: boolean, choices: ExitChoices): (go: () => void) => void {
  const { t } = useTranslation();
  const ask = useAsk();
  const navigation = useNavigation();
  const [exit, setExit] = useState<{ go(): void }>();

  usePreventRemove(changed && !exit, async ({ data }) => {
    const answer = await ask({
      title: t("editor.leave.question"),
      message: t("editor.leave.note"),
      answers: [
        { value: "keep", label: t("editor.leave.keepDraft") },
        { value: "discard", label: t("editor.leave.discard"), destructive: true },
      ],
      dismissLabel: t("editor.leave.stay"),
    });
    if (!answer || (answer === "keep" && !choices.keepDraft())) return;
    if (answer === "discard") choices.discard();
    setExit({ go: () => navigation.dispatch(data.action) });
  });

  // The guard comes down in a render, so leaving waits for that render.
  useEffect(() => exit?.go(), [exit]);

  return (go) => setExit({ go });
}
