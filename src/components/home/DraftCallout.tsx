import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useOpen } from "@/hooks/useOpen";
import { useWrite } from "@/hooks/useWrite";
import { describeDraft } from "@/i18n/draftText";
import { useNotebook, useNotebookState } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";

import { Callout, TextButton } from "../ui";

export function DraftCallout(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const ask = useAsk();
  const write = useWrite();
  const notebook = useNotebook();
  const draft = useNotebookState((state) => state.draft);
  if (!draft) return null;

  async function discard(): Promise<void> {
    const answer = await ask({
      title: t("editor.draft.discardQuestion"),
      message: t("editor.draft.discardWarning"),
      answers: [{ value: "discard", label: t("editor.leave.discard"), destructive: true }],
    });
    if (answer) write(() => notebook.clearDraft());
  }

  return (
    <Callout icon={PencilLine} title={t("editor.draft.title")} message={describeDraft(t, draft)}>
      <TextButton
        label={t("editor.draft.resume")}
        onPress={() => open({ pathname: "/editor", params: { resume: "draft" } })}
      />
      <TextButton color="quiet" label={t("editor.draft.discard")} onPress={discard} />
    </Callout>
  );
}
