import Upload from "lucide-react-native/icons/upload";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useExportBackup } from "@/hooks/useExportBackup";

import { MenuRow } from "../ui";

export function ExportBackupRow(): ReactNode {
  const { t } = useTranslation();
  const { progress, exportBackup } = useExportBackup();
  return (
    <MenuRow
      icon={Upload}
      label={t("backup.export.title")}
      detail={t("backup.export.detail")}
      progress={progress}
      onPress={exportBackup}
    />
  );
}
