import { fits, LIMITS, shorten } from "../case/limits";
import { checkContent, type CaseProblem } from "../case/rules";
import { latestImportDay } from "../import/latestDay";
import { planImport, type ImportPlan } from "../import/plan";
import type { Candidate, Skipped } from "../import/types";
import { caseOf } from "../notebook/storedCase";
import type { Notebook } from "../notebook/types";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import type { NonCase } from "./nonCases";
import type { Sheet } from "./readSheet";
import { rowReader, type Misfit, type RowContext } from "./rowContent";
import type { RowIds } from "./rowIds";

export type RowProblem = CaseProblem | { code: NonCase | "historyFull" | "allLeftOut" | "shifted" };

export interface SheetPlan extends ImportPlan<RowProblem> {
  misfits: Misfit[];
}

/** A CSV never replaces a case, so importing it again undoes no edit. */
export const SHEET_RULE = "keepLocal";

/** An unquoted comma, as in 4,5, gives a row an extra cell and moves the rest along. */
const splitsNumber = (cells: string[]): boolean => /(?:^|\n)\d+\n\d/.test(cells.join("\n"));

/** Changes nothing. Every row of the table becomes a candidate or is skipped with its reason. */
export function* planSheet(
  notebook: Notebook,
  { table, ids, mapping, conventions }: Sheet,
  labelOf: RowContext["labelOf"],
  now: Date,
): Job<SheetPlan> {
  const latestDay = latestImportDay(now);
  const read = rowReader(table.columns, { mapping, conventions, latestDay, labelOf });
  const importedAt = now.toISOString();
  const candidates: Candidate[] = [];
  const allMisfits: Misfit[] = [];
  const skipped = table.nonCases.map(({ row, kind }): Skipped<RowProblem> => {
    const title = shorten(row.cells.filter(Boolean).join(", "), LIMITS.title);
    return { position: row.position, title, problem: { code: kind } };
  });

  let index = 0;
  const reading = eachInSteps(table.rows, (row) => {
    const { position } = row;
    const known = ids[index++] as RowIds;
    const id = (known.length > 1 && known.find((other) => notebook.getCase(other))) || known[0];
    const { content, misfits } = read(row);
    const skip = (problem: RowProblem): void =>
      void skipped.push({ position, title: content.title, problem });
    if (row.cells.length > table.width && (misfits.length > 0 || splitsNumber(row.cells))) {
      return skip({ code: "shifted" });
    }
    if (!content.title) return skip({ code: "allLeftOut" });
    if (!fits(content.history, LIMITS.text)) return skip({ code: "historyFull" });

    content.diagnostics = content.diagnostics.map((test, at) => ({ ...test, id: `${id}-${at}` }));
    const checked = checkContent(content, latestDay);
    if (!checked.ok) return skip(checked.problems[0] as CaseProblem);
    const record = caseOf(checked.value, { id, createdAt: importedAt, updatedAt: importedAt });
    candidates.push({ position, record, undated: true });
    allMisfits.push(...misfits);
  });
  yield* stage(reading, 0, 0.9);
  if (table.nonCases.length > 0) skipped.sort((a, b) => a.position - b.position);

  const plan = yield* stage(planImport(notebook, { candidates, skipped }), 0.9, 1);
  return { ...plan, misfits: allMisfits };
}
