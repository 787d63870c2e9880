import Ban from "lucide-react-native/icons/ban";
import Copy from "lucide-react-native/icons/copy";
import Plus from "lucide-react-native/icons/plus";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { ImportPlan } from "@/core/import/plan";
import type { Skipped } from "@/core/import/types";

import { ListBody } from "../layout";
import { Card, CountCard, Heading, Text } from "../ui";
import { FileCard } from "./FileCard";

export interface ImportPreviewProps<Problem> {
  fileName: string;
  /** In place of "142 cases". */
  fileSummary?: string;
  plan: ImportPlan<Problem>;
  /** In place of "Conflicting". */
  conflictLabel?: string;
  /** Where a skipped entry stands in the file, as "Case 17", and why it is skipped. */
  describeSkipped(skipped: Skipped<Problem>): { place: string; reason: string };
  above?: ReactNode;
  /** Between the counts and the skipped entries. */
  children?: ReactNode;
}

export function ImportPreview<Problem>(props: ImportPreviewProps<Problem>): ReactNode {
  const { t } = useTranslation();
  const { candidates, skipped } = props.plan.incoming;
  const fresh = props.plan.fresh.length;
  const total = t("common.caseCount", { count: candidates.length + skipped.length });

  function renderSkipped(entry: Skipped<Problem>): ReactNode {
    const { place, reason } = props.describeSkipped(entry);
    return (
      <Card accessible className="px-4 py-3">
        <Text variant="meta">{entry.title ? `${place} · ${entry.title}` : place}</Text>
        <Text>{reason}</Text>
      </Card>
    );
  }

  const header = (
    <>
      {props.above}
      <FileCard name={props.fileName} summary={props.fileSummary ?? total} />
      <View className="flex-row flex-wrap gap-2">
        <CountCard count={fresh} label={t("backup.preview.fresh")} icon={Plus} tone="success" />
        <CountCard
          count={candidates.length - fresh}
          label={props.conflictLabel ?? t("backup.preview.conflicting")}
          icon={Copy}
          tone="caution"
        />
        <CountCard
          count={skipped.length}
          label={t("backup.preview.skipped")}
          icon={Ban}
          tone="danger"
        />
      </View>
      {props.children}
      {skipped.length > 0 && <Heading className="mt-2">{t("backup.preview.skipped")}</Heading>}
    </>
  );

  return (
    <ListBody
      items={skipped}
      keyOf={(entry) => String(entry.position)}
      renderRow={renderSkipped}
      header={header}
    />
  );
}
