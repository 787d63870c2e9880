/**
 * One word of a text, packed into an integer so that a million of them make no garbage.
 * From the low bits up: stance (3), gap (3), role (4), stop word (1), term (21).
 */
export type Token = number;

/** The id that all forms and spellings of a word share. 0 is no word. */
export type Term = number;

/** What the note says about the word. */
export const STANCE = {
  stated: 0,
  /** "FeLV+" */
  positive: 1,
  /** "not eating": an absence that is itself a finding. */
  lacking: 2,
  /** "no vomiting" */
  denied: 3,
  /** "stop if any vomiting" */
  supposed: 4,
} as const;

/** The punctuation after the word, weakest first. */
export const GAP = {
  none: 0,
  /** "/", "&" */
  link: 1 << 3,
  /** ":", " - " */
  label: 2 << 3,
  comma: 3 << 3,
  sentence: 4 << 3,
  /** The end of a field, chip or row. */
  end: 5 << 3,
} as const;

/** The word's part in a denial. Those from `no` up are cues, which start one. */
export const ROLE = {
  content: 0,
  filler: 1 << 6,
  or: 2 << 6,
  and: 3 << 6,
  preposition: 4 << 6,
  turn: 5 << 6,
  normal: 6 << 6,
  expected: 7 << 6,
  observed: 8 << 6,
  no: 9 << 6,
  not: 10 << 6,
  non: 11 << 6,
  negative: 12 << 6,
  positive: 13 << 6,
  if: 14 << 6,
  watch: 15 << 6,
} as const;

export const STANCE_BITS = 0b111;
export const GAP_BITS = 0b111 << 3;
export const ROLE_BITS = 0b1111 << 6;
export const STOP_WORD_BIT = 1 << 10;
export const TERM_SHIFT = 11;

export const termOf = (token: Token): Term => token >>> TERM_SHIFT;
export const stanceOf = (token: Token): number => token & STANCE_BITS;
export const gapOf = (token: Token): number => token & GAP_BITS;
export const roleOf = (token: Token): number => token & ROLE_BITS;
export const isStopWord = (token: Token): boolean => (token & STOP_WORD_BIT) !== 0;
export const isRuledOut = (token: Token): boolean => stanceOf(token) >= STANCE.denied;

/** Whether `terms` stand in a row from `start`, with no wider gap than `widestGap` among them. */
export function phraseAt(
  tokens: ArrayLike<Token>,
  start: number,
  terms: readonly Term[],
  widestGap: number,
): boolean {
  const last = terms.length - 1;
  for (let i = 0; i <= last; i++) {
    const token = tokens[start + i] ?? 0;
    if (token >>> TERM_SHIFT !== terms[i]) return false;
    if (i < last && (token & GAP_BITS) > widestGap) return false;
  }
  return true;
}
