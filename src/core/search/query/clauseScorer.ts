import { phraseAt, STANCE_BITS } from "../analysis/token";
import { FIELDS } from "../fields";
import type { CaseIndex } from "../index/caseIndex";
import { CASES_PER_SEGMENT, FIELD_BITS, SLOT_BITS, type Segment } from "../index/segment";
import type { Clause, Pattern } from "./pattern";

const K1 = 1.2;
const B = 0.75;

/**
 * Sums BM25's term-frequency part over the fields of each case, one clause at a time. A case's
 * number is its segment's number times 512, plus its place there.
 */
export class ClauseScorer {
  private readonly sums: Float64Array;
  private readonly matched: Int32Array;
  private matchedCount = 0;
  private readonly bestBySlot = new Float64Array(1 << SLOT_BITS);
  private readonly gains = FIELDS.map(({ weight }) => weight * (K1 + 1));
  private readonly slopes: number[];

  constructor(private readonly index: CaseIndex) {
    this.sums = new Float64Array(index.segments.length * CASES_PER_SEGMENT);
    this.matched = new Int32Array(this.sums.length);
    this.slopes = FIELDS.map((_, field) => (K1 * B) / index.averageLength(field));
  }

  /** The numbers of the matching cases, and sums by case number. Valid until the next call. */
  score(clause: Clause): { matched: Int32Array; sums: Float64Array } {
    this.sums.fill(0);
    this.matchedCount = 0;
    const anchors = clause.map((pattern) => this.rarestWordOf(pattern));
    this.index.segments.forEach((segment, number) => {
      this.bestBySlot.fill(0);
      for (let i = 0; i < clause.length; i++) {
        this.walk(segment, number * CASES_PER_SEGMENT, clause[i]!, anchors[i]!);
      }
    });
    return { matched: this.matched.subarray(0, this.matchedCount), sums: this.sums };
  }

  private rarestWordOf({ terms }: Pattern): number {
    const uses = terms.map((term) => this.index.occurrences(term));
    return uses.reduce((rarest, count, at) => (count < uses[rarest]! ? at : rarest), 0);
  }

  /** Follows the chain of the pattern's word at `anchor`. All of a query's time is spent here. */
  private walk(segment: Segment, firstCase: number, pattern: Pattern, anchor: number): void {
    const { terms, weight, worth, widestGap } = pattern;
    let at = segment.heads[terms[anchor]!] ?? 0;
    if (at === 0) return;
    // Hermes reads a local several times faster than a property or an import.
    const { tokens, links, fieldLengths } = segment;
    const { sums, matched, bestBySlot, gains, slopes } = this;
    const slotBits = SLOT_BITS;
    const slotMask = (1 << slotBits) - 1;
    const fieldBits = FIELD_BITS;
    const fieldMask = (1 << fieldBits) - 1;
    const stanceBits = STANCE_BITS;
    const floor = K1 * (1 - B);
    const isOneWord = terms.length === 1;
    let { matchedCount } = this;

    let link = links[at]!;
    while (at !== 0) {
      // A field counts its mentions of the best kind: one real mention outweighs any denials.
      const slot = link & slotMask;
      let bestWorth = 0;
      let count = 0;
      do {
        if (isOneWord || phraseAt(tokens, at - anchor, terms, widestGap)) {
          const value = worth[tokens[at - anchor]! & stanceBits]!;
          if (value > bestWorth) {
            bestWorth = value;
            count = 1;
          } else if (value === bestWorth) count++;
        }
        at = link >>> slotBits;
        link = links[at]!;
      } while ((link & slotMask) === slot && at !== 0);
      if (bestWorth === 0) continue;

      const field = slot & fieldMask;
      const saturation = count / (count + floor + slopes[field]! * fieldLengths[slot]!);
      const score = weight * bestWorth * gains[field]! * saturation;
      const rise = score - bestBySlot[slot]!;
      if (rise <= 0) continue;
      bestBySlot[slot] = score;
      const number = firstCase + (slot >> fieldBits);
      const sum = sums[number]!;
      if (sum === 0) matched[matchedCount++] = number;
      sums[number] = sum + rise;
    }
    this.matchedCount = matchedCount;
  }
}
