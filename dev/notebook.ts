// npm run -s notebook -- import|search|similar FILE
// Imports FILE into an empty notebook in memory through the app's own code, then prints the stored
// cases, or answers each line of standard input as the Search screen would.
import { readFile, stat } from "node:fs/promises";
import { basename } from "node:path";
import { createInterface } from "node:readline";

import type { TFunction } from "i18next";

import { planBackup } from "@/core/backup/planBackup";
import { applyImport } from "@/core/import/apply";
import { FileRefusal, readBytes } from "@/core/import/fileText";
import type { ImportPlan } from "@/core/import/plan";
import type { ConflictRule } from "@/core/import/types";
import { openNotebook } from "@/core/notebook/notebook";
import { createSearchEngine } from "@/core/search/engine";
import type { SearchEngine, SearchResults } from "@/core/search/types";
import { planSheet, SHEET_RULE } from "@/core/spreadsheet/planSheet";
import { readSheet } from "@/core/spreadsheet/readSheet";
import { SheetRefusal } from "@/core/spreadsheet/refusal";
import { runAtOnce } from "@/core/work/job";
import { createI18n } from "@/i18n";
import { describeEntryProblem, describeRefusal } from "@/i18n/backupProblem";
import {
  columnLabel,
  describeDoubts,
  describeRowProblem,
  describeSheetRefusal,
} from "@/i18n/sheetProblem";

import { createMapStore } from "./standIns/mapStore";

interface Skipped {
  position: number;
  reason: string;
}

const MAX_HITS = 500;

const { t } = createI18n();
const notebook = openNotebook(createMapStore());

const isSpreadsheet = (path = ""): boolean => /\.(?:[ct]sv|xls[xm]?|ods|numbers)$/i.test(path);

function apply<Problem>(
  plan: ImportPlan<Problem>,
  rule: ConflictRule,
  describe: (t: TFunction, problem: Problem) => string,
): Skipped[] {
  runAtOnce(applyImport(notebook, plan, rule));
  return plan.incoming.skipped.map(({ position, problem }) => ({
    position,
    reason: describe(t, problem),
  }));
}

function importSheet(bytes: Uint8Array): Skipped[] {
  const sheet = runAtOnce(readSheet(bytes));
  const open = describeDoubts(t, sheet.conventions).find((doubt) => !doubt.way);
  if (open) {
    const fix = t(`spreadsheet.question.fix.${open.subject}`);
    throw new Error(`${open.question}\n${open.example} ${fix}`);
  }
  const plan = planSheet(notebook, sheet, (column) => columnLabel(t, column), new Date());
  return apply(runAtOnce(plan), SHEET_RULE, describeRowProblem);
}

async function importFile(path: string): Promise<Skipped[]> {
  const file = { uri: path, name: basename(path), size: (await stat(path)).size };
  const bytes = await readBytes({ read: ({ uri }) => readFile(uri) }, file);
  if (isSpreadsheet(path)) return importSheet(bytes);
  const plan = runAtOnce(planBackup(notebook, bytes, new Date()));
  return apply(plan, "keepNewer", describeEntryProblem);
}

function findSimilar(engine: SearchEngine, id: string): SearchResults {
  const record = notebook.getCase(id);
  if (!record) throw new Error(`There is no case ${id}`);
  return engine.search(engine.similarQuery(record), (other) => other.id !== id);
}

async function main([verb = "", path]: string[]): Promise<void> {
  if (!path || !["import", "search", "similar"].includes(verb)) {
    throw new Error("Usage: npm run -s notebook -- import|search|similar FILE");
  }
  const skipped = await importFile(path);
  const { cases, synonymGroups } = notebook.getState();
  if (verb === "import") return console.log(JSON.stringify({ cases, skipped }));

  const engine = createSearchEngine();
  engine.setUserSynonyms(synonymGroups);
  for (const record of cases) engine.put(record);
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    const results = verb === "search" ? engine.search(line) : findSimilar(engine, line.trim());
    const hits = results.top(MAX_HITS).map(({ record, score }) => ({ id: record.id, score }));
    console.log(JSON.stringify(hits));
  }
}

function messageOf(error: Error): string {
  if (!(error instanceof FileRefusal || error instanceof SheetRefusal)) return error.message;
  const { title, cause } =
    error instanceof SheetRefusal || isSpreadsheet(process.argv[3])
      ? describeSheetRefusal(t, error)
      : describeRefusal(t, error.code);
  return `${title}\n${cause}`;
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
