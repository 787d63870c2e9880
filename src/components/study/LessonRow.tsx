import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactNode } from "react";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { lessonDay } from "@/core/study/lessons";
import { caseHref, useOpen } from "@/hooks/useOpen";
import { formatDay } from "@/i18n/dates";

import { SpeciesPicture } from "../case/SpeciesPicture";
import { Card, GestureRow, Icon, Rule, Text } from "../ui";

export function LessonRow({ record }: { record: Case }): ReactNode {
  const open = useOpen();
  return (
    <GestureRow onPress={() => open(caseHref(record.id))}>
      <Card>
        <Text>{record.lessonsLearned}</Text>
        <Rule />
        <View className="flex-row items-center gap-3">
          <SpeciesPicture species={record.species} size="small" />
          <View className="flex-1">
            <Text variant="label" color="heading">
              {record.title}
            </Text>
            <Text variant="meta">{formatDay(lessonDay(record))}</Text>
          </View>
          <Icon icon={ChevronRight} color="quiet" size={18} />
        </View>
      </Card>
    </GestureRow>
  );
}
