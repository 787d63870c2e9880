import { monthNamed } from "./cells/dates";
import { wordsOf } from "./cells/text";
import type { Row } from "./rows";

export type NonCase = "totals" | "repeatedHeadings" | "numberOnly" | "divider";

const LONGEST = 30;
const LONGEST_DIVIDER = 40;
const UNIT =
  /^(?:kgs?|lbs?|g|oz|y|yrs?|years|months|weeks|days|[dmy]+(?:\W[dmy]+){2}|bpm|[cm]m|mmhg|°[cf]|[a-zµ]*\/(?:d?l|kg|min)|[-%$£€]*|[([]\D{1,12}[)\]])$/i;
const TOTAL =
  /^(?:(?:grand |sub-?)?totals?(?: cases)?|sum|average|mean|count)[ :=]*(?:\d+(?: cases)?)?$/i;
const FIGURE = /^[-\d .,%$£€]*(?:cases|kg|lbs?)?$/i;
const YEAR = /^\d{4} | (?:\d\d){1,2}$/;
const WEEK = /^(?:(?:week|wk|month|w c) ?\d|week (?:of|commencing|beginning|starting|ending) )/;

/** "January", "Mar-26" or "Week 3". */
function namesPeriod(cell: string): boolean {
  if (cell.length >= LONGEST_DIVIDER) return false;
  const words = wordsOf(cell);
  return WEEK.test(words) || monthNamed(words.replace(YEAR, "")) > 0;
}

export function holdsUnits({ cells }: Row): boolean {
  return cells.every((cell) => cell.length < LONGEST && UNIT.test(cell));
}

/** What a row below the headings is, if it is not a case. */
export function nonCaseKind(
  { cells }: Row,
  header: readonly string[],
  isWide: boolean,
): NonCase | undefined {
  if (cells.length === header.length && cells.every((cell, index) => cell === header[index])) {
    return "repeatedHeadings";
  }
  const isAlone = isWide && cells.findIndex(Boolean) === cells.length - 1;
  if (isAlone && cells.some(namesPeriod)) return "divider";
  if (!cells.every((cell) => cell.length < LONGEST && (FIGURE.test(cell) || TOTAL.test(cell)))) {
    return undefined;
  }
  if (cells.some((cell) => TOTAL.test(cell))) return "totals";
  // A template's rows are often numbered before they are used.
  const isUnused = header.length > 1 && cells.length === 1 && /^\d+\.?$/.test(cells[0] ?? "");
  return isUnused ? "numberOnly" : undefined;
}
