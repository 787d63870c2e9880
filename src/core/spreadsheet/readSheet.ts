import { decodeText } from "../import/fileText";
import { stage, type Job } from "../work/job";
import { findConventions, type Conventions } from "./conventions";
import { guessMapping, type Mapping } from "./mapping";
import { refuseOtherFormats } from "./refusal";
import { rowIds, type RowIds } from "./rowIds";
import { readTable, type Table } from "./table";

/** A CSV file, with the mapping that it is to be read by. */
export interface Sheet {
  table: Table;
  /** In the order of the table's rows. */
  ids: readonly RowIds[];
  mapping: Mapping;
  conventions: Conventions;
}

/** Reads a file and guesses its mapping. Throws a `SheetRefusal` or a `FileRefusal`. */
export function* readSheet(bytes: Uint8Array): Job<Sheet> {
  refuseOtherFormats(bytes);
  const text = yield* stage(decodeText(bytes), 0, 0.2);
  const table = yield* stage(readTable(text), 0.2, 0.55);
  const mapping = guessMapping(table.columns);
  const conventions = yield* stage(findConventions(table, mapping), 0.55, 0.65);
  const ids = yield* stage(rowIds(table, mapping, conventions), 0.65, 1);
  return { table, ids, mapping, conventions };
}

export function* remap(sheet: Sheet, mapping: Mapping): Job<Sheet> {
  return { ...sheet, mapping, conventions: yield* findConventions(sheet.table, mapping) };
}
