import { keyOf } from "./case";

/** Keeps the first spelling of each chip. */
export function uniqueChips(chips: readonly string[]): string[] {
  const seen = new Set<string>();
  return chips.filter((chip) => {
    const key = keyOf(chip);
    return !seen.has(key) && seen.add(key);
  });
}

// A comma inside brackets or between digits belongs to its item: "1,25-dihydroxyvitamin D".
const LIST_ITEM = /(?:\([^()\n]*\)|\d,(?=\d)|[^,;\t\r\n•])+/g;
const LIST_MARKER = /^(?:[-*–]|\d{1,2}[.)])\s+/;

/** Reads a typed or pasted list as chips. */
export function splitChips(text: string): string[] {
  const items = (text.match(LIST_ITEM) ?? []).map((item) => item.trim()).filter(Boolean);
  return uniqueChips(items.length > 1 ? items.map((item) => item.replace(LIST_MARKER, "")) : items);
}

/**
 * Whether a change to a chip field's text finishes its chips: a pasted list, a new line, or a
 * separator typed outside brackets. A comma after a digit waits for the next character.
 */
export function finishesChips(before: string, after: string): boolean {
  const pastedList = after.length > before.length + 1 && splitChips(after).length > 1;
  const separated = /(?:;|(?:^|\D),|,\s)$/.test(after) && !/\([^)]*$/.test(after);
  return pastedList || separated || after.includes("\n");
}
