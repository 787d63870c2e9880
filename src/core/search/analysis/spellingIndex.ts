import type { Term } from "./token";
import { withRoom } from "./tokenBuffer";

interface Spelling {
  word: string;
  term: Term;
}

const SHORT_START = 3;
const LONG_START = 6;
const LONGEST = 40;
const LETTERS = 26;
/** A prime, so that a key's remainder is hash enough. */
const BUCKETS = 65_371;

/** One bit for each letter that the word holds. */
function letterSet(word: string): number {
  let set = 0;
  for (let i = word.length - 1; i >= 0; i--) set |= 1 << (word.charCodeAt(i) % LETTERS);
  return set;
}

function hashOfStart(word: string, length: number): number {
  let hash = 0;
  for (let i = 0; i < length; i++) hash = (hash * 31 + word.charCodeAt(i)) & 0x3ffffff;
  return hash;
}

const CONSONANTS = ~letterSet("aeiouyh");

/** Lists of word numbers by hashed key, each linked from its newest word down to 0. */
class Chains {
  readonly heads = new Int32Array(BUCKETS);
  next: Int32Array = new Int32Array(0);

  first(key: number): number {
    return this.heads[key % BUCKETS]!;
  }

  add(key: number, number: number): void {
    const bucket = key % BUCKETS;
    this.next = withRoom(this.next, number + 1);
    this.next[number] = this.heads[bucket]!;
    this.heads[bucket] = number;
  }
}

/** Finds words by how they begin, or by the letters that they hold. */
export class SpellingIndex {
  private readonly words = [""];
  private terms: Int32Array = new Int32Array(0);
  private letterSets: Int32Array = new Int32Array(0);
  private readonly byShortStart = new Chains();
  private readonly byLongStart = new Chains();
  private readonly byLetters = new Chains();

  get byteLength(): number {
    return [this.byShortStart, this.byLongStart, this.byLetters]
      .flatMap(({ heads, next }) => [heads, next])
      .concat([this.terms, this.letterSets])
      .reduce((sum, array) => sum + array.byteLength, 0);
  }

  add(word: string, term: Term): void {
    if (word.length < SHORT_START || word.length > LONGEST || word < "a") return;
    const number = this.words.push(word) - 1;
    const letters = letterSet(word);
    (this.terms = withRoom(this.terms, number + 1))[number] = term;
    (this.letterSets = withRoom(this.letterSets, number + 1))[number] = letters;
    this.byLetters.add(letters + word.charCodeAt(0), number);
    this.byShortStart.add(hashOfStart(word, SHORT_START), number);
    if (word.length > LONG_START) this.byLongStart.add(hashOfStart(word, LONG_START), number);
  }

  /** The longer words that begin with `start`, which has at least three letters. */
  startingWith(start: string): Term[] {
    const { words, letterSets } = this;
    const isLong = start.length >= LONG_START;
    const chains = isLong ? this.byLongStart : this.byShortStart;
    const wanted = letterSet(start);
    const { next } = chains;
    const found: Term[] = [];
    const key = hashOfStart(start, isLong ? LONG_START : SHORT_START);
    for (let number = chains.first(key); number !== 0; number = next[number]!) {
      if ((letterSets[number]! & wanted) !== wanted) continue;
      const word = words[number]!;
      if (word !== start && word.startsWith(start)) found.push(this.terms[number]!);
    }
    return found;
  }

  /**
   * Candidates for a misspelling: words with its first letter and about its length that lack at
   * most one of its letters and add at most one. It may do both only among `swappable` letters.
   */
  resembling(word: string, swappable: "vowels" | "all"): Spelling[] {
    const { words, letterSets } = this;
    const { heads, next } = this.byLetters;
    const own = letterSet(word);
    const initial = word.charCodeAt(0);
    const found: Spelling[] = [];
    const others = ~own & ((1 << LETTERS) - 1);
    const fixed = swappable === "all" ? 0 : CONSONANTS;
    // Each loop takes one letter after another out of a set, and ends with none.
    for (let toLack = own, lacked = -1; lacked !== 0; toLack ^= lacked) {
      lacked = toLack & -toLack;
      const inItsPlace = lacked & fixed ? 0 : others & ~fixed;
      for (let toAdd = lacked ? inItsPlace : others, added = -1; added !== 0; toAdd ^= added) {
        added = toAdd & -toAdd;
        const letters = own - lacked + added;
        const bucket = (letters + initial) % BUCKETS;
        for (let number = heads[bucket]!; number !== 0; number = next[number]!) {
          if (letterSets[number] !== letters) continue;
          const other = words[number]!;
          const longer = other.length - word.length;
          const mayBeOneEdit =
            longer === 0 || (longer === 1 && !lacked) || (longer === -1 && !added);
          const mayBeVowels = !fixed && !((lacked | added) & CONSONANTS) && Math.abs(longer) <= 2;
          if (other[0] === word[0] && (mayBeOneEdit || mayBeVowels)) {
            found.push({ word: other, term: this.terms[number]! });
          }
        }
      }
    }
    return found;
  }
}
