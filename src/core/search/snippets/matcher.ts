import type { Case } from "../../case/case";
import type { Reader } from "../analysis/reader";
import { isRuledOut, phraseAt, stanceOf, termOf, type Term } from "../analysis/token";
import { FIELDS, itemsOf, type SearchField } from "../fields";
import type { Pattern, Plan } from "../query/pattern";
import type { Span } from "./runs";

export interface Match extends Span {
  clause: number;
  pattern: Pattern;
  /** The pattern's weight times the mention's worth. */
  value: number;
}

export interface MatchedItem {
  text: string;
  matches: Match[];
}

export interface MatchedField {
  field: SearchField;
  /** All of the field's chips or rows, whether they match or not. */
  items: MatchedItem[];
}

/** Finds a query's patterns in a case's own text. Fields come heaviest first. */
export type Matcher = (record: Case) => MatchedField[];

export function createMatcher(plan: Plan, reader: Reader): Matcher {
  const byFirstTerm = new Map<Term, { clause: number; pattern: Pattern }[]>();
  plan.clauses.concat(plan.required.map((phrase) => [phrase])).forEach((patterns, clause) => {
    for (const pattern of patterns) {
      const first = pattern.terms[0]!;
      byFirstTerm.set(first, (byFirstTerm.get(first) ?? []).concat({ clause, pattern }));
    }
  });

  function matchItem(text: string): MatchedItem {
    const tokens = reader.tokensOf(text);
    const matches: Match[] = [];
    tokens.forEach((token, start) => {
      byFirstTerm.get(termOf(token))?.forEach(({ clause, pattern }) => {
        if (!phraseAt(tokens, start, pattern.terms, pattern.widestGap)) return;
        const value = pattern.weight * pattern.worth[stanceOf(token)]!;
        const mark = isRuledOut(token) ? "denied" : "match";
        matches.push({ start, end: start + pattern.terms.length, mark, clause, pattern, value });
      });
    });
    return { text, matches };
  }

  return (record) =>
    FIELDS.map(({ name }) => ({ field: name, items: itemsOf(record, name).map(matchItem) })).filter(
      ({ items }) => items.some(({ matches }) => matches.length > 0),
    );
}
