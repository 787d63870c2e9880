import { parse } from "papaparse";

import type { Job } from "../work/job";
import { findStart, headerScore, OPENING_ROWS } from "./header";
import { rowOf, type Dialect } from "./rows";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_CHARACTERS = 16 * 1024;
/** Excel takes this first line as an instruction, and does not show it as a row. */
const SEPARATOR_LINE = /^"?sep=(.)"?[,;\t]*(?:\r\n?|\n)/i;

interface Trial {
  dialect: Dialect;
  score: number;
  /** Typed by hand, with a space after each separator. */
  spaced: boolean;
}

function tryDialect(sample: string, dialect: Dialect): Trial {
  const { data } = parse<string[]>(sample, { ...dialect, preview: OPENING_ROWS });
  const rows = data.flatMap((cells, index) => rowOf(cells, index) ?? []);
  const header = rows[findStart(rows).index];
  if (!header) return { dialect, score: 0, spaced: false };
  const spaced = data[header.position]?.slice(1).some((cell) => cell[0] === " ") ?? false;
  return { dialect, score: headerScore(header) + Math.min(header.cells.length, 2), spaced };
}

/** In `Rex, "itchy, sore"` the space would hide the opening quote from the parser. */
function closeUpQuotes(text: string, delimiter: string): string {
  const beforeQuote = `[${delimiter}] +(?="(?:"")*[^"]|""(?:[${delimiter}]|$))`;
  return text.replace(new RegExp(beforeQuote, "gm"), delimiter);
}

/**
 * Takes the separator that gives the most known headings. Counting separators, as Papa Parse does,
 * is misled by title rows and decimal commas, so it only settles a tie.
 */
export function* findDialect(file: string): Job<{ dialect: Dialect; text: string }> {
  const stated = SEPARATOR_LINE.exec(file.slice(0, 256));
  const text = stated ? file.slice(stated[0].length) : file;
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const { meta } = parse(sample, {
    delimiter: stated?.[1],
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: "greedy",
    preview: 1,
  });
  const newline = meta.linebreak === "\r" ? "\r" : "\n";

  let best = tryDialect(sample, { delimiter: meta.delimiter, newline });
  for (const delimiter of stated ? [] : DELIMITERS.filter((other) => other !== meta.delimiter)) {
    yield 0;
    const trial = sample.includes(delimiter) ? tryDialect(sample, { delimiter, newline }) : best;
    if (trial.score > best.score) best = trial;
  }
  const { dialect, spaced } = best;
  return { dialect, text: spaced ? closeUpQuotes(text, dialect.delimiter) : text };
}
