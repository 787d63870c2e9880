import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { findDialect } from "./dialect";
import { findStart } from "./header";
import { SheetRefusal } from "./refusal";
import { parseRows, type Row } from "./rows";

export interface Column {
  index: number;
  /** Empty when it has none. */
  heading: string;
  /** Its first few different values. */
  samples: string[];
}

export type NonCase = "totals" | "repeatedHeadings";

export interface Table {
  delimiter: string;
  /** Title rows and the like. */
  above: Row[];
  /** Only those that hold a value. */
  columns: Column[];
  rows: Row[];
  nonCases: { row: Row; kind: NonCase }[];
}

const SAMPLES = 5;
const UNIT =
  /^[([]?(?:kgs?|lbs?|g|oz|y|yrs?|years|months|weeks|days|[dmy]+(?:\W[dmy]+){2})[)\]]?$/i;
const LONGEST_UNIT = 12;
const TOTAL =
  /^(?:(?:grand |sub-?)?totals?(?: cases)?|sum|average|mean|count)\W*(?:\d+(?: cases)?)?$/i;
const FIGURE = /^\W*(?:\d[\d\W]*(?:cases|kg|lbs?)?)?$/i;

function holdsUnits({ cells }: Row): boolean {
  const units = cells.filter((cell) => UNIT.test(cell) || /^[([].*[)\]]$/.test(cell));
  const words = cells.filter((cell) => cell.length > 3 && !units.includes(cell));
  const isShort = cells.every((cell) => cell.length <= LONGEST_UNIT && !/\d/.test(cell));
  return isShort && units.length > 0 && words.length === 0;
}

function holdsTotals({ cells }: Row): boolean {
  return (
    cells.every((cell) => cell.length < 30 && (FIGURE.test(cell) || TOTAL.test(cell))) &&
    cells.some((cell) => TOTAL.test(cell))
  );
}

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
  const header = (start.hasHeadings && all.shift()?.cells) || [];
  const units = (header.length > 1 && all[0] && holdsUnits(all[0]) && all.shift()?.cells) || [];
  const repeatsHeader = ({ cells }: Row): boolean =>
    cells.length === header.length && cells.every((cell, index) => cell === header[index]);

  const table: Table = { delimiter: dialect.delimiter, above, columns: [], rows: [], nonCases: [] };
  const samplesByColumn: string[][] = [];
  function sample(cell: string, index: number): void {
    const samples = (samplesByColumn[index] ??= []);
    if (samples.length < SAMPLES && cell && !samples.includes(cell)) samples.push(cell);
  }
  const sorting = eachInSteps(all, (row) => {
    if (repeatsHeader(row)) table.nonCases.push({ row, kind: "repeatedHeadings" });
    else if (holdsTotals(row)) table.nonCases.push({ row, kind: "totals" });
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
