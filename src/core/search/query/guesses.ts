import { respell } from "../analysis/spelling";
import type { Term } from "../analysis/token";
import type { Language } from "../language";
import { isNearSpelling } from "./misspelling";

/** A language, and how often some body of notes uses each of its words. */
export interface WordUsage {
  language: Language;
  occurrences(term: Term): number;
}

const SHORTEST_UNFINISHED = 3;
const SHORTEST_MISSPELT = 5;
const MOST_COMPLETIONS = 30;
/** Of two unlisted words that the notes both use, only a much rarer one is taken for a slip. */
const RARITY_OF_A_SLIP = 3;

/** What may be missing from an ending that stemming or respelling removes: "vomiti", "tumou". */
const ENDING_RESTS = ["g", "ng", "d", "s", "r"];

const commonestFirst = (terms: Term[], usage: WordUsage): Term[] =>
  Array.from(new Set(terms)).sort((a, b) => usage.occurrences(b) - usage.occurrences(a) || a - b);

function isInUse(term: Term, usage: WordUsage): boolean {
  return usage.occurrences(term) > 0 || usage.language.isListed(term);
}

/** The words that an unfinished one may become. A whole word that the notes use is left alone. */
function completionsOf(word: string, term: Term, usage: WordUsage): Term[] {
  const { language } = usage;
  const { vocabulary } = language;
  if (word.length < SHORTEST_UNFINISHED || /\d/.test(word)) return [];
  const isFound = usage.occurrences(term) > 0;
  if (isFound && word.length < (language.isListed(term) ? 6 : 4)) return [];

  const starts = [respell(word)];
  // Half of a UK "ae" or "oe".
  if (word.length > SHORTEST_UNFINISHED && /[ao]e?$/.test(word) && !isFound) {
    starts.push(respell(word.replace(/[ao]e?$/, "e")));
  }
  const longer = starts.flatMap((start) => vocabulary.spellings.startingWith(start));
  const ended = isFound ? [] : ENDING_RESTS.map((rest) => vocabulary.termOfWord(word + rest));
  const terms = [...ended, ...longer.map((spelling) => spelling.term)].filter(
    (other): other is Term => other !== undefined && other !== term && isInUse(other, usage),
  );
  return commonestFirst(terms, usage).slice(0, MOST_COMPLETIONS);
}

/** Misspellings of the word in the notes, or the words that it is a misspelling of. */
export function nearSpellingsOf(word: string, term: Term, usage: WordUsage): Term[] {
  const { language } = usage;
  const { vocabulary } = language;
  if (word.length < SHORTEST_MISSPELT) return [];
  const typed = respell(word);
  const uses = usage.occurrences(term);
  // A word found nowhere is surely mistyped, so more is allowed.
  const leeway = isInUse(term, usage) ? 0 : 2;

  const near = vocabulary.spellings.resembling(typed).filter((other) => {
    if (other.term === term || other.word.length < SHORTEST_MISSPELT - leeway / 2) return false;
    const otherUses = usage.occurrences(other.term);
    const listed = Number(language.isListed(term)) + Number(language.isListed(other.term));
    const isRare =
      Math.min(uses, otherUses) <= Math.max(1, Math.max(uses, otherUses) / RARITY_OF_A_SLIP);
    if (listed === 2 || (listed === 0 && !isRare) || !isInUse(other.term, usage)) return false;
    const room = Math.min(vocabulary.stemOf(term).length, vocabulary.stemOf(other.term).length);
    return isNearSpelling(typed, other.word, room + leeway);
  });
  return commonestFirst(
    near.map((other) => other.term),
    usage,
  );
}

export interface Guesses {
  terms: Term[];
  /** For a word that is not one as it stands, the word most likely meant. */
  meant?: Term;
}

export function guessesFor(word: string, term: Term, usage: WordUsage): Guesses {
  const terms = completionsOf(word, term, usage).concat(nearSpellingsOf(word, term, usage));
  if (usage.language.isListed(term)) return { terms };
  const uses = usage.occurrences(term);
  const meant = terms.find(
    (other) => usage.language.isListed(other) && usage.occurrences(other) >= uses,
  );
  return { terms, meant };
}
