import { useRef, type ReactNode } from "react";

import type { DatePickerProps } from "@/stores/services";

/** A day chosen in the calendar counts at once. A typed one counts on Enter or on leaving. */
export function BrowserDatePicker(props: DatePickerProps): ReactNode {
  const { label, value, latest, onPick, onDismiss } = props;
  const typing = useRef(false);

  function pick(input: HTMLInputElement): void {
    if (input.reportValidity()) onPick(input.value);
  }

  return (
    <input
      type="date"
      required
      autoFocus
      aria-label={label}
      defaultValue={value}
      max={latest}
      onPointerDown={() => (typing.current = false)}
      onChange={(event) => typing.current || pick(event.target)}
      onBlur={(event) => typing.current && event.target.validity.valid && pick(event.target)}
      onKeyDown={(event) => {
        typing.current = event.key !== "Escape";
        if (event.key === "Enter") pick(event.currentTarget);
        if (event.key === "Escape") onDismiss();
      }}
    />
  );
}
