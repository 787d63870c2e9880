import FileDown from "lucide-react-native/icons/file-down";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

import { BackupImport } from "@/components/backup/BackupImport";
import { Header, Screen, ScrollBody } from "@/components/layout";
import { Button, EmptyState } from "@/components/ui";
import { usePickBackup } from "@/hooks/useImportBackup";
import { usePickedBackupStore } from "@/stores/pickedBackup";

export default function ImportBackup(): ReactNode {
  const { t } = useTranslation();
  const pick = usePickBackup();
  const picked = usePickedBackupStore();
  const { file, picks } = useStore(picked);
  useEffect(() => () => picked.setState({ file: null }), [picked]);

  if (file) return <BackupImport key={picks} file={file} onChooseAnother={pick} />;
  return (
    <Screen
      header={<Header closes title={t("backup.import.title")} />}
      actions={<Button label={t("backup.import.choose")} onPress={pick} />}
    >
      <ScrollBody>
        <EmptyState
          icon={FileDown}
          title={t("backup.import.startTitle")}
          message={t("backup.import.startNote")}
        />
      </ScrollBody>
    </Screen>
  );
}
