import Download from "lucide-react-native/icons/download";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useImportBackup } from "@/hooks/useImportBackup";
import { useOpen } from "@/hooks/useOpen";

import { NewCaseButton } from "../case/NewCaseButton";
import { Button, EmptyState, TextButton } from "../ui";

export function NoCasesYet(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const importBackup = useImportBackup();
  return (
    <EmptyState icon={NotebookPen} title={t("home.empty.title")} message={t("home.empty.message")}>
      <NewCaseButton />
      <Button
        variant="secondary"
        icon={Download}
        label={t("settings.importBackup")}
        onPress={importBackup}
      />
      <TextButton label={t("settings.importCsv")} onPress={() => open("/import-csv")} />
    </EmptyState>
  );
}
