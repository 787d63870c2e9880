import type { Passage, Reader } from "../analysis/reader";
import { GAP, gapOf, ROLE, roleOf, STANCE, stanceOf } from "../analysis/token";
import type { TextRun } from "../types";
import type { Match, MatchedItem } from "./matcher";
import { runsOf } from "./runs";

/** In characters: about two lines of a result row, with the match on the first. */
const LENGTH = 90;
const LEAD = 24;
const ITEM_SEPARATOR = " · ";

/** What the matches add to the clauses' values in `shown`. */
function gainOver(shown: ReadonlyMap<number, number>, matches: readonly Match[]): number {
  const gains = new Map<number, number>();
  for (const { clause, value } of matches) {
    gains.set(clause, Math.max(gains.get(clause) ?? 0, value - (shown.get(clause) ?? 0)));
  }
  return Array.from(gains.values()).reduce((sum, gain) => sum + gain, 0);
}

/** The first of the options that shows the most of the query. */
export function richest<Option>(
  options: readonly Option[],
  matchesOf: (option: Option) => readonly Match[],
  shown: ReadonlyMap<number, number> = new Map(),
): Option | undefined {
  const gains = options.map((option) => gainOver(shown, matchesOf(option)));
  return options[gains.indexOf(Math.max(...gains))];
}

/** The "no" or "if" that governs a token, so that an excerpt never cuts it off. */
function cueOf({ tokens }: Passage, at: number): number {
  const stance = stanceOf(tokens[at]!);
  if (stance < STANCE.lacking) return at;
  let first = at;
  while (first > 0 && stanceOf(tokens[first - 1]!) >= STANCE.lacking) {
    if (gapOf(tokens[first - 1]!) >= GAP.sentence) break;
    first--;
  }
  return [first - 1, first - 2].find((cue) => roleOf(tokens[cue] ?? 0) >= ROLE.no) ?? at;
}

/** The range of characters, on whole words, around the best cluster of matches. */
function windowIn(passage: Passage, matches: readonly Match[]): [number, number] {
  const { text, words } = passage;
  const startOf = (match: Match): number => words[match.start]!.start;
  const clusters = matches.map((first, i) =>
    matches.slice(i, i + 12).filter((match) => startOf(match) < startOf(first) + LENGTH - LEAD),
  );
  const cluster = richest(clusters, (found) => found)!;
  const best = Math.max(...cluster.map(({ value }) => value));
  const focus = cluster.find(({ value }) => value >= best / 2)!;

  const earliest = startOf(focus) - LEAD;
  let first = cueOf(passage, focus.start);
  while (first > 0 && words[first - 1]!.start >= earliest) first--;
  const from = first === 0 ? 0 : words[first]!.start;

  const latest = Math.max(from + LENGTH, words[focus.end - 1]!.end + LEAD);
  let last = focus.end - 1;
  while (last + 1 < words.length && words[last + 1]!.end <= latest) last++;
  return [from, text.length <= latest + 1 ? text.length : words[last]!.end];
}

function clip(runs: readonly TextRun[], from: number, to: number): TextRun[] {
  let offset = 0;
  return runs.flatMap((run) => {
    const text = run.text.slice(Math.max(0, from - offset), Math.max(0, to - offset));
    offset += run.text.length;
    return text ? [{ ...run, text: text.replace(/\s+/g, " ") }] : [];
  });
}

function joinPlain(runs: readonly TextRun[]): TextRun[] {
  const joined: TextRun[] = [];
  for (const run of runs) {
    const last = joined[joined.length - 1];
    if (last && !last.mark && !run.mark) last.text += run.text;
    else joined.push(run);
  }
  return joined;
}

/** A short stretch of a field around its best matches, then as many further chips or rows as fit. */
export function excerptOf(items: readonly MatchedItem[], reader: Reader): TextRun[] {
  const main = richest(items, ({ matches }) => matches)!;
  const passage = reader.passageOf(main.text);
  const [from, to] = windowIn(passage, main.matches);
  const runs = clip(runsOf(passage, main.matches), from, to);
  if (from > 0) runs.unshift({ text: "…" });
  if (to < main.text.length) return joinPlain([...runs, { text: "…" }]);

  let room = LENGTH - (to - from);
  const others = items.filter((item) => item !== main);
  const matching = others.filter(({ matches }) => matches.length > 0);
  for (const item of matching.concat(others.filter(({ matches }) => matches.length === 0))) {
    room -= ITEM_SEPARATOR.length + item.text.length;
    if (room < 0) break;
    const itemRuns = runsOf(reader.passageOf(item.text), item.matches);
    runs.push({ text: ITEM_SEPARATOR }, ...clip(itemRuns, 0, item.text.length));
  }
  return joinPlain(runs);
}
