import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { PickedFile } from "@/core/platform/fileGateway";
import { describeRefusal } from "@/i18n/backupProblem";

import { AnnouncedState } from "../import/AnnouncedState";
import { Header, Screen, ScrollBody } from "../layout";
import { BusyState, Button, Text } from "../ui";
import { BackupPreview } from "./BackupPreview";
import { useBackupPlan } from "./useBackupPlan";

interface BackupImportProps {
  file: PickedFile;
  onChooseAnother(): void;
}

/** Reads one picked file, and shows its preview or why it is refused. */
export function BackupImport({ file, onChooseAnother }: BackupImportProps): ReactNode {
  const { t } = useTranslation();
  const reading = useBackupPlan(file);
  if ("plan" in reading) return <BackupPreview name={file.name} plan={reading.plan} />;

  const header = <Header closes title={t("backup.import.title")} />;
  if ("progress" in reading) {
    return (
      <Screen header={header}>
        <BusyState label={t("backup.import.reading")} progress={reading.progress} />
      </Screen>
    );
  }

  const { title, cause } = describeRefusal(t, reading.refusal);
  return (
    <Screen
      header={header}
      actions={<Button label={t("backup.import.chooseAnother")} onPress={onChooseAnother} />}
    >
      <ScrollBody>
        <AnnouncedState icon={FileX} tone="danger" title={title} message={cause}>
          <Text variant="label" className="text-center">
            {t("backup.import.unchanged")}
          </Text>
        </AnnouncedState>
      </ScrollBody>
    </Screen>
  );
}
