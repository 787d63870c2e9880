import { GAP, isStopWord, termOf, type Term } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import { expand, patternFor } from "./expand";
import { ANY_STANCE, WEIGHT, type Clause, type Pattern, type Plan } from "./pattern";

export const QUOTE_MARKS = /["“”„«»]/g;

function phraseOf(tokens: Int32Array): Pattern {
  const terms = Array.from(tokens, termOf);
  return { terms, weight: WEIGHT.typed, worth: ANY_STANCE, widestGap: GAP.sentence };
}

/** Quoted words take no other wording. */
function exactClauses(tokens: Int32Array): Clause[] {
  return Array.from(tokens)
    .filter((token) => !isStopWord(token))
    .map((token) => [patternFor(token, [termOf(token)], WEIGHT.typed)]);
}

/** Whether `a` scores at least as well wherever `b` matches, as "murmur" does for "heart murmur". */
function covers(a: Pattern, b: Pattern): boolean {
  if (a.weight < b.weight || a.worth !== b.worth || !b.terms.includes(a.terms[0]!)) return false;
  return a.terms.length === 1 || a.terms.join() === b.terms.join();
}

/** Counts a repeated word once, and drops the patterns that add nothing or that no case can match. */
function tidied(clauses: Clause[], index: CaseIndex): Clause[] {
  const isUnused = (term: Term): boolean =>
    index.casesWith(term) === 0 && !index.language.vocabulary.isStopTerm(term);
  const byTypedWord = new Map<string, Clause>();
  for (const clause of clauses) {
    const key = `${clause[0]!.terms.join()} ${clause[0]!.worth[0]}`;
    let kept = byTypedWord.get(key) ?? [];
    for (const pattern of clause) {
      if (pattern.terms.some(isUnused) || kept.some((other) => covers(other, pattern))) continue;
      kept = kept.filter((other) => !covers(pattern, other));
      kept.push(pattern);
    }
    byTypedWord.set(key, kept);
  }
  return Array.from(byTypedWord.values()).filter((clause) => clause.length > 0);
}

/** Works out all that would count as a match for a query. */
export function planQuery(query: string, index: CaseIndex): Plan {
  const { reader } = index.language;
  const parts = query.split(QUOTE_MARKS);
  // A quote that is not closed yet is read as plain words, so that results stay while typing.
  const isQuoted = (at: number): boolean => at % 2 === 1 && at < parts.length - 1;
  const quoted = Array.from(new Set(parts.filter((_, at) => isQuoted(at))))
    .map((phrase) => reader.tokensOf(phrase))
    .filter((tokens) => tokens.length > 0);
  const passage = reader.passageOf(parts.filter((_, at) => !isQuoted(at)).join("\n"));
  return {
    clauses: tidied(quoted.flatMap(exactClauses).concat(expand(passage, index)), index),
    required: quoted.map(phraseOf),
    asTyped:
      quoted.length === 0 && passage.tokens.length > 1 ? phraseOf(passage.tokens) : undefined,
  };
}
