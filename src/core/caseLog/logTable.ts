import type { Case } from "../case/case";
import { escapeHtml } from "./html";
import { linesIn, PAGE, type LogLayout } from "./logLayout";
import { heightOf, stripHtml, type Strip } from "./pages";
import { printedText, type CaseWords } from "./words";

const LABEL_WIDTH = 116;
const ROW_SPACING = 2 * PAGE.padding + 1;
const BELOW_SPACING = 4;

export const TABLE_CSS = `
th, td { padding: ${PAGE.padding}px; tab-size: 2 }
th { color: var(--heading); vertical-align: bottom; border-bottom: 2px solid var(--heading) }
tr { break-inside: avoid }
.case td { border-top: 1px solid var(--divider) }
tbody { border-bottom: 1px solid var(--divider) }
td:first-child, .below span { color: var(--quiet) }
.title { color: var(--heading); font-weight: bold }
.below td { padding-top: 0; padding-bottom: ${BELOW_SPACING}px }
.below span { float: left }
.below p { margin-left: ${LABEL_WIDTH}px }`;

export interface LogTable {
  headerHeight: number;
  stripsOf(record: Case, number: number): Strip[];
  noteStrip(note: string): Strip;
  html(rows: string[]): string;
}

export function logTable(
  { columns, below }: LogLayout,
  words: CaseWords & { number: string },
): LogTable {
  const header: Strip = {
    cells: columns.map(({ field, width }) => linesIn(words.field[field], width, true)),
    spacing: ROW_SPACING + 1,
    html: (texts) =>
      [words.number, ...texts].map((text) => `<th>${escapeHtml(text)}</th>`).join(""),
  };
  const widths = [PAGE.numberWidth, ...columns.map(({ width }) => width)]
    .map((width) => `<col style="width: ${((100 * width) / PAGE.width).toFixed(2)}%">`)
    .join("");
  const head = `<colgroup>${widths}</colgroup><thead><tr>${stripHtml(header)}</tr></thead>`;
  const cellHtml = (text: string, at: number): string =>
    `<td${columns[at]?.field === "title" ? ' class="title"' : ""}>${escapeHtml(text)}</td>`;

  function belowStrip(label: string, text: string): Strip {
    return {
      cells: [linesIn(text, PAGE.width - PAGE.numberWidth - LABEL_WIDTH)],
      spacing: BELOW_SPACING,
      html: ([part = ""]) =>
        `<tr class="below"><td></td><td colspan="${columns.length}">` +
        `<span>${escapeHtml(label)}</span><p>${escapeHtml(part)}</p></td></tr>`,
    };
  }

  return {
    headerHeight: heightOf(header),
    html: (rows) => `<table>${head}<tbody>${rows.join("\n")}</tbody></table>`,
    noteStrip: (note) => ({
      cells: [],
      spacing: ROW_SPACING,
      html: () => `<tr><td colspan="${columns.length + 1}">${escapeHtml(note)}</td></tr>`,
    }),
    stripsOf: (record, number) => [
      {
        cells: columns.map(({ field, width }) =>
          linesIn(printedText(record, field, words), width, field === "title"),
        ),
        spacing: ROW_SPACING,
        html: (texts) => `<tr class="case"><td>${number}</td>${texts.map(cellHtml).join("")}</tr>`,
      },
      ...below.flatMap((field) => {
        const text = printedText(record, field, words);
        return text ? belowStrip(words.field[field], text) : [];
      }),
    ],
  };
}
