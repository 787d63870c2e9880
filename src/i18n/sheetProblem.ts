import type { TFunction } from "i18next";

import { LIMITS } from "@/core/case/limits";
import { FileRefusal } from "@/core/import/fileText";
import type { DateOrder } from "@/core/spreadsheet/cells/dates";
import type { DecimalMark } from "@/core/spreadsheet/cells/weights";
import type { Conventions } from "@/core/spreadsheet/conventions";
import type { RowProblem } from "@/core/spreadsheet/planSheet";
import { SHEET_LIMITS, SheetRefusal } from "@/core/spreadsheet/refusal";
import type { Column, Table } from "@/core/spreadsheet/table";

import { describeCaseProblem } from "./caseProblem";
import { formatDay } from "./dates";

export function columnLabel(t: TFunction, column: Column): string {
  return column.heading || t("spreadsheet.column", { number: column.index + 1 });
}

export function rowCount(t: TFunction, table: Table): string {
  return t("spreadsheet.rowCount", { count: table.rows.length + table.nonCases.length });
}

export function describeRowProblem(t: TFunction, problem: RowProblem): string {
  if ("field" in problem) return describeCaseProblem(t, problem);
  return t(`spreadsheet.problem.${problem.code}`, { limits: LIMITS });
}

function fileCause(error: unknown): "tooLarge" | "empty" | "notUtf8" | "unreadable" {
  if (!(error instanceof FileRefusal)) return "unreadable";
  const { code } = error;
  return code === "tooLarge" || code === "empty" || code === "unreadable" ? code : "notUtf8";
}

export function describeSheetRefusal(
  t: TFunction,
  error: unknown,
): { title: string; cause: string } {
  const { code, row } = error instanceof SheetRefusal ? error : { code: fileCause(error), row: 0 };
  return {
    title: t(`spreadsheet.refusal.${code}.title`, { row, limits: SHEET_LIMITS }),
    cause: t(`spreadsheet.refusal.${code}.cause`),
  };
}

type Way = DateOrder | DecimalMark;

interface WordedDoubt {
  subject: "dateOrder" | "decimalMark";
  question: string;
  example: string;
  way: Way | undefined;
  options: { value: Way; label: string }[];
}

/** The cells that can be read in two ways, each as a question. One with no `way` must be asked. */
export function describeDoubts(t: TFunction, conventions: Conventions): WordedDoubt[] {
  return (["dateOrder", "decimalMark"] as const).flatMap((subject) => {
    const { doubt } = subject === "dateOrder" ? conventions.dates : conventions.weights;
    if (!doubt) return [];
    const [one = "", other = ""] = Object.values<string | number>(doubt.readings).map((value) =>
      typeof value === "string" ? formatDay(value) : t("cases.weight", { kg: value }),
    );
    const options = (Object.keys(doubt.readings) as Way[]).map((value) => ({
      value,
      label: t(`spreadsheet.question.way.${value}`),
    }));
    const { position, cell, way } = doubt;
    const example = t("spreadsheet.question.where", { position, cell, one, other });
    return { subject, question: t(`spreadsheet.question.${subject}`), example, way, options };
  });
}
