import { respell } from "../analysis/spelling";
import type { Term } from "../analysis/token";
import type { Language } from "../language";
import { isNearSpelling, ROOM_FOR } from "./misspelling";

/** A language, and how many cases of some notebook use each of its words. */
export interface WordUsage {
  language: Language;
  casesWith(term: Term): number;
}

/** The fewest letters from which a word is completed, by how sure it is to be whole already. */
const SHORTEST_START = { unknown: 3, used: 4, listed: 6 };
const SHORTEST_CLIPPING = 5;
const SHORTEST_MISSPELT = 5;
const MOST_COMPLETIONS = 30;
/** Of two unlisted words that the notes both use, only a much rarer one is taken for a slip. */
const RARITY_OF_A_SLIP = 3;

/** What may be missing from an ending that stemming or respelling removes: "vomiti", "tumou". */
const ENDING_RESTS = ["g", "ng", "d", "s", "es", "r"];

function commonestFirst(terms: Term[], usage: WordUsage): Term[] {
  if (terms.length < 2) return terms;
  return Array.from(new Set(terms)).sort(
    (a, b) => usage.casesWith(b) - usage.casesWith(a) || a - b,
  );
}

function isInUse(term: Term, usage: WordUsage): boolean {
  return usage.casesWith(term) > 0 || usage.language.isListed(term);
}

/** The words that an unfinished one may become. */
function completionsOf(word: string, term: Term, usage: WordUsage): Term[] {
  const { vocabulary } = usage.language;
  const isUsed = usage.casesWith(term) > 0;
  const kind = !isUsed ? "unknown" : usage.language.isListed(term) ? "listed" : "used";
  if (word.length < SHORTEST_START[kind]) return [];

  const longer = vocabulary.spellings.startingWith(respell(word));
  if (!isUsed) {
    for (const rest of ENDING_RESTS) longer.push(vocabulary.termOfWord(word + rest) ?? term);
    // Half of a UK "ae" or "oe".
    const joined = respell(word.replace(/(...)[ao]e?$/, "$1e"));
    if (joined !== word)
      vocabulary.spellings.startingWith(joined).forEach((other) => longer.push(other));
  }
  const terms = longer.filter((other) => other !== term && isInUse(other, usage));
  return commonestFirst(terms, usage).slice(0, MOST_COMPLETIONS);
}

/** A listed word as notes cut it short: "diarr", but not "hyper", which could become many. */
function clippingsOf(term: Term, { language }: WordUsage): Term[] {
  const { vocabulary } = language;
  const stem = vocabulary.stemOf(term);
  const clippings: Term[] = [];
  if (!language.isListed(term)) return clippings;
  for (let length = SHORTEST_CLIPPING; length < stem.length; length++) {
    const clipped = vocabulary.termOfStem(stem.slice(0, length));
    if (clipped === undefined || language.isListed(clipped) || language.isRoutine(clipped))
      continue;
    const isAmbiguous = vocabulary.spellings
      .startingWith(stem.slice(0, length))
      .some(
        (other) => language.isListed(other) && vocabulary.stemOf(other)[length] !== stem[length],
      );
    if (!isAmbiguous) clippings.push(clipped);
  }
  return clippings;
}

/** Two words that are both listed, or both in common use, are two words. */
function mayBeOneWord(a: Term, b: Term, usage: WordUsage): boolean {
  const { language } = usage;
  if (language.isListed(a) || language.isListed(b))
    return language.isListed(a) !== language.isListed(b);
  const rarer = Math.min(usage.casesWith(a), usage.casesWith(b));
  return rarer <= 1 || rarer * RARITY_OF_A_SLIP <= Math.max(usage.casesWith(a), usage.casesWith(b));
}

/** Misspellings of the word in the notes, or the words that it is a misspelling of. */
export function nearSpellingsOf(word: string, term: Term, usage: WordUsage): Term[] {
  const { vocabulary } = usage.language;
  if (word.length < SHORTEST_MISSPELT) return [];
  const stem = vocabulary.stemOf(term);
  const spelling = respell(word);
  // A word found nowhere is surely mistyped, so more is allowed.
  const leeway = isInUse(term, usage) ? 0 : 2;
  const forms = spelling.length > stem.length + (leeway ? 0 : 1) ? [stem, spelling] : [stem];

  // An unlisted word that the notes use may be technical, and there a consonant makes another word.
  const isSure = leeway > 0 || usage.language.isListed(term) || usage.casesWith(term) === 1;
  const swappable = isSure && stem.length + leeway >= ROOM_FOR.anyLetter ? "all" : "vowels";
  const near: Term[] = [];
  for (const form of forms) {
    for (const other of vocabulary.spellings.resembling(form, swappable)) {
      if (other.term === term || !isInUse(other.term, usage)) continue;
      const room = Math.min(stem.length, vocabulary.stemOf(other.term).length) + leeway;
      if (mayBeOneWord(term, other.term, usage) && isNearSpelling(form, other.word, room)) {
        near.push(other.term);
      }
    }
  }
  return commonestFirst(near, usage);
}

interface Guesses {
  terms: Term[];
  /** For a word that no synonym group lists, the listed word most likely meant. */
  meant?: Term;
}

export function guessesFor(word: string, term: Term, usage: WordUsage): Guesses {
  if (/\d/.test(word)) return { terms: [] };
  const terms = completionsOf(word, term, usage).concat(
    nearSpellingsOf(word, term, usage),
    clippingsOf(term, usage),
  );
  if (usage.language.isListed(term)) return { terms };
  const uses = usage.casesWith(term);
  const meant = terms.find(
    (other) => usage.language.isListed(other) && usage.casesWith(other) >= uses,
  );
  return { terms, meant };
}
