import { GAP_BITS, STANCE_BITS, TERM_SHIFT, type Term } from "../analysis/token";
import type { TokenBuffer } from "../analysis/tokenBuffer";

/**
 * A case's tokens, with a character for each. Hermes searches a string 25 times faster than a loop
 * can search an array, so phrases need no positions in the postings.
 */
export interface PackedText {
  /** The low 16 bits of each term. */
  terms: string;
  /** The rest of the term, then its gap and stance. */
  marks: Uint8Array | Uint16Array;
}

export interface Phrase {
  terms: readonly Term[];
  /** The strongest punctuation that may stand between its words. */
  widestGap: number;
}

const MARK_BITS = GAP_BITS | STANCE_BITS;
const MARK_WIDTH = 6;
const CHARACTER_WIDTH = 16;
const MOST_TERMS_FOR_BYTE_MARKS = 2 ** (CHARACTER_WIDTH + 8 - MARK_WIDTH);
const MOST_ARGUMENTS = 4096;

export function stringOf(codes: readonly number[] | Int32Array): string {
  if (codes.length <= MOST_ARGUMENTS) return String.fromCharCode.apply(null, codes as number[]);
  const half = codes.length >> 1;
  return stringOf(codes.slice(0, half)) + stringOf(codes.slice(half));
}

/** Uses the buffer as scratch space. */
export function pack({ tokens, length }: TokenBuffer, termCount: number): PackedText {
  const marks = new (termCount <= MOST_TERMS_FOR_BYTE_MARKS ? Uint8Array : Uint16Array)(length);
  for (let at = 0; at < length; at++) {
    const token = tokens[at]!;
    const term = token >>> TERM_SHIFT;
    tokens[at] = term;
    marks[at] = ((term >> CHARACTER_WIDTH) << MARK_WIDTH) | (token & MARK_BITS);
  }
  return { terms: stringOf(tokens.subarray(0, length)), marks };
}

export function termAt({ terms, marks }: PackedText, at: number): Term {
  return ((marks[at]! >> MARK_WIDTH) << CHARACTER_WIDTH) | terms.charCodeAt(at);
}

/** Given that the phrase's characters stand at `start`: its stance there, if it is truly there. */
export function stanceOfPhrase(
  { marks }: PackedText,
  start: number,
  { terms, widestGap }: Phrase,
): number | undefined {
  const last = terms.length - 1;
  for (let i = 0; i <= last; i++) {
    const mark = marks[start + i]!;
    if (mark >> MARK_WIDTH !== terms[i]! >> CHARACTER_WIDTH) return undefined;
    if (i < last && (mark & GAP_BITS) > widestGap) return undefined;
  }
  return marks[start]! & STANCE_BITS;
}
