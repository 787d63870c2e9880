import { isDate } from "./cells/dates";
import { matchHeading } from "./headings";
import type { Row } from "./rows";

/** How far down the headings are looked for. */
export const OPENING_ROWS = 30;
/** Two known headings. One alone may be a label in the title rows, such as "Date:". */
const CONVINCING = 4;

const filledCount = (row: Row): number => row.cells.filter(Boolean).length;

const holdsValues = (row: Row): boolean =>
  row.cells.some((cell) => /^\d[\d.,]*$/.test(cell) || isDate(cell));

/** How much a row reads like headings: 2 for each field that it names, and 1 for each it hints at. */
export function headerScore(row: Row): number {
  const scores = new Map<string, number>();
  for (const cell of row.cells) {
    const match = cell ? matchHeading(cell) : undefined;
    if (match) scores.set(match.field, match.exact ? 2 : (scores.get(match.field) ?? 1));
  }
  return [...scores.values()].reduce((sum, score) => sum + score, 0);
}

/** Where the table starts below any title rows, and whether it starts with headings. */
export function findStart(rows: readonly Row[]): { index: number; hasHeadings: boolean } {
  const opening = rows.slice(0, OPENING_ROWS);
  const widths = opening.map(filledCount);
  const usualWidth = [...widths].sort((a, b) => b - a)[Math.floor(widths.length / 4)] ?? 0;
  const firstWide = widths.findIndex((width) => width > usualWidth / 2);

  const scores = opening.map((row, at) =>
    at > firstWide && holdsValues(row) ? 0 : headerScore(row),
  );
  // Once cases have begun, better headings further down belong to a second table.
  const headed = scores.findIndex((score) => score >= CONVINCING);
  const firstCase = opening.findIndex(
    (row, at) => at > headed && filledCount(row) >= usualWidth - 1 && holdsValues(row),
  );
  const best = Math.max(...scores.slice(0, firstCase > 0 ? firstCase : undefined));
  if (best >= CONVINCING) return { index: scores.indexOf(best), hasHeadings: true };

  const index = scores[0] === 2 && !scores[firstWide] ? 0 : firstWide;
  const first = opening[index];
  return { index, hasHeadings: !!first && !holdsValues(first) };
}
