import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { caseHref, useOpen } from "@/hooks/useOpen";
import { spokenCase, summarise } from "@/i18n/caseText";
import { formatAgo } from "@/i18n/dates";

import { Card, GestureRow, Icon, Text } from "../ui";
import { SpeciesPicture } from "./SpeciesPicture";
import { StatusBadge } from "./StatusBadge";

interface CaseRowProps {
  record: Case;
  /** In place of when the case was updated. */
  note?: string;
  /** In place of opening the case. */
  onPress?(): void;
}

export const CaseRow = memo(function CaseRow({ record, note, onPress }: CaseRowProps): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const when = note ?? formatAgo(t, record.updatedAt);
  return (
    <GestureRow
      label={spokenCase(t, record, when)}
      onPress={() => (onPress ? onPress() : open(caseHref(record.id)))}
    >
      <Card className="flex-row items-center gap-3 p-3.5">
        <SpeciesPicture species={record.species} />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={3}>
            {record.title}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {summarise(t, record, ["species", "breed", "age"]) || t("cases.noSpecies")}
          </Text>
          <View className="mt-0.5 flex-row flex-wrap items-center gap-x-2">
            <StatusBadge status={record.status} />
            <Text variant="meta">{when}</Text>
          </View>
        </View>
        <Icon icon={ChevronRight} color="quiet" size={18} />
      </Card>
    </GestureRow>
  );
});
