import type { Case, CaseField } from "../case/case";
import { printedText, type CaseWords } from "./words";
import { wrap } from "./wrap";

/** In CSS pixels: what fits inside the margins of both A4 and Letter, on iOS and on Android. */
export const PAGE = {
  width: 960,
  height: 646,
  font: 10.5,
  line: 14,
  padding: 5,
  numberWidth: 42,
  titleHeight: 64,
  footerHeight: 24,
} as const;

/** The least that each column needs. The fields that are not here hold prose or lists. */
const FACT_WIDTHS: Partial<Record<CaseField, number>> = {
  dateSeen: 78,
  title: 120,
  patientName: 80,
  species: 72,
  breed: 84,
  age: 56,
  sex: 62,
  weightKg: 54,
  status: 62,
};
const PROSE_WIDTH = 112;
const SAMPLED_CASES = 50;
const BOLD_WIDENING = 1.08;

export interface LogLayout {
  columns: { field: CaseField; width: number }[];
  /** Too many columns would be too narrow to read, so prose then runs under its row. */
  below: CaseField[];
}

const total = (numbers: number[]): number => numbers.reduce((sum, number) => sum + number, 0);
const leastWidth = (field: CaseField): number => FACT_WIDTHS[field] ?? PROSE_WIDTH;

/** Shares the spare width among the columns by how much text they hold. */
export function layOut(
  cases: readonly Case[],
  chosen: readonly CaseField[],
  words: CaseWords,
): LogLayout {
  const room = PAGE.width - PAGE.numberWidth;
  const allFit = total(chosen.map(leastWidth)) <= room;
  const fields = chosen.filter((field) => allFit || field in FACT_WIDTHS);

  const stride = Math.ceil(cases.length / SAMPLED_CASES);
  const sample = cases.filter((_, index) => index % stride === 0);
  const wants = fields.map((field) => {
    const characters = total(sample.map((record) => printedText(record, field, words).length));
    const usualWidth = (characters / Math.max(sample.length, 1)) * PAGE.font * 0.6;
    return Math.max(usualWidth - leastWidth(field) / 2, 1);
  });
  const spare = room - total(fields.map(leastWidth));
  return {
    columns: fields.map((field, at) => ({
      field,
      width: leastWidth(field) + Math.floor((spare * (wants[at] ?? 0)) / total(wants)),
    })),
    below: chosen.filter((field) => !fields.includes(field)),
  };
}

export function linesIn(text: string, width: number, isBold = false): string[] {
  return wrap(text, (width - 2 * PAGE.padding) / PAGE.font / (isBold ? BOLD_WIDENING : 1));
}
