import { blankContent, type CaseField } from "../case/case";
import type { Day } from "../case/day";
import { withNeutering } from "./cells/choices";
import { pairReader } from "./cells/pairs";
import type { Conventions } from "./conventions";
import { holdsNeutering } from "./headings";
import { byHeadingRank, type Mapping } from "./mapping";
import { placerFor, type Gathered } from "./placeCell";
import type { Row } from "./rows";
import type { Column } from "./table";
import { makeTitle } from "./title";

/** A value that did not fit its field, and went to History under its label. */
export interface Misfit {
  position: number;
  line: string;
}

export interface RowContext {
  mapping: Mapping;
  conventions: Conventions;
  latestDay: Day;
  labelOf(column: Column): string;
}

/** The title is empty only when every filled cell of the row is left out. */
type RowReader = (row: Row) => { content: Gathered; misfits: Misfit[] };

export function rowReader(columns: readonly Column[], context: RowContext): RowReader {
  const { mapping, conventions, latestDay, labelOf } = context;
  const kept = columns.filter((column) => mapping.targets[column.index] !== "leftOut");
  const neutering = kept.find(({ heading }) => holdsNeutering(heading));
  const targets = Object.values(mapping.targets);
  const sources = byHeadingRank(kept).map((column) => {
    const field = mapping.targets[column.index] ?? "labelled";
    const into =
      field === "labelled" || field === "leftOut"
        ? undefined
        : {
            field,
            readPair: pairReader(column.heading, field, targets),
            place: placerFor(field, column, conventions, latestDay),
          };
    return { index: column.index, label: labelOf(column), into };
  });

  return (row) => {
    const content: Gathered = blankContent();
    const cells: string[] = [];
    const lines: string[] = [];
    const misfits: Misfit[] = [];
    let longTitle = "";

    sources.forEach(({ index, label, into }) => {
      const cell = row.cells[index];
      if (!cell) return;
      cells.push(cell);
      const pair = into?.readPair?.(cell);
      if (pair) return void Object.assign(content, pair);
      const value = into?.place(cell, row, content);
      if (into && value !== undefined) {
        (content as Record<CaseField, unknown>)[into.field] = value;
        return;
      }
      const line = `${label}: ${cell}`;
      lines.push(line);
      if (into) misfits.push({ position: row.position, line });
      if (into?.field === "title") longTitle = cell;
    });

    if (neutering) content.sex = withNeutering(content.sex, row.cells[neutering.index]);
    content.title ||= makeTitle(content, longTitle, cells);
    if (lines.length > 0) {
      content.history = (content.history ? `${content.history}\n\n` : "") + lines.join("\n");
    }
    return { content, misfits };
  };
}
