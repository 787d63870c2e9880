import BookA from "lucide-react-native/icons/book-a";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { BackupPlan } from "@/core/backup/planBackup";
import type { ConflictRule } from "@/core/import/types";
import { describeEntryProblem } from "@/i18n/backupProblem";

import { ImportFlow } from "../import/ImportFlow";
import { Callout } from "../ui";
import { ConflictChoice } from "./ConflictChoice";

export function BackupPreview({ name, plan }: { name: string; plan: BackupPlan }): ReactNode {
  const { t } = useTranslation();
  const [rule, setRule] = useState<ConflictRule>("keepNewer");
  const { newSynonymGroups, skippedGroups } = plan;
  return (
    <ImportFlow
      title={t("backup.import.title")}
      fileName={name}
      plan={plan}
      rule={rule}
      describeSkipped={({ position, problem }) => ({
        place: t("backup.import.position", { position }),
        reason: describeEntryProblem(t, problem),
      })}
    >
      <ConflictChoice plan={plan} rule={rule} onChange={setRule} />
      {newSynonymGroups > 0 && (
        <Callout icon={BookA} title={t("backup.import.groups", { count: newSynonymGroups })} />
      )}
      {skippedGroups > 0 && (
        <Callout
          icon={BookA}
          tone="caution"
          title={t("backup.import.skippedGroups", { count: skippedGroups })}
          message={t("backup.import.groupRule")}
        />
      )}
    </ImportFlow>
  );
}
