import { unparse } from "papaparse";

import type { Case, CaseField } from "../case/case";
import { writeChips, writeTests } from "../spreadsheet/cells/lists";
import { writeText } from "../spreadsheet/cells/text";
import type { Job } from "../work/job";
import { inSteps } from "../work/steps";
import type { CaseLog } from "./log";
import { printedText, type CaseWords } from "./words";

/** Without it, Excel reads the file in the computer's old code page. */
const BOM = "\ufeff";

function cellOf(record: Case, field: CaseField, words: CaseWords): string {
  // These two are for the spreadsheet to read as a date and a number.
  if (field === "dateSeen" || field === "weightKg") return String(record[field] ?? "");
  if (field === "diagnostics") return writeText(writeTests(record.diagnostics));
  const value = record[field];
  return writeText(Array.isArray(value) ? writeChips(value) : printedText(record, field, words));
}

// Every cell is quoted, for programs that also split at semicolons and tabs.
const linesOf = (rows: string[][]): string => `${unparse(rows, { quotes: true })}\r\n`;

/** The log as the pieces of a CSV file. */
export function* logCsv({ cases, columns }: CaseLog, words: CaseWords): Job<string[]> {
  const chunks = [BOM + linesOf([columns.map((field) => words.field[field])])];
  yield* inSteps(cases, (some) => {
    chunks.push(
      linesOf(some.map((record) => columns.map((field) => cellOf(record, field, words)))),
    );
  });
  return chunks;
}
