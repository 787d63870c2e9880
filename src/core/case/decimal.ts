export type Decimal =
  | { kind: "number"; value: number }
  | { kind: "ambiguous"; asDecimal: number; asThousands: number }
  | { kind: "unreadable" };

const PLAIN = /^-?(?:\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_THEN_THREE_DIGITS = /^[1-9]\d{0,2},\d{3}$/;
const GROUPED = /^[1-9]\d{0,2}(?:,\d{3}\.\d+|\.\d{3},\d+|\s\d{3}(?:[.,]\d+)?)$/;

/** Reads a number with a decimal point or comma. `1,200` could be either, so it is not guessed. */
export function readDecimal(typed: string): Decimal {
  const text = typed.trim();
  const digits = GROUPED.test(text) ? text.replace(/[.,\s]/, "") : text;
  if (!PLAIN.test(digits)) return { kind: "unreadable" };
  const value = Number(digits.replace(",", "."));
  return COMMA_THEN_THREE_DIGITS.test(text)
    ? { kind: "ambiguous", asDecimal: value, asThousands: Number(text.replace(",", "")) }
    : { kind: "number", value };
}
