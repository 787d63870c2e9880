import { STANCE, STANCE_BITS, STOP_WORD_BIT, TERM_SHIFT, type Term } from "../analysis/token";
import { withRoom } from "../analysis/tokenBuffer";
import {
  CASE_SHIFT,
  firstMention,
  slotOf,
  STANCE_SHIFT,
  stanceIn,
  withAnotherMention,
} from "./posting";
import type { Posting, PostingList, Slot } from "./posting";

// A term's row in the directory.
const START = 0;
const END = 1;
const LIMIT = 2;
const CASES = 3;
const AFFIRMING = 4;
/** The stamp of the last case counted, plus one if it was counted as affirming. */
const COUNTED = 5;
const ROW = 6;

function firstAtLeast(pool: Uint32Array, start: number, end: number, posting: Posting): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (pool[middle]! < posting) low = middle + 1;
    else high = middle;
  }
  return low;
}

/**
 * Each term's postings, sorted and side by side in one shared array. A list that outgrows its
 * block moves to a larger one, and leaves the old block for the next list of that size.
 */
export class PostingLists {
  termsInUse = 0;
  private pool: Uint32Array = new Uint32Array(0);
  private poolEnd = 0;
  private stamp = 0;
  private directory: Int32Array = new Int32Array(0);
  private readonly freeBlocks = new Map<number, number[]>();

  get byteLength(): number {
    return this.pool.byteLength + this.directory.byteLength;
  }

  casesWith(term: Term): number {
    return this.directory[term * ROW + CASES] ?? 0;
  }

  /** A view that the next change spoils. */
  listOf(term: Term): PostingList {
    const { directory } = this;
    const row = term * ROW;
    const postings = this.pool.subarray(directory[row + START] ?? 0, directory[row + END] ?? 0);
    return { postings, cases: this.casesWith(term), affirming: directory[row + AFFIRMING] ?? 0 };
  }

  /** Call before adding the fields of each case. */
  beginCase(termCount: number): void {
    this.directory = withRoom(this.directory, termCount * ROW);
    this.stamp += 2;
  }

  /** Adds the tokens of one field, and returns how many are not stop words. */
  add(slot: Slot, tokens: Int32Array, from: number, to: number): number {
    const { directory, stamp } = this;
    const { denied } = STANCE;
    let { pool } = this;
    const stated = firstMention(slot, 0);
    let words = 0;
    for (let at = from; at < to; at++) {
      const token = tokens[at]!;
      if (token & STOP_WORD_BIT) continue;
      words++;
      const row = (token >>> TERM_SHIFT) * ROW;
      const stance = token & STANCE_BITS;

      const counted = directory[row + COUNTED]!;
      if (counted <= stamp) {
        if (counted < stamp && directory[row + CASES]!++ === 0) this.termsInUse++;
        if (stance < denied) directory[row + AFFIRMING]!++;
        directory[row + COUNTED] = stance < denied ? stamp + 1 : stamp;
      }

      let end = directory[row + END]!;
      if (end === directory[row + LIMIT]) {
        end = this.grow(row);
        pool = this.pool;
      }
      const posting = stated + (stance << STANCE_SHIFT);
      let place = end;
      if (end > 0 && pool[end - 1]! >= posting) {
        place = firstAtLeast(pool, directory[row + START]!, end, posting);
        if (place < end && pool[place]! >>> STANCE_SHIFT === posting >>> STANCE_SHIFT) {
          pool[place] = withAnotherMention(pool[place]!);
          continue;
        }
        pool.copyWithin(place + 1, place, end);
      }
      pool[place] = posting;
      directory[row + END] = end + 1;
    }
    return words;
  }

  remove(term: Term, number: number): void {
    const { directory, pool } = this;
    const row = term * ROW;
    const end = directory[row + END]!;
    const from = firstAtLeast(
      pool,
      directory[row + START]!,
      end,
      firstMention(slotOf(number, 0), 0),
    );
    let to = from;
    let affirms = false;
    for (; to < end && pool[to]! >>> CASE_SHIFT === number; to++) {
      affirms ||= stanceIn(pool[to]!) < STANCE.denied;
    }
    if (to === from) return;
    pool.copyWithin(from, to, end);
    directory[row + END] = end - (to - from);
    if (affirms) directory[row + AFFIRMING]!--;
    if (--directory[row + CASES]! === 0) this.termsInUse--;
  }

  /** Moves a full list to a larger block, and returns its new end. */
  private grow(row: number): number {
    const { directory, freeBlocks } = this;
    const start = directory[row + START]!;
    const size = directory[row + END]! - start;
    const capacity = size + (size >> 1) + 4;
    let block = freeBlocks.get(capacity)?.pop();
    if (block === undefined) {
      block = this.poolEnd;
      this.poolEnd += capacity;
      this.pool = withRoom(this.pool, this.poolEnd);
      if (!freeBlocks.has(capacity)) freeBlocks.set(capacity, []);
    }
    if (size > 0) {
      this.pool.copyWithin(block, start, start + size);
      freeBlocks.get(size)!.push(start);
    }
    directory[row + START] = block;
    directory[row + LIMIT] = block + capacity;
    return (directory[row + END] = block + size);
  }
}
