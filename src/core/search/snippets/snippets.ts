import type { Reader } from "../analysis/reader";
import { WEIGHT } from "../query/pattern";
import type { Snippet } from "../types";
import { excerptOf, richest } from "./excerpt";
import type { Match, MatchedField } from "./matcher";
import { wordingOf } from "./runs";

const MOST_SNIPPETS = 2;
const MOST_OTHER_WORDS = 5;

const matchesIn = ({ items }: MatchedField): Match[] => items.flatMap(({ matches }) => matches);

/** The fields that between them show the most of the query. */
export function snippetsOf(fields: readonly MatchedField[], reader: Reader): Snippet[] {
  // The row shows the title already, so it is quoted only when nothing else matched.
  let left = fields.length > 1 ? fields.filter(({ field }) => field !== "title") : fields;
  const shown = new Map<number, number>();
  const snippets: Snippet[] = [];
  while (snippets.length < MOST_SNIPPETS) {
    const next = richest(left, matchesIn, shown);
    if (!next) break;
    snippets.push({ field: next.field, runs: excerptOf(next.items, reader) });
    left = left.filter((field) => field !== next);
    for (const { clause, value } of matchesIn(next)) {
      shown.set(clause, Math.max(value, shown.get(clause) ?? 0));
    }
  }
  return snippets;
}

/** The wording, other than what was typed, that matched in these fields, as first written there. */
export function otherWordsIn(fields: readonly MatchedField[], reader: Reader): string[] {
  const found = new Map<string, string>();
  for (const { text, matches } of fields.flatMap(({ items }) => items)) {
    const typed = matches.filter(({ pattern }) => pattern.weight === WEIGHT.typed);
    for (const match of matches) {
      const key = match.pattern.terms.join();
      if (found.has(key) || match.value < match.pattern.weight) continue;
      if (typed.some(({ start, end }) => start < match.end && end > match.start)) continue;
      found.set(key, wordingOf(reader.passageOf(text), match));
      if (found.size === MOST_OTHER_WORDS) return Array.from(found.values());
    }
  }
  return Array.from(found.values());
}
