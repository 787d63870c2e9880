import type { CaseContent, CaseField } from "../case/case";
import { isFilled, SECTION_FIELDS, SECTIONS, type Section } from "../case/sections";
import { escapeHtml, htmlDocument, type PrintStyle } from "./html";
import { printedText, type CaseWords } from "./words";

export interface CasePageWords extends CaseWords {
  section: Record<Section, string>;
  footer: string;
}

/** These are short, and stand side by side under the title. */
const FACT_SECTIONS: readonly Section[] = ["basics", "patient"];

const CSS = `
body { padding: 0 16px; font-size: 12.5px; line-height: 1.5 }
h1 { padding: 8px 0 12px; font-size: 26px; line-height: 1.2; border-bottom: 2px solid var(--heading) }
.facts { padding: 4px 0 14px }
.facts div { display: inline-block; width: 25%; padding: 10px 12px 0 0; vertical-align: top }
.facts dt { color: var(--quiet); font-size: 10.5px }
.facts dd { font-weight: bold; white-space: pre-wrap }
section { padding-bottom: 10px }
h2 { padding: 12px 0 4px; border-top: 1px solid var(--divider); break-after: avoid }
th, td { padding: 4px 0 }
th { width: 25%; padding-right: 12px; color: var(--quiet); font-weight: normal }
li { display: inline-block; max-width: 100%; margin: 0 5px 4px 0; padding: 0 9px;
  border: 1px solid var(--divider); border-radius: 11px }
footer { padding-top: 10px; border-top: 1px solid var(--divider); color: var(--quiet); font-size: 10px }`;

const row = (label: string, html: string): string =>
  `<tr><th>${escapeHtml(label)}</th><td>${html}</td></tr>`;

function fieldRows(content: CaseContent, field: CaseField, words: CaseWords): string {
  if (field === "diagnostics") {
    return content.diagnostics.map((test) => row(test.name, escapeHtml(test.result))).join("");
  }
  const value = content[field];
  const html = Array.isArray(value)
    ? `<ul>${value.map((chip) => `<li>${escapeHtml(chip)}</li>`).join("")}</ul>`
    : escapeHtml(printedText(content, field, words));
  return row(words.field[field], html);
}

/** One case as a page to print in portrait. Empty fields and sections are left out. */
export function caseHtml(content: CaseContent, words: CasePageWords, style: PrintStyle): string {
  const filledIn = (section: Section): CaseField[] =>
    SECTION_FIELDS[section].filter((field) => field !== "title" && isFilled(content, field));

  const facts = FACT_SECTIONS.flatMap(filledIn).map((field) => {
    const value = escapeHtml(printedText(content, field, words));
    return `<div><dt>${escapeHtml(words.field[field])}</dt><dd>${value}</dd></div>`;
  });
  const sections = SECTIONS.filter((section) => !FACT_SECTIONS.includes(section)).map((section) => {
    const rows = filledIn(section).map((field) => fieldRows(content, field, words));
    const heading = `<h2>${escapeHtml(words.section[section])}</h2>`;
    return rows.length > 0 ? `<section>${heading}<table>${rows.join("")}</table></section>` : "";
  });
  const body = `<h1>${escapeHtml(content.title)}</h1><dl class="facts">${facts.join("")}</dl>
${sections.join("\n")}<footer>${escapeHtml(words.footer)}</footer>`;
  return htmlDocument(content.title, style, CSS, body);
}
