import { blankContent, type CaseField } from "../case/case";
import type { Day } from "../case/day";
import type { Conventions } from "./conventions";
import { byHeadingRank, SINGLE_FIELDS, type Mapping } from "./mapping";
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
  const sources = byHeadingRank(columns).flatMap((column) => {
    const target = mapping.targets[column.index] ?? "labelled";
    if (target === "leftOut") return [];
    const into =
      target === "labelled"
        ? undefined
        : {
            field: target,
            isSingle: SINGLE_FIELDS.includes(target),
            place: placerFor(target, column, kept, conventions, latestDay),
          };
    return { index: column.index, label: labelOf(column), into };
  });

  return (row) => {
    const content: Gathered = blankContent();
    const placed: CaseField[] = [];
    const cells: string[] = [];
    const lines: string[] = [];
    const misfits: Misfit[] = [];
    let longTitle = "";

    sources.forEach(({ index, label, into }) => {
      const cell = row.cells[index];
      if (!cell) return;
      cells.push(cell);
      const isFree = into && !(into.isSingle && placed.includes(into.field));
      const value = isFree ? into.place(cell, row, content) : undefined;
      if (into && value !== undefined) {
        (content as Record<CaseField, unknown>)[into.field] = value;
        placed.push(into.field);
        return;
      }
      const line = `${label}: ${cell}`;
      lines.push(line);
      if (into) misfits.push({ position: row.position, line });
      if (into?.field === "title") longTitle = cell;
    });

    content.title ||= makeTitle(content, longTitle, cells);
    if (lines.length > 0) {
      content.history = (content.history ? `${content.history}\n\n` : "") + lines.join("\n");
    }
    return { content, misfits };
  };
}
