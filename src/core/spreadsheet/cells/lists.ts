import type { DiagnosticTest } from "../../case/case";
import { splitChips } from "../../case/chips";
import { splitItems, type ListStyle } from "./items";
import { isPlaceholder } from "./text";

export type TestEntry = Omit<DiagnosticTest, "id">;

// A list is written plainly when it reads back the same, and otherwise with every item in quotes.
const QUOTED = /"[^"]*(?:""[^"]*)*"/g;
const QUOTED_CHIPS = /^"(?:[;,] ?")*$/;
const QUOTED_TESTS = /^": "(?:\n": ")*$/;
/** A semicolon starts another test only before a name, so "CBC: PCV 30; TP 60" is one test. */
const NEXT_TEST = /\n|;(?=[^;:\n]+:(?!\d))/;
/** Not the colon of a time or a titre. */
const AFTER_NAME = /\D:|\d:(?!\d)/;

const quote = (text: string): string => `"${text.replace(/"/g, '""')}"`;

function quotedItems(cell: string, outline: RegExp): string[] | undefined {
  if (cell[0] !== '"' || !outline.test(cell.replace(QUOTED, '"'))) return undefined;
  return cell.match(QUOTED)?.map((item) => item.slice(1, -1).replace(/""/g, '"'));
}

const same = (a: readonly string[], b: readonly string[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

/** Gives nothing for a placeholder such as "n/a". */
export function readChips(cell: string, style: ListStyle): string[] | undefined {
  const quoted = quotedItems(cell, QUOTED_CHIPS);
  if (quoted) return quoted;
  const items = splitItems(cell, style);
  return items.some(isPlaceholder) ? undefined : items;
}

export function writeChips(chips: readonly string[]): string {
  const plain = chips.join("; ");
  // What survives both the most and the least splitting reads the same in any column.
  const leastSplit = readChips(plain, { keepsCommas: true, joinsQualifiers: true }) ?? [];
  const isSafe = same(splitChips(plain), chips) && same(leastSplit, chips);
  return isSafe ? plain : chips.map(quote).join("; ");
}

function testsInLine(line: string): TestEntry[] {
  const colon = line.search(AFTER_NAME) + 1;
  const name = line.slice(0, colon).trim();
  if (name) return [{ name, result: line.slice(colon + 1).trim() }];
  const names = splitItems(line, { keepsCommas: false, joinsQualifiers: true });
  return names.map((item) => ({ name: item, result: "" }));
}

/** Reads "CBC: normal; Radiographs: ileus", or names alone, as in "CBC, radiographs". */
export function readTests(cell: string): TestEntry[] | undefined {
  const quoted = quotedItems(cell, QUOTED_TESTS);
  if (!quoted) {
    // Only a whole cell is a placeholder here: among other tests, "Na" is sodium.
    return isPlaceholder(cell) ? undefined : cell.split(NEXT_TEST).flatMap(testsInLine);
  }
  return quoted.flatMap((name, at) => (at % 2 ? [] : [{ name, result: quoted[at + 1] ?? "" }]));
}

export function testLines(tests: readonly TestEntry[]): string {
  return tests.map(({ name, result }) => (result ? `${name}: ${result}` : name)).join("\n");
}

const partsOf = (test: TestEntry): string[] => [test.name, test.result];

export function writeTests(tests: readonly TestEntry[]): string {
  const plain = testLines(tests);
  if (same(readTests(plain)?.flatMap(partsOf) ?? [], tests.flatMap(partsOf))) return plain;
  return tests.map((test) => partsOf(test).map(quote).join(": ")).join("\n");
}
