import type { Case } from "../case/case";
import { shorten } from "../case/limits";
import { countBySpecies } from "../library/tally";
import { escapeHtml } from "./html";

export interface ClosingWords {
  totals: string;
  total: string;
  noSpecies: string;
  signOff: string;
  /** What goes under each line to write on. */
  signatureLines: readonly string[];
}

const TOTALS_PER_LINE = 4;
const TOTAL_HEIGHT = 22;
const LONGEST_SPECIES = 32;
const FIXED_HEIGHT = 160;

export const CLOSING_CSS = `
.closing h2 { padding: 22px 0 4px; break-after: avoid }
.totals div { display: inline-flex; justify-content: space-between; width: 23%; margin-right: 2%;
  padding: 4px 0 3px; border-bottom: 1px solid var(--divider) }
.totals dd, .totals div:last-child { font-weight: bold }
.signing { break-inside: avoid }
.signing p { display: inline-block; width: 31%; margin: 44px 2% 0 0; padding-top: 4px;
  border-top: 1px solid var(--body); color: var(--quiet) }`;

/** The end of a log: its totals by species, and the lines for a supervisor. */
export function closingOf(
  cases: readonly Case[],
  words: ClosingWords,
): { html: string; height: number } {
  const totals = [
    ...countBySpecies(cases).map(({ label, count }) => ({
      label: label || words.noSpecies,
      count,
    })),
    { label: words.total, count: cases.length },
  ].map(
    ({ label, count }) =>
      `<div><dt>${escapeHtml(shorten(label, LONGEST_SPECIES))}</dt><dd>${count}</dd></div>`,
  );
  const lines = words.signatureLines.map((label) => `<p>${escapeHtml(label)}</p>`);
  return {
    height: FIXED_HEIGHT + Math.ceil(totals.length / TOTALS_PER_LINE) * TOTAL_HEIGHT,
    html: `<div class="closing">
<h2>${escapeHtml(words.totals)}</h2><dl class="totals">${totals.join("")}</dl>
<div class="signing"><h2>${escapeHtml(words.signOff)}</h2>${lines.join("")}</div></div>`,
  };
}
