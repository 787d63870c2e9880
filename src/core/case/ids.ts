import { nanoid } from "nanoid";
import { v4 } from "uuid";

const CASE_ID_LENGTH = 21;

export function newCaseId(): string {
  return nanoid(CASE_ID_LENGTH);
}

/** For diagnostic rows and synonym groups. */
export function newRowId(): string {
  return v4();
}

function scramble(word: number): number {
  const once = Math.imul(word ^ (word >>> 16), 0x85ebca6b);
  const twice = Math.imul(once ^ (once >>> 13), 0xc2b2ae35);
  return (twice ^ (twice >>> 16)) >>> 0;
}

/**
 * The same parts always give the same id, so a second import finds the first one's cases. Stored
 * notebooks depend on its exact output. It mixes four lanes as MurmurHash3 does, because the SHA-1
 * of a version 5 UUID takes most of an import's time on Hermes.
 */
export function derivedCaseId(parts: readonly (string | number)[]): string {
  const text = JSON.stringify(parts);
  const { imul } = Math;
  let a = text.length;
  let b = 0x239b961b;
  let c = 0x38b34ae5;
  let d = 0x561ccd1b;
  for (let at = 0, end = text.length; at < end; at += 2) {
    const pair = imul(text.charCodeAt(at) | (text.charCodeAt(at + 1) << 16), 0xcc9e2d51);
    const lane = a ^ imul((pair << 15) | (pair >>> 17), 0x1b873593);
    a = b;
    b = c;
    c = d;
    d = ((((lane << 19) | (lane >>> 13)) + d) * 5 + 0x0bcaa747) | 0;
  }
  let mixed = 0;
  return [a, b, c, d, a, b]
    .map((lane) => (mixed = scramble(mixed + lane)))
    .slice(-3)
    .map((word) => word.toString(36).padStart(CASE_ID_LENGTH / 3, "0"))
    .join("");
}
