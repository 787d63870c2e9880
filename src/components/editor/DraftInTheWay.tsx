import PencilLine from "lucide-react-native/icons/pencil-line";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Draft } from "@/core/notebook/types";
import { useWrite } from "@/hooks/useWrite";
import { describeDraft } from "@/i18n/draftText";
import { useNotebook } from "@/stores/notebook";

import { Header, Screen, ScrollBody } from "../layout";
import { Button, Card, EmptyState, Text } from "../ui";

interface DraftInTheWayProps {
  draft: Draft;
  onResume(): void;
  onDiscarded(): void;
}

/** Stands before the editor, however it was reached, so that no edit replaces a draft unasked. */
export function DraftInTheWay({ draft, onResume, onDiscarded }: DraftInTheWayProps): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const write = useWrite();

  function discard(): void {
    if (write(() => notebook.clearDraft())) onDiscarded();
  }

  return (
    <Screen header={<Header closes title={t("editor.draft.title")} />}>
      <ScrollBody>
        <EmptyState
          icon={PencilLine}
          tone="caution"
          title={t("editor.draft.replaceQuestion")}
          message={t("editor.draft.replaceNote")}
        >
          <Card className="mb-2 p-4">
            <Text className="text-center">{describeDraft(t, draft)}</Text>
          </Card>
          <Button label={t("editor.draft.resume")} onPress={onResume} />
          <Button variant="secondary" label={t("editor.draft.replace")} onPress={discard} />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
