import type { Case } from "../../case/case";
import type { CaseIndex } from "../index/caseIndex";
import { CASES_PER_SEGMENT } from "../index/segment";
import type { SearchHit } from "../types";

const LOWEST_SHARE_SHOWN = 0.05;

export interface Ranking {
  total: number;
  top(count: number): SearchHit[];
}

/** Hits wait in a binary heap, so a first page costs one pass and no sort. */
export function rank(
  exactScores: Float64Array,
  index: CaseIndex,
  allows?: (record: Case) => boolean,
): Ranking {
  // Single precision, so that equal sums added in another order still tie.
  const scores = new Float32Array(exactScores.length);
  const records = new Array<Case>(scores.length);
  const heap = new Int32Array(scores.length);
  let candidates = 0;
  let best = 0;
  for (let segment = 0; segment < index.segments.length; segment++) {
    const held = index.segments[segment]!.records;
    const count = held.length;
    for (let place = 0, number = segment * CASES_PER_SEGMENT; place < count; place++, number++) {
      const score = exactScores[number]!;
      if (score === 0 || (allows && !allows(held[place]!))) continue;
      scores[number] = score;
      records[number] = held[place]!;
      heap[candidates++] = number;
      if (score > best) best = score;
    }
  }

  let size = 0;
  const cut = Math.fround(best * LOWEST_SHARE_SHOWN);
  for (let i = 0; i < candidates; i++) if (scores[heap[i]!]! >= cut) heap[size++] = heap[i]!;

  function precedes(a: number, b: number): boolean {
    const lead = scores[a]! - scores[b]!;
    if (lead !== 0) return lead > 0;
    const first = records[a]!;
    const second = records[b]!;
    return first.updatedAt === second.updatedAt
      ? first.id < second.id
      : first.updatedAt > second.updatedAt;
  }

  function sink(from: number): void {
    const number = heap[from]!;
    let at = from;
    for (let child = 2 * at + 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && precedes(heap[child + 1]!, heap[child]!)) child++;
      if (!precedes(heap[child]!, number)) break;
      heap[at] = heap[child]!;
      at = child;
    }
    heap[at] = number;
  }

  for (let at = (size >> 1) - 1; at >= 0; at--) sink(at);

  const hits: SearchHit[] = [];
  return {
    total: size,
    top(count) {
      while (hits.length < count && size > 0) {
        const number = heap[0]!;
        hits.push({ record: records[number]!, score: 100 * (scores[number]! / Math.fround(best)) });
        heap[0] = heap[--size]!;
        sink(0);
      }
      return hits.slice(0, count);
    },
  };
}
