import Calendar from "lucide-react-native/icons/calendar";
import X from "lucide-react-native/icons/x";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { dayOf, type Day } from "@/core/case/day";
import { formatDay } from "@/i18n/dates";
import { useServices } from "@/stores/services";

import { Icon, IconButton, Tappable, Text } from "../ui";
import { Field, outlineClasses, type FieldProps } from "./Field";

interface DateFieldProps extends FieldProps {
  value: Day | null;
  onChange(day: Day | null): void;
}

/** An optional day, no later than today. */
export function DateField({ label, error, value, onChange }: DateFieldProps): ReactNode {
  const { t } = useTranslation();
  const { DatePicker } = useServices();
  const [choosing, setChoosing] = useState(false);
  const today = dayOf(new Date());
  const shown = value ? formatDay(value) : t("common.noDate");

  function clear(): void {
    setChoosing(false);
    onChange(null);
  }

  function toggle(): void {
    Keyboard.dismiss();
    setChoosing(!choosing);
  }

  return (
    <Field label={label} error={error}>
      <View className={`flex-row items-center ${outlineClasses(choosing, error)}`}>
        <Tappable
          aria-label={`${label}, ${shown}`}
          aria-expanded={choosing}
          onPress={toggle}
          className="flex-1 flex-row items-center gap-2.5 px-3"
        >
          <Icon icon={Calendar} color="quiet" />
          <Text color={value ? "body" : "quiet"} className="flex-1">
            {shown}
          </Text>
        </Tappable>
        {value !== null && (
          <IconButton
            quiet
            icon={X}
            label={t("common.clearField", { field: label })}
            onPress={clear}
          />
        )}
      </View>
      {choosing && (
        <DatePicker
          label={label}
          value={value ?? today}
          latest={today}
          onPick={onChange}
          onDismiss={() => setChoosing(false)}
        />
      )}
    </Field>
  );
}
