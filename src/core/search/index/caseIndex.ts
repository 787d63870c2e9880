import type { Case } from "../../case/case";
import type { Term } from "../analysis/token";
import { FIELDS } from "../fields";
import type { Language } from "../language";
import { CASES_PER_SEGMENT, Segment, type Totals } from "./segment";

/** A segment with this many removed cases is given up, so that edits leave no growing waste. */
const MOST_REMOVED = CASES_PER_SEGMENT / 4;

export class CaseIndex {
  segments: Segment[] = [];
  private open: Segment | undefined;
  private readonly places = new Map<string, { segment: Segment; place: number }>();
  private readonly totals: Totals = {
    occurrences: new Int32Array(0),
    words: FIELDS.map(() => 0),
    filled: FIELDS.map(() => 0),
  };

  constructor(readonly language: Language) {}

  get size(): number {
    return this.places.size;
  }

  get byteLength(): number {
    return this.segments
      .flatMap(({ tokens, links, heads, fieldLengths }) => [tokens, links, heads, fieldLengths])
      .reduce((sum, array) => sum + array.byteLength, this.totals.occurrences.byteLength);
  }

  /** The case must not be in the index already. */
  add(record: Case): void {
    if (!this.open?.add(record, this.language)) {
      this.open?.seal(this.language.vocabulary.size);
      this.open = new Segment(this.totals);
      this.segments.push(this.open);
      this.open.add(record, this.language);
    }
    this.places.set(record.id, { segment: this.open, place: this.open.records.length - 1 });
  }

  /** Returns the rest of a segment that has become wasteful. Removing and adding them frees it. */
  remove(id: string): Case[] {
    const found = this.places.get(id);
    if (!found) return [];
    const { segment } = found;
    segment.remove(found.place);
    this.places.delete(id);
    if (segment.removed === segment.records.length) {
      this.segments = this.segments.filter((other) => other !== segment);
    } else if (segment.removed !== MOST_REMOVED) {
      return [];
    }
    if (segment === this.open) this.open = undefined;
    return segment.records.filter((record) => record !== undefined);
  }

  records(): Case[] {
    return this.segments.flatMap(({ records }) => records.filter((record) => record !== undefined));
  }

  /** How often the live cases use a term. */
  occurrences(term: Term): number {
    return this.totals.occurrences[term] ?? 0;
  }

  termsInUse(): number {
    return this.totals.occurrences.reduce((count, uses) => (uses > 0 ? count + 1 : count), 0);
  }

  /** Over the cases that fill the field. */
  averageLength(field: number): number {
    return this.totals.words[field]! / this.totals.filled[field]! || 1;
  }
}
