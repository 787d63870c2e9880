import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CaseloadCharts } from "@/components/caseload/CaseloadCharts";
import { PeriodChips } from "@/components/caseload/PeriodChips";
import { Header, Screen, ScrollBody, WhenLoaded } from "@/components/layout";
import { CaseLogButton } from "@/components/library/CaseLogButton";
import { dayOf } from "@/core/case/day";
import { rangeOf, type Period } from "@/core/caseload/period";
import { useNow } from "@/hooks/useNow";

export default function Caseload(): ReactNode {
  const { t } = useTranslation();
  const today = dayOf(new Date(useNow()));
  const [period, setPeriod] = useState<Period>(12);
  const range = useMemo(() => rangeOf(period, today), [period, today]);
  return (
    <Screen
      header={<Header title={t("caseload.title")} />}
      actions={<CaseLogButton filter={range} variant="primary" />}
    >
      <WhenLoaded>
        <ScrollBody>
          <PeriodChips period={period} onChange={setPeriod} />
          <CaseloadCharts range={range} today={today} onShowAll={() => setPeriod("all")} />
        </ScrollBody>
      </WhenLoaded>
    </Screen>
  );
}
