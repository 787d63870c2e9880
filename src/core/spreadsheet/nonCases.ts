import type { Row } from "./rows";

export type NonCase = "totals" | "repeatedHeadings" | "numberOnly";

const LONGEST = 30;
const UNIT =
  /^(?:kgs?|lbs?|g|oz|y|yrs?|years|months|weeks|days|[dmy]+(?:\W[dmy]+){2}|bpm|[cm]m|mmhg|°[cf]|[a-zµ]*\/(?:d?l|kg|min)|[-%$£€]*|[([]\D{1,12}[)\]])$/i;
const TOTAL =
  /^(?:(?:grand |sub-?)?totals?(?: cases)?|sum|average|mean|count)[ :=]*(?:\d+(?: cases)?)?$/i;
const FIGURE = /^[-\d .,%$£€]*(?:cases|kg|lbs?)?$/i;

export function holdsUnits({ cells }: Row): boolean {
  return cells.every((cell) => cell.length < LONGEST && UNIT.test(cell));
}

/** What a row below the headings is, if it is not a case. */
export function nonCaseKind({ cells }: Row, header: readonly string[]): NonCase | undefined {
  if (cells.length === header.length && cells.every((cell, index) => cell === header[index])) {
    return "repeatedHeadings";
  }
  if (!cells.every((cell) => cell.length < LONGEST && (FIGURE.test(cell) || TOTAL.test(cell)))) {
    return undefined;
  }
  if (cells.some((cell) => TOTAL.test(cell))) return "totals";
  // A template's rows are often numbered before they are used.
  const isUnused = header.length > 1 && cells.length === 1 && /^\d+\.?$/.test(cells[0] ?? "");
  return isUnused ? "numberOnly" : undefined;
}
