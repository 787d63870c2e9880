import type { Case } from "../case/case";
import type { Day } from "../case/day";
import type { DayRange } from "./period";

/** Any more would leave the columns too narrow for their numbers. */
const MOST_MONTHS = 13;

export interface Timeline {
  unit: "month" | "year";
  /** In order, each named by its first day. */
  columns: { start: Day; count: number }[];
}

const monthOf = (day: Day): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7)) - 1;

function firstDayOf(month: number): Day {
  const year = String(Math.floor(month / 12)).padStart(4, "0");
  return `${year}-${String((month % 12) + 1).padStart(2, "0")}-01`;
}

/** Cases by month, empty months included. Over a longer span, by the years that have any. */
export function timelineOf(cases: readonly Case[], range: DayRange, today: Day): Timeline {
  const byMonth = new Map<number, number>();
  for (const { dateSeen } of cases) {
    if (!dateSeen) continue;
    const month = monthOf(dateSeen);
    byMonth.set(month, (byMonth.get(month) ?? 0) + 1);
  }
  const months = [...byMonth.keys()].sort((a, b) => a - b);
  const last = Math.max(monthOf(range.to ?? today), months[months.length - 1] ?? 0);
  const first = range.from ? monthOf(range.from) : Math.min(months[0] ?? last, last - 2);

  if (last - first < MOST_MONTHS) {
    const columns = Array.from({ length: last - first + 1 }, (_, offset) => ({
      start: firstDayOf(first + offset),
      count: byMonth.get(first + offset) ?? 0,
    }));
    return { unit: "month", columns };
  }

  const byYear = new Map<Day, number>();
  for (const month of months) {
    const start = firstDayOf(month - (month % 12));
    byYear.set(start, (byYear.get(start) ?? 0) + (byMonth.get(month) ?? 0));
  }
  return { unit: "year", columns: [...byYear].map(([start, count]) => ({ start, count })) };
}
