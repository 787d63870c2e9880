const FORMULA = /^(?:[=+\-@＝＋－＠]|#[A-Z/0]+[!?]?$)/;
const MONTH = "(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}";
/** What Excel turns into a number, date, time or truth value: 007, 3/6, 1e5, 5 pm, Mar 3, TRUE. */
const CONVERTED = new RegExp(
  `^(?:true|false|(?=.*\\d)(?:[\\d\\s.,:/%$£€()+-]|e(?=[+-]?\\d)|[ap]m?$|${MONTH})+)$`,
  "i",
);
const LONGEST_CONVERTED = 40;
/** Excel shows these just as they were typed. */
const SHORT_WHOLE_NUMBER = /^(?:0|[1-9]\d{0,8})$/;

const UNUSUAL_CHARACTER = /[^\n -~]/;
/** The word joiner, which is invisible. A pair of them says that the spacing between is meant. */
const VERBATIM = "\u2060";

function needsApostrophe(text: string): boolean {
  const bare = text[0] === "'" ? text.replace(/^'+/, "") : text;
  if (FORMULA.test(bare)) return true;
  return bare.length <= LONGEST_CONVERTED && CONVERTED.test(bare) && !SHORT_WHOLE_NUMBER.test(bare);
}

/** Evens out what depends on the program that saved the file, not on what was typed. */
function tidy(text: string): string {
  if (!UNUSUAL_CHARACTER.test(text)) return text.trim();
  return text
    .replace(/\r\n?/g, "\n")
    .replace(/[\0\u00a0\u202f]/g, " ")
    .normalize("NFC")
    .trim();
}

/** Text as a cell that a spreadsheet keeps as text, and that `readText` gives back exactly. */
export function writeText(text: string): string {
  if (text[0] === VERBATIM || tidy(text) !== text) return `${VERBATIM}${text}${VERBATIM}`;
  return needsApostrophe(text) ? `'${text}` : text;
}

export function readText(cell: string): string {
  const text = cell.trim();
  if (text[0] === VERBATIM && text.endsWith(VERBATIM)) return text.slice(1, -1);
  return tidy(text[0] === "'" && needsApostrophe(text) ? text.slice(1) : text);
}

const PLACEHOLDER =
  /^(?:[-–—?./_ ]+|#?n[/.]?a|n\/[dk]|none|nil|null|unknown|tb[acd]|not (?:applicable|done|known))\.?$/i;

/** What people type to say that they have nothing to put in a cell. */
export const isPlaceholder = (text: string): boolean => PLACEHOLDER.test(text);

/** The lower-case words of a heading or keyword: "Wt.(KG)" and "wt_kg" both give "wt kg". */
export function wordsOf(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/['’]s\b|\(e?s\)/g, "")
    .replace(/[^a-z0-9\u00c0-\u1fff\u2640-\uffff]+/g, " ")
    .trim();
}
