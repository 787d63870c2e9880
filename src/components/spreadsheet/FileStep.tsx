import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { AnnouncedState } from "../import/AnnouncedState";
import { Header, Screen, ScrollBody } from "../layout";
import { Button, EmptyState } from "../ui";
import { StepBar } from "./StepBar";

interface FileStepProps {
  refusal?: { title: string; cause: string };
  onChoose(): void;
}

export function FileStep({ refusal, onChoose }: FileStepProps): ReactNode {
  const { t } = useTranslation();
  const label = t(refusal ? "spreadsheet.chooseAnother" : "spreadsheet.choose");
  return (
    <Screen
      header={<Header closes title={t("spreadsheet.title")} />}
      actions={<Button label={label} onPress={onChoose} />}
    >
      <ScrollBody>
        <StepBar step="file" />
        {refusal ? (
          <AnnouncedState
            icon={FileX}
            tone="danger"
            title={refusal.title}
            message={refusal.cause}
          />
        ) : (
          <EmptyState
            icon={FileSpreadsheet}
            title={t("spreadsheet.start")}
            message={t("spreadsheet.startHint")}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
