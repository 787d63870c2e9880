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
const NUMBER_OR_STAR = /^ *(?:\*|\d{1,2}[.)]) +/gm;
const DASH = /^ *[-–] +/gm;

/** A dash is a bullet only where it starts every line of several. Elsewhere it may mean negative. */
function withoutBullets(text: string): string {
  const lines = text.match(/^.*\S/gm)?.length ?? 0;
  if (lines < 2) return text;
  return text.replace(text.match(DASH)?.length === lines ? DASH : NUMBER_OR_STAR, "");
}

/** Reads a typed or pasted list as chips. */
export function splitChips(text: string): string[] {
  const items = withoutBullets(text).match(LIST_ITEM) ?? [];
  return uniqueChips(items.map((item) => item.trim()).filter(Boolean));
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
