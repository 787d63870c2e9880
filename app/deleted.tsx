import ArchiveRestore from "lucide-react-native/icons/archive-restore";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CaseRow } from "@/components/case/CaseRow";
import { EmptyHistoryButton } from "@/components/history/EmptyHistoryButton";
import { versionHref } from "@/components/history/versionHref";
import { Header, ListBody, Screen, WhenLoaded } from "@/components/layout";
import { EmptyState, Text } from "@/components/ui";
import { HISTORY_LIMITS } from "@/core/notebook/history";
import { useOpen } from "@/hooks/useOpen";
import { describeDaysLeft } from "@/i18n/versionText";
import { useNotebookState } from "@/stores/notebook";

export default function RecentlyDeleted(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const deleted = useNotebookState((state) => state.deleted);
  const hasHistory = useNotebookState((state) => state.hasHistory);
  const note = <Text variant="caption">{t("history.deleted.note", HISTORY_LIMITS)}</Text>;

  return (
    <Screen
      header={<Header title={t("history.deleted.title")} />}
      actions={hasHistory && <EmptyHistoryButton />}
    >
      <WhenLoaded>
        <ListBody
          items={deleted}
          keyOf={(version) => version.record.id}
          header={deleted.length > 0 && note}
          renderRow={(version) => (
            <CaseRow
              record={version.record}
              note={describeDaysLeft(t, version)}
              onPress={() => open(versionHref(version))}
            />
          )}
          empty={
            <EmptyState
              icon={ArchiveRestore}
              title={t("history.deleted.none")}
              message={t("history.deleted.noneNote", HISTORY_LIMITS)}
            />
          }
        />
      </WhenLoaded>
    </Screen>
  );
}
