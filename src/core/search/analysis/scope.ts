import { GAP, gapOf, ROLE, roleOf } from "./token";

// How far a cue reaches. Every text ends in a token with GAP.end, which stops each walk here.

const LONGEST_LIST_ITEM = 3;
/** "No vomiting, lethargic, thin" may list findings, but a longer run of bare words is a denial. */
const SHORTEST_BARE_LIST = 3;
const LONGEST_LIST = 12;

interface Stretch {
  /** One past its last token. */
  end: number;
  words: number;
  /** Whether it offers alternatives, as the last item of a list does. */
  hasOr: boolean;
  hasAnd: boolean;
  hasSlash: boolean;
}

/** Walks from `start` to the next comma, turn of thought, or more than `reach` words in a row. */
function stretchFrom(tokens: Int32Array, start: number, reach: number): Stretch {
  const stretch = { end: start, words: 0, hasOr: false, hasAnd: false, hasSlash: false };
  for (let at = start, run = 0; ; at++) {
    const role = roleOf(tokens[at]!);
    const gap = gapOf(tokens[at]!);
    if (role >= ROLE.no || role === ROLE.turn || role === ROLE.normal) break;
    if (role === ROLE.preposition && stretch.words > 0) break;
    if (role === ROLE.and) {
      if (!isBareItem(tokens, at)) break;
      stretch.hasAnd = true;
      run = 0;
    } else if (role === ROLE.or) {
      stretch.hasOr = true;
      run = 0;
    } else if (role === ROLE.content || role === ROLE.expected) {
      if (++run > reach) break;
      stretch.words++;
    }
    stretch.end = at + 1;
    if (gap > GAP.link || (role === ROLE.observed && stretch.words > 0)) break;
    if (gap === GAP.link) {
      stretch.hasSlash = true;
      run = 0;
    }
  }
  return stretch;
}

/** Whether one word after `at` ends the clause: "no heat and swelling", not "and eating well". */
function isBareItem(tokens: Int32Array, at: number): boolean {
  if (gapOf(tokens[at]!) > GAP.link) return false;
  return roleOf(tokens[at + 1]!) === ROLE.content && gapOf(tokens[at + 1]!) >= GAP.comma;
}

/** A denial crosses commas only in a list: "no vomiting, diarrhoea or cough", "no v/d, cough/sneeze". */
function listEnd(tokens: Int32Array, start: number, isSlashed = false): number {
  let end = start;
  let bareItems = 0;
  let bareEnd = start;
  for (let items = 0; items < LONGEST_LIST && gapOf(tokens[end - 1]!) === GAP.comma; items++) {
    if (roleOf(tokens[end]!) === ROLE.expected || roleOf(tokens[end]!) === ROLE.preposition) break;
    const item = stretchFrom(tokens, end, LONGEST_LIST_ITEM);
    const isWhole = gapOf(tokens[item.end - 1]!) >= GAP.comma;
    if (item.end === end || (!isWhole && roleOf(tokens[item.end]!) === ROLE.normal)) break;
    // "No vomiting, diarrhoea noted" stays out: it is as often a finding.
    if (item.hasOr || (isSlashed && item.hasSlash && isWhole)) return item.end;
    if (isWhole && bareEnd === end && item.words === (item.hasAnd ? 2 : 1)) {
      bareItems += item.words;
      bareEnd = item.end;
    }
    end = item.end;
  }
  return bareItems >= SHORTEST_BARE_LIST ? bareEnd : start;
}

/** One past the last token that a denial starting at `start` covers. */
export function denialEnd(tokens: Int32Array, start: number, reach: number): number {
  const first = stretchFrom(tokens, start, reach);
  return first.hasOr || first.words === 0 ? first.end : listEnd(tokens, first.end, first.hasSlash);
}

const SUPPOSITION_REACH = 6;

/** One past the last token that "if" or "monitor for" covers: its clause, or its list. */
export function suppositionEnd(tokens: Int32Array, start: number): number {
  for (let at = start, run = 0; ; at++) {
    const role = roleOf(tokens[at]!);
    const gap = gapOf(tokens[at]!);
    if (role >= ROLE.if || (role === ROLE.turn && run > 0)) return at;
    if (role === ROLE.or) run = 0;
    if ((role === ROLE.content || role === ROLE.expected) && ++run > SUPPOSITION_REACH) return at;
    if (gap > GAP.link) return listEnd(tokens, at + 1);
  }
}

/** Where the subject before a result begins: "FeLV/FIV test was" negative. `cue` if it has none. */
export function subjectStart(tokens: Int32Array, cue: number): number {
  const gapBefore = (at: number): number => (at > 0 ? gapOf(tokens[at - 1]!) : GAP.end);
  let at = cue;
  let role: number;
  do {
    if (gapBefore(at) > GAP.label) return at;
    role = roleOf(tokens[--at]!);
  } while (role === ROLE.filler || role === ROLE.preposition);
  if (role !== ROLE.content && role !== ROLE.expected) return cue;

  const isSubject = (place: number): boolean => roleOf(tokens[place]!) === ROLE.content;
  while (gapBefore(at) <= GAP.link) {
    const before = roleOf(tokens[at - 1]!);
    const isJoined = (before === ROLE.and || before === ROLE.or) && gapBefore(at - 1) === GAP.none;
    if (gapBefore(at) === GAP.link && isSubject(at - 1)) at -= 1;
    else if (isJoined && isSubject(at - 2)) at -= 2;
    else break;
  }
  return at;
}
