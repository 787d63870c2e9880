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
      // Without a minimum, a half-typed year would count as a pick.
      min="1900-01-01"
      max={latest}
      onChange={({ target }) => target.validity.valid && onPick(target.value)}
      onKeyDown={({ key, currentTarget: input }) => {
        if (key !== "Enter" || !input.reportValidity()) return;
        onPick(input.value);
        onDismiss();
      }}
    />
  );
}
