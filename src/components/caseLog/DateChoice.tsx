import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { CaseFilter } from "@/core/library/filter";
import { formatDay } from "@/i18n/dates";

import { DateField } from "../forms";
import { Button, MenuRow, Sheet } from "../ui";

const ENDS = ["from", "to"] as const;

interface DateChoiceProps {
  filter: CaseFilter;
  onChange(filter: CaseFilter): void;
}

export function DateChoice({ filter, onChange }: DateChoiceProps): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const isBackwards = filter.from && filter.to && filter.to < filter.from;
  const range = ENDS.flatMap((end) => {
    const day = filter[end];
    return day ? t(`library.narrowed.${end}`, { value: formatDay(day) }) : [];
  });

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
          {ENDS.map((end) => (
            <DateField
              key={end}
              label={t(`library.${end}`)}
              error={isBackwards && end === "to" ? t("caseLog.backwards") : undefined}
              value={filter[end] ?? null}
              onChange={(day) => onChange({ ...filter, [end]: day ?? undefined })}
            />
          ))}
          <View className="mt-2">
            <Button label={t("common.done")} onPress={close} />
          </View>
        </Sheet>
      )}
    </>
  );
}
