import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeFilter } from "@/i18n/filterText";

import { DateRangeFields } from "../library/DateRangeFields";
import type { FilterProps } from "../library/FilterChips";
import { Button, MenuRow, Sheet } from "../ui";

export function DateChoice({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const range = describeFilter(t, filter, ["from", "to"]).map(({ label }) => label);

  return (
    <>
      <MenuRow
        icon={CalendarRange}
        label={t("caseLog.dates")}
        detail={range.join(" · ") || t("caseLog.allDates")}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t("caseLog.dates")} onClose={close}>
          <DateRangeFields filter={filter} onChange={onChange} />
          <View className="mt-2">
            <Button label={t("common.done")} onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}
