import type { Case } from "../case/case";
import type { LibrarySort } from "../notebook/types";
import { fold } from "../search/analysis/fold";
import { memoised } from "../work/memo";

const POSITION_DIGITS = 7;

/**
 * Each key is made once and ends in its item's position, so the engine can sort plain strings.
 * Comparing with `localeCompare` takes seconds on a phone.
 */
export function sortByKey<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  return items
    .map((item, position) => `${keyOf(item)}\0${10 ** POSITION_DIGITS + position}`)
    .sort()
    .map((key) => items[Number(key.slice(-POSITION_DIGITS))]!);
}

// Accents are dropped and numbers padded, so that "Case 9" comes before "Case 10".
const titleKey = (record: Case): string =>
  record.title
    .trim()
    .toLowerCase()
    .replace(/[^ -~]+/g, fold)
    .replace(/\d+/g, (digits) => digits.padStart(12, "0"));

/** Takes cases as the notebook holds them, most recently updated first. */
export const sortCases = memoised((cases: readonly Case[], sort: LibrarySort): readonly Case[] => {
  if (sort === "updated") return cases;
  return sort === "title"
    ? sortByKey(cases, titleKey)
    : sortByKey(cases, (record) => record.createdAt).reverse();
});
