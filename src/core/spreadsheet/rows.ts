import { parse } from "papaparse";

import type { Job } from "../work/job";
import { readText } from "./cells/text";
import { SHEET_LIMITS, SheetRefusal } from "./refusal";

export interface Row {
  /** The number that a spreadsheet shows beside it. */
  position: number;
  /** Up to the last filled one. */
  cells: string[];
  /** With the empty cells after those. */
  width: number;
}

export interface Dialect {
  delimiter: string;
  /** "\n" also reads CRLF, and files that mix the two. */
  newline: "\n" | "\r";
}

const CHARACTERS_PER_STEP = 4096;
/** Excel saves all of a sheet's million-odd rows once they have been formatted. */
const MOST_ROWS_WITH_EMPTY_ONES = 1_100_000;
/** Dashes across the table, or the fence around one copied from a message. */
const RULE = /^(?:[-–—=_]+|```\w*)$/;

/** Gives nothing for an empty row. */
export function rowOf(parsed: readonly string[], position: number): Row | undefined {
  const cells = parsed.map((cell) => cell && readText(cell));
  while (cells[cells.length - 1] === "") cells.pop();
  const isEmpty = cells.every((cell) => cell === "" || RULE.test(cell));
  return isEmpty ? undefined : { position, cells, width: parsed.length };
}

interface ParsedRow {
  cells: string[];
  end: number;
  misquoted: boolean;
}

function parsePiece(piece: string, dialect: Dialect): ParsedRow[] {
  const parsed: ParsedRow[] = [];
  parse<string[]>(piece, {
    ...dialect,
    step: ({ data, meta, errors }) =>
      void parsed.push({ cells: data, end: meta.cursor, misquoted: errors.length > 0 }),
  });
  return parsed;
}

/** Parses a piece at a time. Papa Parse's own chunks copy the rest of the text for each piece. */
export function* parseRows(text: string, dialect: Dialect): Job<Row[]> {
  const rows: Row[] = [];
  let position = 0;
  let size = CHARACTERS_PER_STEP;
  for (let start = 0; start < text.length;) {
    // Papa Parse drops a leading BOM without counting it, and joined files have them inside.
    while (text[start] === "\ufeff") start += 1;
    const parsed = parsePiece(text.slice(start, start + size), dialect);
    const isLast = start + size >= text.length;
    const unfinished = isLast ? undefined : parsed.pop();

    for (const { cells, misquoted } of parsed) {
      position += 1;
      // From a stray quote on, nobody can tell where cells and rows end.
      if (misquoted) throw new SheetRefusal("quote", position);
      const row = rowOf(cells, position);
      if (row && row.cells.length > SHEET_LIMITS.columns) throw new SheetRefusal("tooManyColumns");
      if (row) rows.push(row);
    }
    if (rows.length > SHEET_LIMITS.rows || position > MOST_ROWS_WITH_EMPTY_ONES) {
      throw new SheetRefusal("tooManyRows");
    }
    if (isLast) break;

    const end = parsed.at(-1)?.end ?? 0;
    if (end === 0 && size > SHEET_LIMITS.rowLength) {
      throw new SheetRefusal(unfinished?.misquoted ? "quote" : "rowTooLong", position + 1);
    }
    size = end > 0 ? CHARACTERS_PER_STEP : 2 * size;
    start += end;
    yield start / text.length;
  }
  return rows;
}
