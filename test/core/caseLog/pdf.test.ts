import { caseHtml } from "@/core/caseLog/caseHtml";
import { chosenColumns, LOG_COLUMNS } from "@/core/caseLog/log";
import { logHtml } from "@/core/caseLog/logHtml";
import { runAtOnce } from "@/core/work/job";
import { casePageWords, logWords } from "@/i18n/caseLogWords";
import { palettes } from "@/theme/tokens";

import { makeCase } from "../../support/cases";
import { t } from "../../support/sheets";

const STYLE = { language: "en", colors: palettes.light };
const logPage = (cases, columns = chosenColumns(null), filter = {}) =>
  runAtOnce(logHtml({ cases, columns }, logWords(t, cases, filter), STYLE));
const casePage = (record) => caseHtml(record, casePageWords(t, "2026-06-15"), STYLE);
const found = (html, pattern) =>
  [...html.matchAll(pattern)].map((match) => match.slice(1).join(" "));

test("a log numbers its rows and has the header on every page", () => {
  const cases = Array.from({ length: 100 }, () => makeCase({ outcome: "Went home. ".repeat(9) }));
  const pages = logPage(cases).split("<section>").slice(1);
  expect(pages.length).toBeGreaterThan(3);
  pages.forEach((page, at) => {
    expect(page.includes("<th>Date seen</th>")).toBe(page.includes("<td>"));
    expect(page).toContain(`Page ${at + 1} of ${pages.length}`);
  });
  expect(found(pages.join(), /"case"><td>(\d+)/g)).toEqual(cases.map((_, at) => `${at + 1}`));
});

test("a log ends with totals by species and a line for a supervisor's signature", () => {
  const html = logPage(["Dog", "dog", "Dog", "Cat", ""].map((species) => makeCase({ species })));
  const totals = found(html, /<dt>(.*?)<\/dt><dd>(\d+)/g);
  expect(totals).toEqual(["Dog 3", "Cat 1", "Species not recorded 1", "Total 5"]);
  expect(html).toContain("Supervisor's signature");
});

test.each([[chosenColumns(null)], [LOG_COLUMNS]])(
  "a case longer than a page carries on without losing a word: %#",
  (columns) => {
    const words = Array.from({ length: 700 }, (_, n) => `w${n}${n % 7 ? " " : "\n"}`);
    const html = logPage([makeCase({ treatmentPlan: words.join("") })], columns);
    expect(found(html, /\b(w\d+\s)/g)).toEqual(words);
    expect(html).toContain("1, continued");
  },
);

test("what the user wrote stays text, and the page loads nothing", () => {
  const markup = '</title><img src="picture.png"> & <script>';
  const record = makeCase({
    ...Object.fromEntries(["title", "species", "history"].map((field) => [field, markup])),
    tags: [markup],
    diagnostics: [{ id: "1", name: markup, result: markup }],
  });
  for (const html of [logPage([record], LOG_COLUMNS, { tag: markup }), casePage(record)]) {
    expect(html).toContain("&lt;img src=&quot;picture.png&quot;&gt; &amp; &lt;script&gt;");
    expect(html).not.toMatch(/<img|<script|<link|url\(|@import/);
    expect(html).toContain("default-src 'none'");
  }
});

test("one case's page leaves out its empty sections", () => {
  const html = casePage(makeCase({ diagnoses: ["Colic"], lessonsLearned: "Pass a tube early" }));
  expect(found(html, /<h2>(.*?)</g)).toEqual(["Assessment", "Follow-up"]);
});
