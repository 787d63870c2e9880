import type { Case } from "../../case/case";
import type { SearchHit } from "../types";

const LOWEST_SHARE_SHOWN = 0.05;
const FIRST_PAGE = 20;

interface Ranking {
  total: number;
  top(count: number): SearchHit[];
}

type Cases = readonly (Case | undefined)[];

/** The numbers of the best `count` cases in order. Most cases are dismissed by one comparison. */
function select(scores: Float64Array, cases: Cases, count: number, lowest: number): number[] {
  function compare(a: number, b: number): number {
    const lead = scores[b]! - scores[a]!;
    if (lead !== 0) return lead;
    const first = cases[a]!;
    const second = cases[b]!;
    if (first.updatedAt !== second.updatedAt) return first.updatedAt > second.updatedAt ? -1 : 1;
    return first.id < second.id ? -1 : 1;
  }

  // A binary heap with the worst of those kept at its root.
  const kept = new Int32Array(count);
  let size = 0;
  function sink(number: number, from: number): void {
    let at = from;
    for (let child = 2 * at + 1; child < size; child = 2 * at + 1) {
      if (child + 1 < size && compare(kept[child + 1]!, kept[child]!) > 0) child++;
      if (compare(kept[child]!, number) < 0) break;
      kept[at] = kept[child]!;
      at = child;
    }
    kept[at] = number;
  }

  let number = 0;
  const end = scores.length;
  for (; number < end && size < count; number++) {
    if (scores[number]! >= lowest) kept[size++] = number;
  }
  for (let at = (size >> 1) - 1; at >= 0; at--) sink(kept[at]!, at);
  for (let floor = scores[kept[0]!]!; number < end; number++) {
    if (scores[number]! < floor || compare(number, kept[0]!) > 0) continue;
    sink(number, 0);
    floor = scores[kept[0]!]!;
  }

  const ordered = new Array<number>(size);
  while (size > 0) {
    ordered[--size] = kept[0]!;
    sink(kept[size]!, 0);
  }
  return ordered;
}

export function rank(
  scores: Float64Array,
  cases: Cases,
  allows?: (record: Case) => boolean,
): Ranking {
  const end = scores.length;
  if (allows) {
    for (let number = 0; number < end; number++) {
      if (scores[number] !== 0 && !allows(cases[number]!)) scores[number] = 0;
    }
  }

  let ordered = select(scores, cases, FIRST_PAGE, Number.MIN_VALUE);
  if (ordered.length === 0) return { total: 0, top: () => [] };
  const best = scores[ordered[0]!]!;
  const cut = best * LOWEST_SHARE_SHOWN;
  const total = countFrom(cut, scores);

  return {
    total,
    top(count) {
      const wanted = Math.min(count, total);
      if (wanted > ordered.length) ordered = select(scores, cases, wanted, cut);
      return ordered
        .slice(0, wanted)
        .map((number) => ({ record: cases[number]!, score: 100 * (scores[number]! / best) }));
    },
  };
}

function countFrom(lowest: number, scores: Float64Array): number {
  let count = 0;
  for (let i = 0, end = scores.length; i < end; i++) if (scores[i]! >= lowest) count++;
  return count;
}
