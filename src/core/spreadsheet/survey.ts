import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import type { Row } from "./rows";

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
  valueIn(row: Row): Value | undefined;
  readsTwoWays(row: Row): boolean;
}

interface Survey<Way extends string, Value> {
  ways: readonly [Way, Way];
  cellIn(row: Row): string;
  /** The cell with whatever else it takes to read it, such as its unit. */
  textIn(row: Row): string;
  read(text: string, way: Way): Value | undefined;
}

/** Reads each distinct cell both ways. A cell that only one way can read speaks for that way. */
export function* survey<Way extends string, Value>(
  rows: readonly Row[],
  { ways: [one, other], cellIn, textIn, read }: Survey<Way, Value>,
  settle: (shown: Way | undefined, doubtful: string[]) => Way | undefined,
): Job<Findings<Way, Value>> {
  const values = new Map<string, Value | undefined>();
  const doubts = new Map<string, Omit<Doubt<Way, Value>, "way">>();
  const shown = new Set<Way>();
  yield* eachInSteps(rows, (row) => {
    const text = textIn(row);
    if (values.has(text)) return;
    const [a, b] = [read(text, one), read(text, other)];
    values.set(text, a ?? b);
    if (a === b) return;
    if (a === undefined || b === undefined) return void shown.add(a === undefined ? other : one);
    const readings = { [one]: a, [other]: b } as Record<Way, Value>;
    doubts.set(text, { position: row.position, cell: cellIn(row), readings });
  });
  const way = settle(shown.size === 1 ? [...shown][0] : undefined, [...doubts.keys()]);
  doubts.forEach(({ readings }, text) => values.set(text, way ? readings[way] : undefined));
  const [first] = doubts.values();
  return {
    doubt: first && { ...first, way },
    valueIn: (row) => values.get(textIn(row)),
    readsTwoWays: (row) => doubts.size > 0 && doubts.has(textIn(row)),
  };
}
