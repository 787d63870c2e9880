import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, ListBody, Screen, WhenLoaded } from "@/components/layout";
import { LessonRow } from "@/components/study/LessonRow";
import { EmptyState } from "@/components/ui";
import { casesWithLessons } from "@/core/study/lessons";
import { useNotebookState } from "@/stores/notebook";

export default function Lessons(): ReactNode {
  const { t } = useTranslation();
  const cases = useNotebookState((state) => state.cases);
  const learned = useMemo(() => casesWithLessons(cases), [cases]);
  return (
    <Screen header={<Header title={t("cases.field.lessonsLearned")} />}>
      <WhenLoaded>
        <ListBody
          items={learned}
          keyOf={(record) => record.id}
          renderRow={(record) => <LessonRow record={record} />}
          empty={
            <EmptyState
              icon={Lightbulb}
              title={t("lessons.empty.title")}
              message={t("lessons.empty.message")}
            />
          }
        />
      </WhenLoaded>
    </Screen>
  );
}
