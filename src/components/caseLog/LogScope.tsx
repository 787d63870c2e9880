import CalendarOff from "lucide-react-native/icons/calendar-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { undatedLeftOut } from "@/core/caseLog/log";
import { PARTS_BESIDES_DATES } from "@/i18n/filterText";
import { useNotebookState } from "@/stores/notebook";

import type { FilterProps } from "../library/FilterChips";
import { FiltersInForce } from "../library/FiltersInForce";
import { Callout } from "../ui";

/** What keeps cases out of the log: the filter that it was opened with, and missing dates. */
export function LogScope({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const undated = useNotebookState((state) => undatedLeftOut(state.cases, filter));
  return (
    <>
      <FiltersInForce parts={PARTS_BESIDES_DATES} filter={filter} onChange={onChange} />
      {undated > 0 && (
        <Callout
          icon={CalendarOff}
          tone="caution"
          title={t("caseLog.undated", { count: undated })}
        />
      )}
    </>
  );
}
