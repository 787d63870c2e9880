import { withRoom } from "../analysis/tokenBuffer";
import { FIELDS } from "../fields";
import { FIELD_BITS, fieldOf, type Slot } from "./posting";

const K1 = 1.2;
const B = 0.75;
const LONGEST_TABULATED = 256;

/** The lengths of fields, and the part of BM25 that depends on them. */
export class FieldStatistics {
  /** By slot: its length in words, then its field's number. Slots of one shape score alike. */
  shapes: Int32Array = new Int32Array(0);
  private readonly words = FIELDS.map(() => 0);
  private readonly filled = FIELDS.map(() => 0);
  private scratch: Int32Array = new Int32Array(0);
  private table: Float64Array | undefined;

  get byteLength(): number {
    return this.shapes.byteLength + this.scratch.byteLength + (this.table?.byteLength ?? 0);
  }

  fill(slot: Slot, length: number): void {
    const field = fieldOf(slot);
    this.shapes = withRoom(this.shapes, slot + 1);
    this.shapes[slot] = (length << FIELD_BITS) | field;
    this.count(field, length, 1);
  }

  clear(slot: Slot): void {
    this.count(fieldOf(slot), (this.shapes[slot] ?? 0) >> FIELD_BITS, -1);
    this.shapes[slot] = 0;
  }

  /** A zero for each slot, in an array that the next call wipes. Spares each query the garbage. */
  zeroBySlot(): Int32Array {
    if (this.scratch.length < this.shapes.length) this.scratch = new Int32Array(this.shapes.length);
    return this.scratch.fill(0);
  }

  /** The field's weight times BM25's term-frequency part. Empty fields are not in the average. */
  score(shape: number, mentions: number): number {
    const field = fieldOf(shape);
    const relativeLength = ((shape >> FIELD_BITS) * this.filled[field]!) / this.words[field]!;
    const saturation = (mentions * (K1 + 1)) / (mentions + K1 * (1 - B + B * relativeLength));
    return FIELDS[field]!.weight * saturation;
  }

  /** `score(shape, 1)` by shape, for all but very long fields. */
  singleMentionScores(): Float64Array {
    return (this.table ??= new Float64Array(LONGEST_TABULATED << FIELD_BITS).map((_, shape) =>
      this.filled[fieldOf(shape)] ? this.score(shape, 1) : 0,
    ));
  }

  private count(field: number, length: number, change: 1 | -1): void {
    if (length === 0) return;
    this.words[field]! += change * length;
    this.filled[field]! += change;
    this.table = undefined;
  }
}
