import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { endOfDay } from "date-fns/endOfDay";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { Platform } from "react-native";

import { dateOf, dayOf } from "@/core/case/day";
import type { DatePickerProps } from "@/stores/services";
import { usePalette } from "@/theme";

function CalendarDialog({ value, latest, onPick, onDismiss }: DatePickerProps): ReactNode {
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: "date",
      value: dateOf(value),
      maximumDate: endOfDay(dateOf(latest)),
      onValueChange(_event, date) {
        onPick(dayOf(date));
        onDismiss();
      },
      onDismiss,
      onError: onDismiss,
    }),
  );

  // Opened once: opening again on a render would throw away the day that the user has selected.
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss("date");
  }, []);

  return null;
}

/** Stays open after a pick, because iOS also reports each turn of its month and year wheels. */
function InlineCalendar({ value, latest, onPick }: DatePickerProps): ReactNode {
  const palette = usePalette();

  // An empty field takes the day that the calendar opens on, since iOS ignores a tap on that day.
  const pickShownDay = useEffectEvent(() => onPick(value));
  useEffect(() => void pickShownDay(), []);

  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={dateOf(value)}
      maximumDate={endOfDay(dateOf(latest))}
      accentColor={palette.accent}
      onValueChange={(_event, date) => onPick(dayOf(date))}
      style={{ alignSelf: "center" }}
    />
  );
}

export const DatePicker = Platform.OS === "android" ? CalendarDialog : InlineCalendar;
