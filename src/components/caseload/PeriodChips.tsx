import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { yearsSeen, type Period } from "@/core/caseload/period";
import { useNotebookState } from "@/stores/notebook";

import { ChipRow } from "../ui";

interface PeriodChipsProps {
  period: Period;
  onChange(period: Period): void;
}

export function PeriodChips({ period, onChange }: PeriodChipsProps): ReactNode {
  const { t } = useTranslation();
  const cases = useNotebookState((state) => state.cases);
  const years = useMemo(() => yearsSeen(cases), [cases]);
  return (
    <ChipRow<Period>
      label={t("caseload.period")}
      options={[
        ...[3, 12].map((count) => ({ value: count, label: t("caseload.months", { count }) })),
        { value: "all", label: t("caseload.allTime") },
        ...years.map((year) => ({ value: year, label: year })),
      ]}
      value={period}
      onChange={onChange}
    />
  );
}
