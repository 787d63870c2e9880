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

const cellsOf =
  (column: Column | undefined) =>
  (row: Row): string =>
    (column && row.cells[column.index]) ?? "";

export function* findConventions(table: Table, mapping: Mapping): Job<Conventions> {
  const columnFor = (target: Target): Column | undefined =>
    table.columns.find((column) => mapping.targets[column.index] === target);

  const dateIn = cellsOf(columnFor("dateSeen"));
  const readingDates = survey(
    table.rows,
    { ways: DATE_ORDERS, cellIn: dateIn, textIn: dateIn, read: readDay },
    (shown) => mapping.dateOrder ?? shown,
  );
  const dates = yield* stage(readingDates, 0, 0.6);

  let assumedUnit: WeightUnit | undefined;
  const weightColumn = columnFor("weightKg");
  const weightIn = cellsOf(weightColumn);
  const headingUnit = unitIn(weightColumn?.heading ?? "");
  const unitBeside = cellsOf(
    table.columns.find(
      ({ heading, samples }) => holdsWeightUnits(heading) && samples.every(unitIn),
    ),
  );
  function withUnit(row: Row): string {
    const cell = weightIn(row).normalize("NFKC");
    if (!BARE_NUMBER.test(cell)) return cell;
    const stated = unitBeside(row) || headingUnit;
    return `${cell} ${stated ?? (assumedUnit = mapping.weightUnit ?? "kg")}`;
  }
  // 1.250 is taken as written, except in the semicolon files that decimal-comma countries save.
  const byDefault = (doubtful: string[]): DecimalMark | undefined =>
    table.delimiter === ";" || doubtful.some((text) => text.includes(",")) ? undefined : "point";
  const readingWeights = survey(
    table.rows,
    { ways: DECIMAL_MARKS, cellIn: weightIn, textIn: withUnit, read: readKg },
    (shown, doubtful) => mapping.decimalMark ?? shown ?? byDefault(doubtful),
  );
  const weights = yield* stage(readingWeights, 0.6, 1);

  return { dates, weights, assumedUnit };
}
