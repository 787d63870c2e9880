import GraduationCap from "lucide-react-native/icons/graduation-cap";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen, ScrollBody, WhenLoaded } from "@/components/layout";
import { StudyOverview } from "@/components/study/StudyOverview";
import { Button, Card, MenuRow } from "@/components/ui";
import { filterCases } from "@/core/library/filter";
import { planStudy } from "@/core/study/round";
import { useFilterParams } from "@/hooks/useFilterParams";
import { useNow } from "@/hooks/useNow";
import { useOpen } from "@/hooks/useOpen";
import { useNotebookState } from "@/stores/notebook";

export default function Study(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const now = useNow();
  const [filter, setFilter] = useFilterParams();
  const cases = useNotebookState((state) => state.cases);
  const progress = useNotebookState((state) => state.study);
  const plan = useMemo(
    () => planStudy(filterCases(cases, filter), progress, now),
    [cases, filter, progress, now],
  );

  const start = plan.round.length > 0 && (
    <Button
      icon={GraduationCap}
      label={t("study.start", { count: plan.round.length })}
      onPress={() => open({ pathname: "/study/round", params: { ...filter } })}
    />
  );

  return (
    <Screen header={<Header title={t("study.title")} />} actions={start}>
      <WhenLoaded>
        <ScrollBody>
          <StudyOverview plan={plan} filter={filter} onChange={setFilter} />
          <Card>
            <MenuRow
              icon={Lightbulb}
              label={t("cases.field.lessonsLearned")}
              detail={t("lessons.detail")}
              onPress={() => open("/study/lessons")}
            />
          </Card>
        </ScrollBody>
      </WhenLoaded>
    </Screen>
  );
}
