import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A calendar day as YYYY-MM-DD. It has no time zone, and days compare as strings. */
export type Day = string;

export function dayOf(date: Date): Day {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Local midnight. `new Date(day)` is UTC midnight, which is the day before in the Americas. */
export function dateOf(day: Day): Date {
  return parseISO(day);
}
