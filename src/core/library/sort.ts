import type { Case } from "../case/case";
import type { LibrarySort } from "../notebook/types";
import { memoised } from "../work/memo";

/** Keys are made once per item: comparing with `localeCompare` takes seconds on a phone. */
export function sortByKey<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string,
  direction: "ascending" | "descending",
): Item[] {
  const sign = direction === "ascending" ? 1 : -1;
  return items
    .map((item, position) => ({ item, position, key: keyOf(item) }))
    .sort((a, b) => (a.key < b.key ? -sign : a.key > b.key ? sign : a.position - b.position))
    .map(({ item }) => item);
}

/** Lower case and without accents, so that "Œdème" and "oedeme" are the same letters. */
function plainLetters(text: string): string {
  const lower = text.toLowerCase();
  if (!/[^ -~]/.test(lower)) return lower;
  return lower
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replace(/œ/g, "oe")
    .replace(/æ/g, "ae");
}

// Numbers are padded, so that "Case 9" comes before "Case 10".
const titleKey = (record: Case): string =>
  plainLetters(record.title.trim()).replace(/\d+/g, (digits) => digits.padStart(12, "0"));

/** Takes cases as the notebook holds them, most recently updated first. */
export const sortCases = memoised((cases: readonly Case[], sort: LibrarySort): readonly Case[] => {
  if (sort === "updated") return cases;
  return sort === "title"
    ? sortByKey(cases, titleKey, "ascending")
    : sortByKey(cases, (record) => record.createdAt, "descending");
});
