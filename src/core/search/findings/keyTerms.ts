import type { Concept } from "../../synonyms/thesaurus";
import type { Passage } from "../analysis/reader";
import { GAP, gapOf, termOf, type Term } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import type { Language } from "../language";
import { nearSpellingsOf } from "../query/guesses";
import { wordingOf, type Span } from "../snippets/runs";
import { findingsIn } from "./findings";
import type { Name } from "./names";

const MOST_TERMS = 10;
/** In tokens. A note opens with what matters, and this far in the head start has halved. */
const OPENING = 20;

/** How much a word says about what was wrong. The signs and diseases of a body system weigh 1. */
const WEIGHT_BY_TOPIC: Partial<Record<Concept["topic"], number>> = {
  general: 0.55,
  dental: 0.45,
  infections: 0.45,
  anatomy: 0.35,
  tests: 0.1,
  procedures: 0.05,
  species: 0,
};
const LONGEST_JOTTING = 5;
const WEIGHT_OF_UNLISTED = 0.2;
const CLINICAL_ENDING =
  /...(?:itis|os[ie]s|otic|omas?|pathy|emi[ac]|uri[ac]|pno?e(?:a|ic)|cardi[ac]|megaly|algia)$/;

interface Candidate {
  name: Name;
  weight: number;
  mentions: number;
}

function conceptsOf(name: Name, { tokens, words }: Passage, index: CaseIndex): Concept[] {
  if (name.concepts.length > 0) return name.concepts;
  return nearSpellingsOf(words[name.start]!.word, termOf(tokens[name.start]!), index).flatMap(
    (term) => index.language.conceptsOf(term),
  );
}

function weightOf(
  word: string,
  term: Term,
  concept: Concept | undefined,
  index: CaseIndex,
): number {
  if (concept) return WEIGHT_BY_TOPIC[concept.topic] ?? 1;
  if (CLINICAL_ENDING.test(word)) return 1;
  // A word that no other case uses can find nothing.
  return index.casesWith(term) > 1 ? WEIGHT_OF_UNLISTED : WEIGHT_OF_UNLISTED / 2;
}

/** Findings are jotted in a few words. An unlisted word in a longer clause is mostly narrative. */
function isJotted({ start, end }: Name, { tokens }: Passage): boolean {
  let first = start;
  let last = end - 1;
  while (first > 0 && gapOf(tokens[first - 1]!) < GAP.comma) first--;
  while (gapOf(tokens[last]!) < GAP.comma) last++;
  return last - first < LONGEST_JOTTING;
}

/** "Tense" and "abdomen" read better as the "tense caudal abdomen" that they were. */
function joinNeighbours(names: Name[], { tokens }: Passage, language: Language): Span[] {
  const runsOn = (from: number, to: number): boolean =>
    tokens.subarray(from - 1, to).every((token) => gapOf(token) === GAP.none) &&
    tokens.subarray(from, to).every((token) => language.isQualifier(termOf(token)));
  const spans: Span[] = [];
  for (const { start, end } of names) {
    const last = spans[spans.length - 1];
    if (last && runsOn(last.end, start)) last.end = end;
    else spans.push({ start, end });
  }
  return spans;
}

/**
 * A text's findings in its own words and order, besides those already `taken` and those that weigh
 * less than `lowestShare` of the best.
 */
export function keyTermsOf(
  text: string,
  taken: readonly string[],
  index: CaseIndex,
  lowestShare: number,
): string[] {
  const { language } = index;
  const passage = language.reader.passageOf(text);
  const candidates = new Map<Concept | Term, Candidate>();
  const findings = findingsIn(passage, language);
  for (const name of findings) {
    const [concept] = conceptsOf(name, passage, index);
    const term = termOf(passage.tokens[name.start]!);
    const { word } = passage.words[name.start]!;
    if (!concept && !CLINICAL_ENDING.test(word) && !isJotted(name, passage)) continue;
    const earlier = candidates.get(concept ?? term);
    if (earlier) {
      earlier.mentions++;
      continue;
    }
    const headStart = 1 + (2 * OPENING) / (OPENING + name.start);
    const weight = headStart * weightOf(word, term, concept, index);
    if (weight > 0) candidates.set(concept ?? term, { name, weight, mentions: 1 });
  }

  const takenTokens = language.reader.tokensOf(taken.join("\n"));
  takenTokens.forEach((token) => candidates.delete(termOf(token)));
  language.mentionsIn(takenTokens).forEach(({ concept }) => candidates.delete(concept));

  const ranked = Array.from(candidates.values())
    .map(({ name, weight, mentions }) => ({ name, weight: weight * mentions }))
    .sort((a, b) => b.weight - a.weight);
  const chosen = ranked
    .filter(({ weight }) => weight >= lowestShare * ranked[0]!.weight)
    .slice(0, MOST_TERMS)
    .map(({ name }) => name);
  const inOrder = findings.filter((name) => chosen.includes(name));
  return joinNeighbours(inOrder, passage, language).map((span) => wordingOf(passage, span));
}
