import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { escapeHtml, htmlDocument, type PrintStyle } from "./html";
import type { CaseLog } from "./log";
import { CLOSING_CSS, closingOf, type ClosingWords } from "./logClosing";
import { layOut, PAGE } from "./logLayout";
import { logTable, TABLE_CSS } from "./logTable";
import { createPager } from "./pages";
import type { CaseWords } from "./words";

export interface LogWords extends CaseWords, ClosingWords {
  title: string;
  /** Which cases these are: their count, dates and filter. */
  scope: string;
  keptBy: string;
  number: string;
  continued(number: number): string;
  page(page: number, pages: number): string;
}

const CSS = `
body { min-width: ${PAGE.width}px; font-size: ${PAGE.font}px; line-height: ${PAGE.line}px }
section { position: relative; min-height: ${PAGE.height}px; padding-bottom: ${PAGE.footerHeight}px }
section + section { break-before: page }
header { display: flex; justify-content: space-between; align-items: flex-end;
  min-height: ${PAGE.titleHeight}px; padding-bottom: 14px; color: var(--quiet); font-size: 12px }
h1 { font-size: 24px; line-height: 34px }
header > p { flex: none; width: 300px; margin-left: 24px; padding-bottom: 2px;
  border-bottom: 1px solid var(--body) }
footer { position: absolute; bottom: 0; width: 100%; display: flex; justify-content: space-between;
  color: var(--quiet); font-size: 9.5px }${TABLE_CSS}${CLOSING_CSS}`;

/** The log as a page to print in landscape. */
export function* logHtml(
  { cases, columns }: CaseLog,
  words: LogWords,
  style: PrintStyle,
): Job<string> {
  const table = logTable(layOut(cases, columns, words), words);
  const room = PAGE.height - PAGE.footerHeight - table.headerHeight;
  const pager = createPager(room, room - PAGE.titleHeight);
  let number = 0;
  const paging = eachInSteps(cases, (record) => {
    number += 1;
    pager.add(table.stripsOf(record, number), () => table.noteStrip(words.continued(number)));
  });
  yield* stage(paging, 0, 0.9);

  const closing = closingOf(cases, words);
  const pages = pager.hasRoom(closing.height) ? pager.pages : [...pager.pages, []];
  const [title, scope, keptBy] = [words.title, words.scope, words.keptBy].map(escapeHtml);
  const header = `<header><div><h1>${title}</h1><p>${scope}</p></div><p>${keptBy}</p></header>`;
  let body = "";
  let page = 0;
  const writing = eachInSteps(pages, (rows) => {
    page += 1;
    body += `<section>${page === 1 ? header : ""}${rows.length > 0 ? table.html(rows) : ""}
${page === pages.length ? closing.html : ""}
<footer><p>${title} · ${scope}</p><p>${escapeHtml(words.page(page, pages.length))}</p></footer>
</section>`;
  });
  yield* stage(writing, 0.9, 1);
  return htmlDocument(words.title, style, CSS, body);
}
