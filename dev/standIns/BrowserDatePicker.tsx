import type { ReactNode } from "react";

import type { DatePickerProps } from "@/stores/services";

export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { label, value, latest, onPick, onDismiss } = props;
  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={label}
      defaultValue={value}
      max={latest}
      // A half-typed year is no pick. A day typed past the maximum is, so that the form refuses it.
      onChange={({ target }) => /^[1-9]\d{3}-/.test(target.value) && onPick(target.value)}
      onKeyDown={({ key, currentTarget: input }) => {
        if (key !== "Enter" || !input.reportValidity()) return;
        onPick(input.value);
        onDismiss();
      }}
    />
  );
}
