import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseContent } from "@/core/case/case";
import { formatDay } from "@/i18n/dates";

import { Card, Heading, Text } from "../ui";
import { SpeciesPicture } from "./SpeciesPicture";
import { StatusBadge } from "./StatusBadge";

interface CaseHeadlineProps {
  content: CaseContent;
  /** Sits beside the status. */
  action?: ReactNode;
}

/** The top card of a case: its picture, title, date seen and status. */
export function CaseHeadline({ content, action }: CaseHeadlineProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card className="flex-row flex-wrap gap-x-3.5 gap-y-2 px-4 pb-2 pt-4">
      <SpeciesPicture species={content.species} size="large" />
      <View className="shrink grow basis-[9rem]">
        <Heading variant="title" selectable>
          {content.title}
        </Heading>
        {content.dateSeen !== null && (
          <Text variant="caption">{t("detail.seen", { day: formatDay(content.dateSeen) })}</Text>
        )}
        <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-2">
          <StatusBadge status={content.status} />
          {action}
        </View>
      </View>
    </Card>
  );
}
