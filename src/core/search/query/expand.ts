import { WIDEST_GAP_IN_A_NAME } from "../../synonyms/thesaurus";
import { familyOf } from "../analysis/family";
import type { Passage } from "../analysis/reader";
import { GAP, gapOf, isStopWord, stanceOf, termOf } from "../analysis/token";
import type { Term, Token } from "../analysis/token";
import type { Vocabulary } from "../analysis/vocabulary";
import { guessesFor, type WordUsage } from "./guesses";
import { WEIGHT, worthTo, type Clause, type Pattern } from "./pattern";

/** Other wording is the slow part of a query, and the rest of a pasted page can do without it. */
const MOST_WORDS_GUESSED = 40;
const MOST_MENTIONS = 150;
const LONGEST_COMPOUND = 24;

export function patternFor(token: Token, terms: readonly Term[], weight: number): Pattern {
  return { terms, weight, worth: worthTo(stanceOf(token)), widestGap: WIDEST_GAP_IN_A_NAME };
}

/** The pairs of words that a compound may be written as: "hind limb" for "hindlimb". */
function splitsOf(word: string, vocabulary: Vocabulary): Term[][] {
  const splits: Term[][] = [];
  if (word.length > LONGEST_COMPOUND || /\d/.test(word)) return splits;
  for (let cut = 1; cut <= word.length - 3; cut++) {
    const first = vocabulary.termOfBareWord(word.slice(0, cut));
    const second = first && vocabulary.termOfWord(word.slice(cut));
    if (first && second) splits.push([first, second]);
  }
  return splits;
}

function otherFormsOf(word: string, token: Token, usage: WordUsage): Pattern[] {
  const { language } = usage;
  const { vocabulary } = language;
  const { terms, meant } = guessesFor(word, termOf(token), usage);
  const patterns = [
    ...splitsOf(word, vocabulary).map((pair) => patternFor(token, pair, WEIGHT.typed)),
    ...familyOf(termOf(token), vocabulary).map((kin) => patternFor(token, [kin], WEIGHT.related)),
    ...terms.map((term) => patternFor(token, [term], WEIGHT.guessed)),
  ];
  if (meant === undefined) return patterns;
  const related = language
    .conceptsOf(meant)
    .flatMap((concept) => concept.wordings)
    .concat(familyOf(meant, vocabulary).map((kin) => [kin]));
  return patterns.concat(
    related.map((wording) => patternFor(token, wording, WEIGHT.guessed * WEIGHT.related)),
  );
}

/**
 * A clause for each word of unquoted text. Other wording for several words ("FB" for "foreign
 * body") joins the clause of each, so that it earns its share of what they earn together.
 */
export function expand({ tokens, words }: Passage, usage: WordUsage): Clause[] {
  const { language } = usage;
  const clauses = words.map((): Clause => []);
  const inLongerName = new Set<number>();
  const offer = (start: number, end: number, terms: readonly Term[], weight: number): void => {
    const pattern = patternFor(tokens[start]!, terms, weight);
    for (let at = start; at < end; at++) clauses[at]!.push(pattern);
  };
  const keepTogether = (start: number, end: number): void => {
    if (end - start === 1) return;
    for (let at = start; at < end; at++) {
      if (words[at]!.word.length > 1) continue;
      inLongerName.add(at);
      const typed = Array.from(tokens.subarray(start, end), termOf);
      clauses[at]!.push(patternFor(tokens[start]!, typed, WEIGHT.typed));
    }
  };

  for (const { concept, start, end } of language.mentionsIn(tokens).slice(0, MOST_MENTIONS)) {
    keepTogether(start, end);
    for (const wording of concept.wordings) offer(start, end, wording, WEIGHT.related);
  }
  for (let at = 0; at + 1 < Math.min(words.length, MOST_WORDS_GUESSED); at++) {
    const pair = words[at]!.word + words[at + 1]!.word;
    const isPrefix = words[at]!.word === "non";
    if (gapOf(tokens[at]!) > GAP.link || isStopWord(tokens[at + 1]!) || /\d/.test(pair)) continue;
    const joined = (isPrefix || !isStopWord(tokens[at]!)) && language.vocabulary.termOfWord(pair);
    if (!joined) continue;
    keepTogether(at, at + 2);
    offer(at, at + 2, [joined], WEIGHT.typed);
  }

  return words.flatMap(({ word }, at) => {
    const token = tokens[at]!;
    if (isStopWord(token)) return [];
    // The "x" of "x-ray" means nothing alone.
    if (inLongerName.has(at)) return [clauses[at]!];
    const forms = at < MOST_WORDS_GUESSED ? otherFormsOf(word, token, usage) : [];
    return [[patternFor(token, [termOf(token)], WEIGHT.typed)].concat(clauses[at]!, forms)];
  });
}
