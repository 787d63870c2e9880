import type { Term } from "./token";

export interface Spelling {
  word: string;
  term: Term;
}

interface Shelf {
  words: string[];
  terms: Term[];
  letterSets: number[];
}

const SHORTEST = 3;
const LONGEST = 40;

/** One bit for each letter that the word holds. */
function letterSet(word: string): number {
  let set = 0;
  for (let i = word.length - 1; i >= 0; i--) set |= 1 << (word.charCodeAt(i) % 26);
  return set;
}

const shelfKey = (word: string, length: number): number => word.charCodeAt(0) * 64 + length;

const CONSONANTS = ~letterSet("aeiouyh");

/**
 * Finds words by how they are spelt. They are shelved by first letter and length, and comparing
 * letter sets dismisses nearly all of a shelf without reading a word.
 */
export class SpellingIndex {
  private readonly shelves = new Map<number, Shelf>();

  add(word: string, term: Term): void {
    if (word.length < SHORTEST || word.length > LONGEST || word < "a") return;
    const key = shelfKey(word, word.length);
    let shelf = this.shelves.get(key);
    if (!shelf) this.shelves.set(key, (shelf = { words: [], terms: [], letterSets: [] }));
    const place = shelf.words.length;
    shelf.words[place] = word;
    shelf.terms[place] = term;
    shelf.letterSets[place] = letterSet(word);
  }

  /** The longer words that begin with `start`. */
  startingWith(start: string): Spelling[] {
    const found: Spelling[] = [];
    const wanted = letterSet(start);
    for (const { words, terms, letterSets } of this.shelvesFor(start, start.length + 1, LONGEST)) {
      for (let i = 0, count = words.length; i < count; i++) {
        if ((letterSets[i]! & wanted) === wanted && words[i]!.startsWith(start)) {
          found.push({ word: words[i]!, term: terms[i]! });
        }
      }
    }
    return found;
  }

  /**
   * Candidates for a misspelling: words of about the same length that lack at most one of its
   * letters and add at most one, or that differ only in their vowels.
   */
  resembling(word: string): Spelling[] {
    const found: Spelling[] = [];
    const own = letterSet(word);
    for (const shelf of this.shelvesFor(word, word.length - 2, word.length + 2)) {
      const { words, terms, letterSets } = shelf;
      for (let i = 0, count = words.length; i < count; i++) {
        const differing = letterSets[i]! ^ own;
        const lacked = differing & own;
        if (lacked & (lacked - 1)) continue;
        const added = differing ^ lacked;
        if (added & (added - 1)) continue;
        const other = words[i]!;
        const lengthGap = other.length - word.length;
        const mayBeOneEdit =
          lengthGap === 0 || (lengthGap === 1 && !lacked) || (lengthGap === -1 && !added);
        if (mayBeOneEdit || !(differing & CONSONANTS)) found.push({ word: other, term: terms[i]! });
      }
    }
    return found;
  }

  private shelvesFor(word: string, shortest: number, longest: number): Shelf[] {
    const found: Shelf[] = [];
    for (let length = shortest; length <= Math.min(longest, LONGEST); length++) {
      const shelf = this.shelves.get(shelfKey(word, length));
      if (shelf) found.push(shelf);
    }
    return found;
  }
}
