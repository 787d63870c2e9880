import { isExists } from "date-fns/isExists";

import type { Day } from "../../case/day";

export const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const LONGEST_DATE = 80;
const TIME =
  /(?:t|,?\s+(?:at\s+)?)\d{1,2}(?:[:.h]\d\d(?:[:.]\d\d(?:[.,]\d+)?)?(?:\s*[ap]\.?m\.?)?|\s*[ap]m)(?:\s*[a-z]{1,4})?(?:\s*[+-]\d\d:?(?:\d\d)?)?$/;
const WEEKDAY_OR_ORDINAL = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*|(\d)(?:st|nd|rd|th)\b|\bof\b/g;
const PART = /\d+|[^\d\s.,/'’–-]+/g;
const ISO = /^(\d{4})-?(\d\d)-?(\d\d)$/;
/** Days since the end of 1899, as a spreadsheet shows a date that has lost its format. */
const SERIAL = /^[2-6]\d{4}(?:[.,]\d+)?$/;

function fullYear(year: string): number {
  if (year.length !== 2) return Number(year);
  return Number(year) + (year < "70" ? 2000 : 1900);
}

function dayFrom(yearText: string, month: number, dayText: string): Day | undefined {
  const year = fullYear(yearText);
  const day = Number(dayText);
  if (year < 1000 || year > 9999 || !isExists(year, month - 1, day)) return undefined;
  return `${year}-${month < 10 ? "0" : ""}${month}-${day < 10 ? "0" : ""}${day}`;
}

/** From 1 to 12, or 0 for anything but a month's name. */
export function monthNamed(word: string): number {
  return word.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(word)) + 1;
}

/**
 * The day in a cell, as written: a time or zone after it never moves it. Gives nothing for a date
 * that only the other order can read, which is how a column shows its order.
 */
export function readDay(cell: string, order: DateOrder): Day | undefined {
  if (cell.length > LONGEST_DATE) return undefined;
  const text = cell.normalize("NFKC").toLowerCase().replace(TIME, "");
  if (SERIAL.test(text)) {
    return new Date(Date.UTC(1899, 11, 30 + parseInt(text, 10))).toISOString().slice(0, 10);
  }
  const parts = ISO.exec(text)?.slice(1) ?? text.replace(WEEKDAY_OR_ORDINAL, "$1").match(PART);
  if (parts?.length !== 3) return undefined;
  const [first, second, third] = parts as [string, string, string];

  if (monthNamed(first)) return dayFrom(third, monthNamed(first), second);
  if (first.length === 4) return dayFrom(first, monthNamed(second) || Number(second), third);
  if (monthNamed(second)) return dayFrom(third, monthNamed(second), first);
  return order === "dayFirst"
    ? dayFrom(third, Number(second), first)
    : dayFrom(third, Number(first), second);
}

export const isDate = (cell: string): boolean => DATE_ORDERS.some((order) => readDay(cell, order));
