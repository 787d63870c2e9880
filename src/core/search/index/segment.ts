import type { Case } from "../../case/case";
import { GAP, STANCE, STOP_WORD_BIT, TERM_SHIFT } from "../analysis/token";
import { withRoom } from "../analysis/tokenBuffer";
import { FIELDS, itemsOf } from "../fields";
import type { Language } from "../language";

/** A slot is one field of one case: the case's place in its segment, then the field's number. */
export const FIELD_BITS = 4;
export const SLOT_BITS = 13;
export const CASES_PER_SEGMENT = 1 << (SLOT_BITS - FIELD_BITS);
/** What a link has room for. The largest case that the rules allow is smaller. */
const MOST_TOKENS = 2 ** (32 - SLOT_BITS);

/** Counts over all live cases, which segments keep up to date. */
export interface Totals {
  /** By term. */
  occurrences: Int32Array;
  /** By field: its words in all cases, and the cases that fill it. */
  words: number[];
  filled: number[];
}

/**
 * The text of up to 512 cases as one stream of tokens. Each token links back to the last one with
 * the same term, so the stream is its own list of postings, with positions for phrases, and adding
 * a case moves nothing.
 */
export class Segment {
  /** Position 0 ends every chain. */
  tokens: Int32Array = Int32Array.of(GAP.end);
  length = 1;
  /** By position: the previous position of its term, then its slot. */
  links: Int32Array = new Int32Array(1);
  /** By term: its last position. */
  heads: Int32Array = new Int32Array(0);
  /** By slot: how many words it holds besides stop words. */
  readonly fieldLengths = new Int32Array(1 << SLOT_BITS);
  /** By place. A removed case leaves a hole. */
  readonly records: (Case | undefined)[] = [];
  removed = 0;
  private readonly starts = [1];

  constructor(private readonly totals: Totals) {}

  /** Returns false, and changes nothing, when there is no room. */
  add(record: Case, { reader, vocabulary }: Language): boolean {
    const place = this.records.length;
    if (place === CASES_PER_SEGMENT) return false;
    const start = this.length;
    const fieldEnds = FIELDS.map(({ name }) => {
      const items = itemsOf(record, name);
      for (let i = 0; i < items.length; i++) if (items[i]) reader.append(items[i]!, this);
      return this.length;
    });
    if (this.length > MOST_TOKENS) {
      this.length = start;
      return false;
    }
    this.links = withRoom(this.links, this.length);
    this.heads = withRoom(this.heads, vocabulary.size);
    this.totals.occurrences = withRoom(this.totals.occurrences, vocabulary.size);
    this.link(place, start, fieldEnds);
    this.records.push(record);
    this.starts.push(this.length);
    this.countFields(place, 1);
    return true;
  }

  /** The case's tokens stay in their chains, but match nothing. */
  remove(place: number): void {
    const { tokens } = this;
    const { occurrences } = this.totals;
    for (let at = this.starts[place]!, end = this.starts[place + 1]!; at < end; at++) {
      occurrences[tokens[at]! >>> TERM_SHIFT]!--;
      tokens[at] = STANCE.removed | GAP.end;
    }
    this.countFields(place, -1);
    this.records[place] = undefined;
    this.removed++;
  }

  /** Gives back spare room, once no more cases will come. */
  seal(termCount: number): void {
    this.tokens = this.tokens.slice(0, this.length);
    this.links = this.links.slice(0, this.length);
    this.heads = this.heads.slice(0, termCount);
  }

  private link(place: number, start: number, fieldEnds: number[]): void {
    const { tokens, links, heads, fieldLengths } = this;
    const { occurrences } = this.totals;
    for (let field = 0, at = start; field < fieldEnds.length; field++) {
      const slot = (place << FIELD_BITS) | field;
      let words = 0;
      for (const end = fieldEnds[field]!; at < end; at++) {
        const token = tokens[at]!;
        const term = token >>> TERM_SHIFT;
        links[at] = (heads[term]! << SLOT_BITS) | slot;
        heads[term] = at;
        occurrences[term]!++;
        if (!(token & STOP_WORD_BIT)) words++;
      }
      fieldLengths[slot] = words;
    }
  }

  private countFields(place: number, change: 1 | -1): void {
    const { words, filled } = this.totals;
    for (let field = 0; field < words.length; field++) {
      const length = this.fieldLengths[(place << FIELD_BITS) | field]!;
      if (length === 0) continue;
      words[field]! += change * length;
      filled[field]! += change;
    }
  }
}
