import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import BookA from "lucide-react-native/icons/book-a";
import Download from "lucide-react-native/icons/download";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import Info from "lucide-react-native/icons/info";
import Smartphone from "lucide-react-native/icons/smartphone";
import Table from "lucide-react-native/icons/table";
import Tags from "lucide-react-native/icons/tags";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DeleteAllRow } from "@/components/backup/DeleteAllRow";
import { ExportBackupRow } from "@/components/backup/ExportBackupRow";
import { Header, Screen, ScrollBody } from "@/components/layout";
import { Callout, Card, Heading, MenuRow } from "@/components/ui";
import { useImportBackup } from "@/hooks/useImportBackup";
import { useOpen } from "@/hooks/useOpen";

export default function Settings(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const importBackup = useImportBackup();
  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <ScrollBody>
        <Callout
          icon={Smartphone}
          title={t("settings.onlyCopy.title")}
          message={t("settings.onlyCopy.message")}
        />

        <Heading>{t("settings.groups.backup")}</Heading>
        <Card>
          <ExportBackupRow />
          <MenuRow
            icon={Download}
            label={t("settings.importBackup")}
            detail={t("settings.importBackupDetail")}
            onPress={importBackup}
          />
          <MenuRow
            icon={ArchiveRestore}
            label={t("settings.deleted")}
            detail={t("settings.deletedDetail")}
            onPress={() => open("/deleted")}
          />
        </Card>

        <Heading>{t("settings.groups.spreadsheets")}</Heading>
        <Card>
          <MenuRow
            icon={FileSpreadsheet}
            label={t("settings.importCsv")}
            detail={t("settings.importCsvDetail")}
            onPress={() => open("/import-csv")}
          />
          <MenuRow
            icon={Table}
            label={t("settings.caseLog")}
            detail={t("settings.caseLogDetail")}
            onPress={() => open("/case-log")}
          />
        </Card>

        <Heading>{t("settings.groups.notebook")}</Heading>
        <Card>
          <MenuRow
            icon={BookA}
            label={t("synonyms.title")}
            detail={t("settings.synonymsDetail")}
            onPress={() => open("/synonyms")}
          />
          <MenuRow
            icon={Tags}
            label={t("library.rename.title")}
            detail={t("settings.renameDetail")}
            onPress={() => open("/rename")}
          />
          <MenuRow
            icon={Info}
            label={t("settings.notice")}
            detail={t("settings.noticeDetail")}
            onPress={() => open("/notice")}
          />
        </Card>

        <Card>
          <DeleteAllRow />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
