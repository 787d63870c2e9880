import { applyImport } from "@/core/import/apply";
import { openNotebook } from "@/core/notebook/notebook";
import { planSheet, SHEET_RULE } from "@/core/spreadsheet/planSheet";
import { readSheet, remap } from "@/core/spreadsheet/readSheet";
import { runAtOnce } from "@/core/work/job";
import { createI18n } from "@/i18n";
import { columnLabel } from "@/i18n/sheetProblem";

import { createMemoryStore } from "./memoryStore";

export const { t } = createI18n();

const NOW = new Date(2026, 5, 15, 12);

export const sheetOf = (file) => runAtOnce(readSheet(Buffer.from(file)));

/** Imports a CSV on 15 June 2026. `cases` are the file's, in the order of its rows. */
export function importCsv(file, choices = {}, notebook = openNotebook(createMemoryStore())) {
  const guessed = sheetOf(file);
  const targets = { ...guessed.mapping.targets, ...choices.targets };
  const sheet = runAtOnce(remap(guessed, { ...choices, targets }));
  const plan = runAtOnce(planSheet(notebook, sheet, (column) => columnLabel(t, column), NOW));
  const { counts, undo } = runAtOnce(applyImport(notebook, plan, SHEET_RULE));
  const { candidates, skipped } = plan.incoming;
  const cases = candidates.map(({ record }) => record);
  return { cases, skipped, misfits: plan.misfits, counts, undo, notebook };
}
