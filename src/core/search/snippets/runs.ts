import type { Passage } from "../analysis/reader";
import type { TextRun } from "../types";

/** Tokens from `start` up to, but not including, `end`. */
export interface Span {
  start: number;
  end: number;
  mark?: TextRun["mark"];
}

/** The span as its text spells it, except that the "v" of "v/d" is given as "V+". */
export function wordingOf({ text, words }: Passage, { start, end }: Span): string {
  const first = words[start]!;
  if (end - start === 1 && first.word.endsWith("+")) return first.word.toUpperCase();
  return text.slice(first.start, words[end - 1]!.end);
}

/** The whole text, cut into plain and marked runs. Spans that overlap or touch become one. */
export function runsOf({ text, words }: Passage, spans: readonly Span[]): TextRun[] {
  const runs: TextRun[] = [];
  let done = 0;
  for (const span of [...spans].sort((a, b) => a.start - b.start || b.end - a.end)) {
    const { mark = "match" } = span;
    const start = Math.max(done, words[span.start]!.start);
    const end = words[span.end - 1]!.end;
    if (end <= done) continue;
    const between = text.slice(done, start);
    const last = runs[runs.length - 1];
    if (last?.mark === mark && /^[ -]?$/.test(between)) {
      last.text += text.slice(done, end);
    } else {
      if (between) runs.push({ text: between });
      runs.push({ text: text.slice(start, end), mark });
    }
    done = end;
  }
  if (done < text.length) runs.push({ text: text.slice(done) });
  return runs;
}
