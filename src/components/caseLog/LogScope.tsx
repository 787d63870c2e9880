import CalendarOff from "lucide-react-native/icons/calendar-off";
import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { undatedLeftOut } from "@/core/caseLog/log";
import type { CaseFilter } from "@/core/library/filter";
import { filterLabels } from "@/i18n/caseLogWords";
import { useNotebookState } from "@/stores/notebook";

import { Callout, Chip } from "../ui";

interface LogScopeProps {
  cases: readonly Case[];
  filter: CaseFilter;
  onChange(filter: CaseFilter): void;
}

/** What keeps cases out of the log: the filter that it was opened with, and missing dates. */
export function LogScope({ cases, filter, onChange }: LogScopeProps): ReactNode {
  const { t } = useTranslation();
  const undated = useNotebookState((state) => undatedLeftOut(state.cases, filter));
  const chips = filterLabels(t, cases, filter).map(({ part, label }) => (
    <Chip
      key={part}
      selected
      endIcon={X}
      label={label}
      spokenLabel={t("common.remove", { item: label })}
      onPress={() => onChange({ ...filter, [part]: undefined })}
    />
  ));
  return (
    <>
      {chips.length > 0 && <View className="flex-row flex-wrap gap-2">{chips}</View>}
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
