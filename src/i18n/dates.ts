import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import type { TFunction } from "i18next";

import { dateOf, type Day } from "@/core/case/day";

const MINUTE_MS = 60_000;

export function formatDay(day: Day, pattern = "d MMM yyyy"): string {
  return format(dateOf(day), pattern);
}

/** A time ahead of the clock, as from another phone, also reads as "just now". */
export function formatAgo(t: TFunction, timestamp: string): string {
  const then = Date.parse(timestamp);
  const now = Date.now();
  return now - then < MINUTE_MS
    ? t("common.justNow")
    : formatDistanceStrict(then, now, { addSuffix: true });
}
