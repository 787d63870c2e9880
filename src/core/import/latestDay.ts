import { addDays } from "date-fns/addDays";

import { dayOf, type Day } from "../case/day";

/** Tomorrow, because today's case is dated tomorrow for someone who has since flown west. */
export function latestImportDay(now: Date): Day {
  return dayOf(addDays(now, 1));
}
