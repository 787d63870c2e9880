import { derivedCaseId } from "../case/ids";
import type { Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { readSex, readStatus } from "./cells/choices";
import type { Conventions } from "./conventions";
import { headingKey } from "./headings";
import type { Mapping, Target } from "./mapping";
import type { Findings } from "./survey";
import type { Table } from "./table";

/**
 * A row's id, and then any it had if it was imported while the sheet was too short to settle a cell
 * such as 01/02/2024.
 */
export type RowIds = [string, ...string[]];

const KEYWORDS: Partial<Record<Target, (cell: string) => string | undefined>> = {
  sex: readSex,
  status: readStatus,
};

/**
 * Ids come from a row's cells and, among identical rows, its order. Cells count by what they mean,
 * so a table saved another way keeps its ids. They are read by the app's guess, never by the user's
 * mapping, so other choices on a second import add nothing either.
 */
export function* rowIds(table: Table, guess: Mapping, conventions: Conventions): Job<RowIds[]> {
  const surveys: Partial<Record<Target, Findings<string, string | number>>> = {
    dateSeen: conventions.dates,
    weightKg: conventions.weights,
  };
  const sources = table.columns.map((column) => {
    const target = guess.targets[column.index] ?? "labelled";
    const byHeading = target === "labelled" || target === "diagnostics";
    const name = byHeading ? headingKey(column.heading) : target;
    return { column, name, findings: surveys[target], readKeyword: KEYWORDS[target] };
  });

  const timesSeen = new Map<string, number>();
  function idOf(parts: string[]): string {
    const id = derivedCaseId(parts.sort());
    const earlier = timesSeen.get(id) ?? 0;
    timesSeen.set(id, earlier + 1);
    return earlier === 0 ? id : derivedCaseId([id, earlier]);
  }

  const ids: RowIds[] = [];
  yield* eachInSteps(table.rows, (row) => {
    const readings: string[][] = [[]];
    sources.forEach(({ column, name, findings, readKeyword }) => {
      const cell = row.cells[column.index];
      if (!cell) return;
      const meaning = String(findings?.valueIn(row) ?? readKeyword?.(cell) ?? cell);
      const unsettled =
        meaning !== cell &&
        findings?.readsTwoWays(row) &&
        readings.map((parts) => parts.concat(`${name}=${cell}`));
      readings.forEach((parts) => parts.push(`${name}=${meaning}`));
      if (unsettled) readings.push(...unsettled);
    });
    ids.push(readings.map(idOf) as RowIds);
  });
  return ids;
}
