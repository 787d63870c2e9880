import { STANCE_BITS } from "../analysis/token";

/**
 * How often one field of one case mentions a term with one stance, packed into an integer.
 * From the low bits up: count less one (6), stance (3), field (4), case number (19).
 */
export type Posting = number;

/** A case number and a field's number together. */
export type Slot = number;

export const FIELD_BITS = 4;
export const STANCE_SHIFT = 6;
export const SLOT_SHIFT = 9;
export const CASE_SHIFT = SLOT_SHIFT + FIELD_BITS;
export const COUNT_BITS = (1 << STANCE_SHIFT) - 1;

export const slotOf = (number: number, field: number): Slot => (number << FIELD_BITS) | field;
export const fieldOf = (slot: Slot): number => slot & ((1 << FIELD_BITS) - 1);
export const stanceIn = (posting: Posting): number => (posting >>> STANCE_SHIFT) & STANCE_BITS;

export function firstMention(slot: Slot, stance: number): Posting {
  return ((slot << SLOT_SHIFT) | (stance << STANCE_SHIFT)) >>> 0;
}

/** Counts stop at 64, by when BM25 has all but levelled off. */
export function withAnotherMention(posting: Posting): Posting {
  return (posting & COUNT_BITS) === COUNT_BITS ? posting : posting + 1;
}

export interface PostingList {
  postings: Uint32Array;
  /** How many cases they belong to, and how many of those do more than deny or suppose it. */
  cases: number;
  affirming: number;
}
