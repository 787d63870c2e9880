import { scan } from "./scan";
import { markStances } from "./stance";
import { GAP, GAP_BITS, ROLE, ROLE_BITS, STANCE_BITS, type Token } from "./token";
import { withRoom, type TokenBuffer } from "./tokenBuffer";
import type { Vocabulary } from "./vocabulary";

/** A text's tokens, with each one's folded word and its place in the text. */
export interface Passage {
  text: string;
  tokens: Int32Array;
  words: { word: string; start: number; end: number }[];
}

/** Apart from a comma or full stop, most chunks are a word that is no shorthand or contraction. */
const ORDINARY = /^(?![vdcs]{4})[a-z]+(?<!nt|nnot)$/;

function gapAtEnd(chunk: string): number {
  const last = chunk[chunk.length - 1];
  return last === "," ? GAP.comma : last === "." ? GAP.sentence : GAP.none;
}

/** Punctuation that stands apart belongs to the word before it. */
function withMarks(token: Token, marks: number): Token {
  const gap = Math.max(token & GAP_BITS, marks & GAP_BITS);
  const stance = marks & STANCE_BITS || token & STANCE_BITS;
  return (token & ~(GAP_BITS | STANCE_BITS)) | gap | stance;
}

/**
 * Turns text into tokens. Notes, queries and synonyms are all read here, so they always agree.
 * Text is cut at spaces into chunks, and a chunk met before costs one look-up.
 */
export class Reader {
  /** A chunk's token, or else the marks before its first word and then its tokens. */
  private chunks = new Map<string, Token | Token[]>();

  constructor(private readonly vocabulary: Vocabulary) {}

  /** Adds the tokens of one field, chip or row to `buffer`. */
  append(text: string, buffer: TokenBuffer): void {
    const first = buffer.length;
    const tokens = (buffer.tokens = withRoom(buffer.tokens, first + text.length));
    const known = this.chunks;
    const chunks = text.split(" ");
    const lowestCue = ROLE.no;
    let end = first;
    let firstCue = -1;
    for (let i = 0, count = chunks.length; i < count; i++) {
      const read = known.get(chunks[i]!) ?? this.learn(chunks[i]!);
      if (typeof read === "number") {
        if ((read & ROLE_BITS) >= lowestCue && firstCue < 0) firstCue = end;
        tokens[end++] = read;
        continue;
      }
      if (read[0] && end > first) tokens[end - 1] = withMarks(tokens[end - 1]!, read[0]);
      for (let j = 1; j < read.length; j++) {
        if ((read[j]! & ROLE_BITS) >= lowestCue && firstCue < 0) firstCue = end;
        tokens[end++] = read[j]!;
      }
    }
    if (end === first) return;
    tokens[end - 1] = (tokens[end - 1]! & ~GAP_BITS) | GAP.end;
    buffer.length = end;
    if (firstCue >= 0) markStances(tokens, firstCue, end, this.vocabulary);
  }

  tokensOf(text: string): Int32Array {
    const buffer = { tokens: new Int32Array(text.length), length: 0 };
    this.append(text, buffer);
    return buffer.tokens.subarray(0, buffer.length);
  }

  passageOf(text: string): Passage {
    const words: Passage["words"] = [];
    let offset = 0;
    for (const chunk of text.split(" ")) {
      const bare = (gapAtEnd(chunk) ? chunk.slice(0, -1) : chunk).toLowerCase();
      if (ORDINARY.test(bare)) {
        words.push({ word: bare, start: offset, end: offset + bare.length });
      } else {
        for (const { word, start, end } of scan(chunk)) {
          if (word) words.push({ word, start: offset + start, end: offset + end });
        }
      }
      offset += chunk.length + 1;
    }
    return { text, tokens: this.tokensOf(text), words };
  }

  /** Lets go of the chunks met so far, if there are more than `limit`. */
  forgetBeyond(limit: number): void {
    if (this.chunks.size > limit) this.chunks = new Map();
  }

  private learn(chunk: string): Token | Token[] {
    const gap = gapAtEnd(chunk);
    const word = (gap ? chunk.slice(0, -1) : chunk).toLowerCase();
    let token = word === chunk ? undefined : this.chunks.get(word);
    if (token === undefined && ORDINARY.test(word)) {
      token = this.vocabulary.learn(word);
      if (word !== chunk) this.chunks.set(word, token);
    }
    const read = typeof token === "number" ? token | gap : this.scanned(chunk);
    this.chunks.set(chunk, read);
    return read;
  }

  private scanned(chunk: string): Token[] {
    return scan(chunk)
      .filter(({ word }, i) => i === 0 || word)
      .map(({ word, marks }) => (word ? this.vocabulary.learn(word) | marks : marks));
  }
}
