import type { Day } from "../case/day";
import { stage, type Job } from "../work/job";
import { DATE_ORDERS, readDay, type DateOrder } from "./cells/dates";
import { DECIMAL_MARKS, readKg, unitIn, type DecimalMark, type WeightUnit } from "./cells/weights";
import { holdsWeightUnits } from "./headings";
import type { Mapping, Target } from "./mapping";
import type { Row } from "./rows";
import { survey, type Findings } from "./survey";
import type { Column, Table } from "./table";

/** How this file writes its dates and weights. */
export interface Conventions {
  dates: Findings<DateOrder, Day>;
  weights: Findings<DecimalMark, number>;
  /** Set when some weight has no unit of its own or in its heading. */
  assumedUnit?: WeightUnit;
}

const BARE_NUMBER = /\d$/;

export function* findConventions(table: Table, mapping: Mapping): Job<Conventions> {
  const columnsFor = (target: Target): Column[] =>
    table.columns.filter((column) => mapping.targets[column.index] === target);
  const cellIn = (row: Row, column: Column): string => row.cells[column.index] ?? "";

  const readingDates = survey(
    table.rows,
    { ways: DATE_ORDERS, columns: columnsFor("dateSeen"), textIn: cellIn, read: readDay },
    (shown) => mapping.dateOrder ?? shown,
  );
  const dates = yield* stage(readingDates, 0, 0.6);

  let assumedUnit: WeightUnit | undefined;
  const columns = columnsFor("weightKg");
  const headingUnits = new Map(columns.map((column) => [column, unitIn(column.heading)]));
  const unitColumn = table.columns.find(
    ({ heading, samples }) => holdsWeightUnits(heading) && samples.every(unitIn),
  );
  function withUnit(row: Row, column: Column): string {
    const cell = cellIn(row, column).normalize("NFKC");
    if (!BARE_NUMBER.test(cell)) return cell;
    const stated = (unitColumn && cellIn(row, unitColumn)) || headingUnits.get(column);
    return `${cell} ${stated ?? (assumedUnit = mapping.weightUnit ?? "kg")}`;
  }
  // 1.250 is taken as written, except in the semicolon files that decimal-comma countries save.
  const byDefault = (doubtful: string[]): DecimalMark | undefined =>
    table.delimiter === ";" || doubtful.some((text) => text.includes(",")) ? undefined : "point";
  const readingWeights = survey(
    table.rows,
    { ways: DECIMAL_MARKS, columns, textIn: withUnit, read: readKg },
    (shown, doubtful) => mapping.decimalMark ?? shown ?? byDefault(doubtful),
  );
  const weights = yield* stage(readingWeights, 0.6, 1);

  return { dates, weights, assumedUnit };
}
