import { useRouter } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { ImportResult } from "@/core/import/apply";
import type { ConflictRule } from "@/core/import/types";
import { useGoBack } from "@/hooks/useGoBack";

import { Header, Screen, ScrollBody } from "../layout";
import { BusyState, Button, Callout } from "../ui";
import { Imported, Undone } from "./ImportOutcome";
import { ImportPreview, type ImportPreviewProps } from "./ImportPreview";
import { useImportRun } from "./useImportRun";

interface ImportFlowProps<Problem> extends ImportPreviewProps<Problem> {
  title: string;
  rule: ConflictRule;
  /** Turns the preview's Cancel into Back, for a flow with earlier steps. */
  onBack?(): void;
}

function changedSomething({ counts, newSynonymGroups }: ImportResult): boolean {
  return counts.added + counts.replaced + counts.keptBoth + newSynonymGroups > 0;
}

/** The whole screen from an import's preview, through its progress, to its result and Undo. */
export function ImportFlow<Problem>(props: ImportFlowProps<Problem>): ReactNode {
  const { title, rule, onBack, above, ...preview } = props;
  const { plan } = preview;
  const { t } = useTranslation();
  const router = useRouter();
  const goBack = useGoBack();
  const { step, progress, start, undo } = useImportRun();
  const stepsBack = Boolean(onBack) && step.name === "preview";
  usePreventRemove(stepsBack, () => onBack?.());

  const screen = (body: ReactNode, actions?: ReactNode): ReactNode => (
    <Screen
      header={<Header closes={!stepsBack} title={title} />}
      actions={actions}
      step={step.name}
    >
      {body}
    </Screen>
  );
  const done = <Button label={t("common.done")} onPress={() => router.dismissTo("/")} />;

  switch (step.name) {
    case "preview": {
      const failure = (
        <Callout
          icon={TriangleAlert}
          tone="danger"
          title={t("backup.result.failed")}
          message={t("backup.result.failedNote")}
        />
      );
      return screen(
        <ImportPreview {...preview} above={step.failed ? failure : above} />,
        <>
          <Button
            variant="secondary"
            label={t(onBack ? "common.back" : "common.cancel")}
            onPress={onBack ?? goBack}
          />
          <Button
            label={t("backup.preview.confirm")}
            disabled={plan.incoming.candidates.length + plan.newSynonymGroups === 0}
            onPress={() => start(plan, rule)}
          />
        </>,
      );
    }
    case "imported":
      return screen(
        <ScrollBody>
          <Imported result={step.result} />
        </ScrollBody>,
        <>
          {changedSomething(step.result) && (
            <Button
              variant="secondary"
              label={t("backup.result.undo")}
              onPress={() => undo(step.result)}
            />
          )}
          {done}
        </>,
      );
    case "undone":
      return screen(
        <ScrollBody>
          <Undone leftAlone={step.leftAlone} />
        </ScrollBody>,
        done,
      );
    default:
      return screen(<BusyState label={t(`backup.progress.${step.name}`)} progress={progress} />);
  }
}
