import { parseISO } from "date-fns/parseISO";

import { isInstant } from "../notebook/storedCase";

// parseISO alone takes "20" for the year 2000 and an unreadable zone for UTC. A year that begins
// with 9 is left out so that a later save always has a later time to give.
const ISO =
  /^[1-8]\d{3}-\d\d-\d\d(?:[T ]\d\d:\d\d(?::\d\d(?:[.,]\d+)?)?(?:Z|[+-]\d\d(?::?\d\d)?)?)?$/;

/** Any ISO 8601 time in the form that the notebook stores, or undefined if it is not one. */
export function readInstant(value: unknown): string | undefined {
  if (typeof value !== "string" || !ISO.test(value)) return undefined;
  const instant = isInstant(value) ? value : parseISO(value).toJSON();
  return instant ?? undefined;
}
