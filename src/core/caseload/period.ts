import { startOfMonth } from "date-fns/startOfMonth";
import { subMonths } from "date-fns/subMonths";

import type { Case } from "../case/case";
import { dateOf, dayOf, type Day } from "../case/day";
import type { CaseFilter } from "../library/filter";

/** The last so many months, this one included; a calendar year as "2026"; or everything. */
export type Period = number | `${number}` | "all";

export type DayRange = Pick<CaseFilter, "from" | "to">;

export function rangeOf(period: Period, today: Day): DayRange {
  if (period === "all") return {};
  if (typeof period === "string") return { from: `${period}-01-01`, to: `${period}-12-31` };
  return { from: dayOf(startOfMonth(subMonths(dateOf(today), period - 1))) };
}

/** The years in which a case was seen, latest first. */
export function yearsSeen(cases: readonly Case[]): `${number}`[] {
  const years = new Set<string>();
  for (const { dateSeen } of cases) if (dateSeen) years.add(dateSeen.slice(0, 4));
  return [...years].sort().reverse() as `${number}`[];
}
