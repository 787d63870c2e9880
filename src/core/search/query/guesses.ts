import { respell } from "../analysis/spelling";
import type { Term } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import { isNearSpelling } from "./misspelling";

const SHORTEST_UNFINISHED = 3;
const SHORTEST_MISSPELT = 5;
const MOST_COMPLETIONS = 30;
/** Of two unlisted words that the notes both use, only a much rarer one is taken for a slip. */
const RARITY_OF_A_SLIP = 3;

/** What may be missing from an ending that stemming or respelling removes: "vomiti", "tumou". */
const ENDING_RESTS = ["g", "ng", "d", "s", "r"];

const commonestFirst = (terms: Term[], index: CaseIndex): Term[] =>
  Array.from(new Set(terms)).sort((a, b) => index.occurrences(b) - index.occurrences(a) || a - b);

function isInUse(term: Term, index: CaseIndex): boolean {
  return index.occurrences(term) > 0 || index.language.isListed(term);
}

/** The words that an unfinished one may become. A whole word that the notes use is left alone. */
function completionsOf(word: string, term: Term, index: CaseIndex): Term[] {
  const { language } = index;
  const { vocabulary } = language;
  if (word.length < SHORTEST_UNFINISHED || /\d/.test(word)) return [];
  const isFound = index.occurrences(term) > 0;
  if (isFound && word.length < (language.isListed(term) ? 6 : 4)) return [];

  const starts = [respell(word)];
  // Half of a UK "ae" or "oe".
  if (word.length > SHORTEST_UNFINISHED && /[ao]e?$/.test(word) && !isFound) {
    starts.push(respell(word.replace(/[ao]e?$/, "e")));
  }
  const longer = starts.flatMap((start) => vocabulary.spellings.startingWith(start));
  const ended = isFound ? [] : ENDING_RESTS.map((rest) => vocabulary.termOfWord(word + rest));
  const terms = [...ended, ...longer.map((spelling) => spelling.term)].filter(
    (other): other is Term => other !== undefined && other !== term && isInUse(other, index),
  );
  return commonestFirst(terms, index).slice(0, MOST_COMPLETIONS);
}

/** Misspellings of the word in the notes, or the words that it is a misspelling of. */
function nearSpellingsOf(word: string, term: Term, index: CaseIndex): Term[] {
  const { language } = index;
  const { vocabulary } = language;
  if (word.length < SHORTEST_MISSPELT) return [];
  const typed = respell(word);
  const uses = index.occurrences(term);
  // A word found nowhere is surely mistyped, so more is allowed.
  const leeway = isInUse(term, index) ? 0 : 2;

  const near = vocabulary.spellings.resembling(typed).filter((other) => {
    if (other.term === term || other.word.length < SHORTEST_MISSPELT - leeway / 2) return false;
    const otherUses = index.occurrences(other.term);
    const listed = Number(language.isListed(term)) + Number(language.isListed(other.term));
    const isRare =
      Math.min(uses, otherUses) <= Math.max(1, Math.max(uses, otherUses) / RARITY_OF_A_SLIP);
    if (listed === 2 || (listed === 0 && !isRare) || !isInUse(other.term, index)) return false;
    const room = Math.min(vocabulary.stemOf(term).length, vocabulary.stemOf(other.term).length);
    return isNearSpelling(typed, other.word, room + leeway);
  });
  return commonestFirst(
    near.map((other) => other.term),
    index,
  );
}

export interface Guesses {
  terms: Term[];
  /** For a word that is not one as it stands, the word most likely meant. */
  meant?: Term;
}

export function guessesFor(word: string, term: Term, index: CaseIndex): Guesses {
  const terms = completionsOf(word, term, index).concat(nearSpellingsOf(word, term, index));
  if (index.language.isListed(term)) return { terms };
  const uses = index.occurrences(term);
  const meant = terms.find(
    (other) => index.language.isListed(other) && index.occurrences(other) >= uses,
  );
  return { terms, meant };
}
