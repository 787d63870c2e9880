import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import type { Row } from "./rows";
import type { Column } from "./table";

/** A cell that can be read in two ways, such as 01/02/2024 or 1,200. */
interface Doubt<Way extends string, Value> {
  position: number;
  cell: string;
  readings: Record<Way, Value>;
  /** Missing while neither the column nor the user has settled it. */
  way: Way | undefined;
}

export interface Findings<Way extends string, Value> {
  /** The first one, if there are any. */
  doubt: Doubt<Way, Value> | undefined;
  /** Nothing for a cell that can't be read, or whose doubt is not settled. */
  valueIn(row: Row, column: Column): Value | undefined;
  readsTwoWays(row: Row, column: Column): boolean;
}

interface Survey<Way extends string, Value> {
  ways: readonly [Way, Way];
  columns: readonly Column[];
  textIn(row: Row, column: Column): string;
  read(text: string, way: Way): Value | undefined;
}

/** Reads each distinct cell both ways. A cell that only one way can read speaks for that way. */
export function* survey<Way extends string, Value>(
  rows: readonly Row[],
  { ways: [one, other], columns, textIn, read }: Survey<Way, Value>,
  settle: (shown: Way | undefined, doubtful: string[]) => Way | undefined,
): Job<Findings<Way, Value>> {
  const values = new Map<string, Value | undefined>();
  const doubts = new Map<string, Omit<Doubt<Way, Value>, "way">>();
  const shown = new Set<Way>();
  for (const column of columns) {
    yield* eachInSteps(rows, (row) => {
      const text = textIn(row, column);
      if (values.has(text)) return;
      const [a, b] = [read(text, one), read(text, other)];
      values.set(text, a ?? b);
      if (a === b) return;
      if (a === undefined || b === undefined) return void shown.add(a === undefined ? other : one);
      const readings = { [one]: a, [other]: b } as Record<Way, Value>;
      const cell = row.cells[column.index] ?? "";
      doubts.set(text, { position: row.position, cell, readings });
    });
  }
  const way = settle(shown.size === 1 ? [...shown][0] : undefined, [...doubts.keys()]);
  doubts.forEach(({ readings }, text) => values.set(text, way ? readings[way] : undefined));
  const [first] = doubts.values();
  return {
    doubt: first && { ...first, way },
    valueIn: (row, column) => values.get(textIn(row, column)),
    readsTwoWays: (row, column) => doubts.size > 0 && doubts.has(textIn(row, column)),
  };
}
