import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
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

function withUnit(heading: string, unit = ""): string {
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
  const samplesByColumn: string[][] = [];
  function sample(cell: string, index: number): void {
    const samples = (samplesByColumn[index] ??= []);
    if (samples.length < SAMPLES && cell && !samples.includes(cell)) samples.push(cell);
  }
  const sorting = eachInSteps(all, (row) => {
    const kind = nonCaseKind(row, header);
    if (kind) table.nonCases.push({ row, kind });
    else {
      table.rows.push(row);
      row.cells.forEach(sample);
    }
  });
  yield* stage(sorting, 0.9, 1);
  if (table.rows.length === 0) throw new SheetRefusal("noRows");

  table.columns = samplesByColumn.flatMap((samples, index) => {
    const heading = (header[index] ?? "").replace(/\s+/g, " ").replace(/ ?:$/, "");
    return samples.length > 0 ? { index, heading: withUnit(heading, units[index]), samples } : [];
  });
  return table;
}
