import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { hasItemBreak } from "./cells/items";
import { findDialect } from "./dialect";
import { findStart } from "./header";
import { holdsUnits, nonCaseKind, type NonCase } from "./nonCases";
import { SheetRefusal } from "./refusal";
import { parseRows, type Row } from "./rows";

export interface Column {
  index: number;
  /** Empty when it has none. */
  heading: string;
  /** Its first few different values. */
  samples: string[];
  /** Whether any of its cells has a semicolon or line break between items. */
  hasItemBreaks: boolean;
}

export interface Table {
  delimiter: string;
  /** How many cells the row of headings has, empty ones included. */
  width: number;
  /** Title rows and the like. */
  above: Row[];
  /** Only those that hold a value. */
  columns: Column[];
  rows: Row[];
  nonCases: { row: Row; kind: NonCase }[];
}

const SAMPLES = 5;

function headingOf(cell = "", unit = ""): string {
  const heading = cell.replace(/\s+/g, " ").replace(/ ?:$/, "");
  const bare = unit.replace(/^[([]|[)\]]$|^-+$/g, "");
  return bare && !heading.endsWith(`(${bare})`) ? `${heading} (${bare})` : heading;
}

/** Finds the table in a file's text, and sets apart the rows that are not cases. */
export function* readTable(file: string): Job<Table> {
  const { dialect, text } = yield* findDialect(file);
  const all = yield* stage(parseRows(text, dialect), 0, 0.9);

  const start = findStart(all);
  const above = all.splice(0, start.index);
  const { cells: header = [], width = Infinity } = (start.hasHeadings && all.shift()) || {};
  const units = (header.length > 1 && all[0] && holdsUnits(all[0]) && all.shift()?.cells) || [];

  const table: Table = {
    delimiter: dialect.delimiter,
    width,
    above,
    columns: [],
    rows: [],
    nonCases: [],
  };
  const columns: Column[] = [];
  function noteCell(cell: string, index: number): void {
    if (!cell) return;
    const column = (columns[index] ??= {
      index,
      heading: headingOf(header[index], units[index]),
      samples: [],
      hasItemBreaks: false,
    });
    if (column.samples.length < SAMPLES && !column.samples.includes(cell))
      column.samples.push(cell);
    column.hasItemBreaks ||= hasItemBreak(cell);
  }
  const isWide = (header.length || (all[0]?.cells.length ?? 0)) > 1;
  const sorting = eachInSteps(all, (row) => {
    const kind = nonCaseKind(row, header, isWide);
    if (kind) table.nonCases.push({ row, kind });
    else {
      table.rows.push(row);
      row.cells.forEach(noteCell);
    }
  });
  yield* stage(sorting, 0.9, 1);
  if (table.rows.length === 0) throw new SheetRefusal("noRows");

  table.columns = columns.filter(Boolean);
  return table;
}
