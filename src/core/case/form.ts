import { CHIP_FIELDS, type CaseContent, type ChipField, type DiagnosticTest } from "./case";
import { splitChips, uniqueChips } from "./chips";
import type { Day } from "./day";
import { readDecimal } from "./decimal";
import { checkContent, type CaseProblem, type Checked } from "./rules";
import { FIELD_ORDER } from "./sections";

/** The editor's state: a case exactly as typed, which may break any rule. */
export interface CaseForm extends Omit<CaseContent, "weightKg"> {
  weightText: string;
  /** Text typed in a chip field that has not become a chip yet. */
  pendingChips: Partial<Record<ChipField, string>>;
}

export type FormProblem =
  | CaseProblem
  | { field: "weightKg"; code: "weightUnreadable" }
  | { field: "weightKg"; code: "weightAmbiguous"; asDecimal: number; asThousands: number };

export function formOf(content: CaseContent): CaseForm {
  const entries = FIELD_ORDER.map((field) => [field, content[field]]);
  const { weightKg, ...typed } = Object.fromEntries(entries) as CaseContent;
  return { ...typed, weightText: weightKg === null ? "" : String(weightKg), pendingChips: {} };
}

function trimmed<Fields extends object>(fields: Fields): Fields {
  const entries = Object.entries(fields).map(([name, value]: [string, unknown]) => [
    name,
    typeof value === "string" ? value.trim() : value,
  ]);
  return Object.fromEntries(entries) as Fields;
}

const isUsed = (row: DiagnosticTest): boolean => `${row.name}${row.result}`.trim() !== "";

/** What the form would save, whether or not the rules allow it. */
export function contentOf(form: CaseForm): CaseContent {
  const { weightText, pendingChips, ...typed } = trimmed(form);
  const weight = readDecimal(weightText);
  const content: CaseContent = {
    ...typed,
    weightKg: weight.kind === "number" ? weight.value : null,
    diagnostics: typed.diagnostics.filter(isUsed).map(trimmed),
  };
  for (const field of CHIP_FIELDS) {
    content[field] = uniqueChips([...typed[field], ...splitChips(pendingChips[field] ?? "")]);
  }
  return content;
}

function weightProblems(weightText: string): FormProblem[] {
  const weight = readDecimal(weightText);
  if (weightText.trim() === "" || weight.kind === "number") return [];
  if (weight.kind === "unreadable") return [{ field: "weightKg", code: "weightUnreadable" }];
  const { asDecimal, asThousands } = weight;
  return [{ field: "weightKg", code: "weightAmbiguous", asDecimal, asThousands }];
}

/** Problems come in the order of the form, so that the first is the one to scroll to. */
export function checkForm(form: CaseForm, latestDay: Day): Checked<CaseContent, FormProblem> {
  const checked = checkContent(contentOf(form), latestDay);
  // Blank rows are not saved, so the rules count rows differently from the form.
  const usedRows = form.diagnostics.flatMap((row, index) => (isUsed(row) ? [index] : []));
  const broken = (checked.ok ? [] : checked.problems).map((problem) =>
    problem.field === "diagnostics" && problem.index !== undefined
      ? { ...problem, index: usedRows[problem.index] }
      : problem,
  );
  const problems = [...broken, ...weightProblems(form.weightText)].sort(
    (a, b) => FIELD_ORDER.indexOf(a.field) - FIELD_ORDER.indexOf(b.field),
  );
  return problems.length > 0 ? { ok: false, problems } : checked;
}

/** Too much was typed or pasted. That is worth saying at once; other problems wait for Save. */
export function isOverLimit({ code }: FormProblem): boolean {
  return ["titleTooLong", "textTooLong", "chipLength", "tooManyChips"].includes(code);
}
