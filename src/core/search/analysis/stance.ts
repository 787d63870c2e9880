import { denialEnd, subjectStart, suppositionEnd } from "./scope";
import { stem } from "./stem";
import {
  GAP,
  gapOf,
  ROLE,
  ROLE_BITS,
  roleOf,
  STANCE,
  STANCE_BITS,
  stanceOf,
  termOf,
} from "./token";
import type { Vocabulary } from "./vocabulary";

/** How many words in a row a cue can deny: "no left apical heart murmur", "not head shaking". */
const REACH = { no: 4, not: 2 };

/** Two-word cues, as stems. */
const SUPPOSING =
  /^(?:(?:monitor|watch|observ|obs|lookout) for|(?:watch|look) out|(?:risk|chanc) of|side effect)$/;

function mark(tokens: Int32Array, start: number, end: number, stance: number): void {
  for (let at = start; at < end; at++) {
    const token = tokens[at]!;
    if (stanceOf(token) === STANCE.supposed) continue;
    const isLack = stance === STANCE.denied && roleOf(token) === ROLE.expected;
    tokens[at] = (token & ~STANCE_BITS) | (isLack ? STANCE.lacking : stance);
  }
}

const runsOn = (tokens: Int32Array, at: number): boolean => gapOf(tokens[at]!) <= GAP.link;

function denyAfter(tokens: Int32Array, cue: number, reach: number): void {
  if (!runsOn(tokens, cue)) return;
  let subject = cue + 1;
  while (roleOf(tokens[subject]!) === ROLE.filler && runsOn(tokens, subject)) subject++;
  // "Not eating" and "no better" deny nothing that follows them, unless it is more of the same.
  if (roleOf(tokens[subject]!) === ROLE.expected || roleOf(tokens[cue]!) === ROLE.non) {
    let end = subject + 1;
    while (runsOn(tokens, end - 1) && [ROLE.or, ROLE.expected].includes(roleOf(tokens[end]!)))
      end++;
    mark(
      tokens,
      cue + 1,
      end,
      STANCE[roleOf(tokens[subject]!) === ROLE.expected ? "lacking" : "denied"],
    );
  } else {
    mark(tokens, cue + 1, denialEnd(tokens, cue + 1, reach), STANCE.denied);
  }
}

/** Returns whether the cue had a subject before it. */
function markBefore(tokens: Int32Array, cue: number, stance: number): boolean {
  const start = subjectStart(tokens, cue);
  mark(tokens, start, cue, stance);
  return start < cue;
}

function supposeAfter(tokens: Int32Array, cue: number): void {
  if (gapOf(tokens[cue]!) > GAP.label) return;
  mark(tokens, cue + 1, suppositionEnd(tokens, cue + 1), STANCE.supposed);
}

/** "Murmur not heard today" denies what comes before, and "not heard coughing" what comes after. */
function isPassive(tokens: Int32Array, verb: number, nextStem: string): boolean {
  if (roleOf(tokens[verb]!) !== ROLE.observed) return false;
  return !runsOn(tokens, verb) || ["today", "on", "at", "by"].includes(nextStem);
}

/** "Free of pain" and "pain free" deny, but "abdomen free fluid" does not. */
function applyFree(tokens: Int32Array, cue: number, next: string): void {
  if (next === "of" || next === "from") denyAfter(tokens, cue, REACH.no);
  else if (!next || next === "today" || roleOf(tokens[cue + 1]!) !== ROLE.content) {
    markBefore(tokens, cue, STANCE.denied);
  }
}

function applyCue(tokens: Int32Array, cue: number, vocabulary: Vocabulary): void {
  const stemAt = (at: number): string => vocabulary.stemOf(termOf(tokens[at] ?? 0));
  const next = runsOn(tokens, cue) ? stemAt(cue + 1) : "";
  const previous = cue > 0 && runsOn(tokens, cue - 1) ? stemAt(cue - 1) : "";
  switch (roleOf(tokens[cue]!)) {
    case ROLE.no:
      if (next && stemAt(cue) !== "none") denyAfter(tokens, cue, REACH.no);
      else if (!next || roleOf(tokens[cue + 1]!) === ROLE.observed) {
        markBefore(tokens, cue, STANCE.denied);
      }
      return;
    case ROLE.not:
      if (next && isPassive(tokens, cue + 1, stemAt(cue + 2))) {
        markBefore(tokens, cue, STANCE.denied);
      } else if (next !== "rule" && next !== "exclud" && next !== "sure") {
        denyAfter(tokens, cue, REACH.not);
      }
      return;
    case ROLE.non:
      return denyAfter(tokens, cue, 1);
    case ROLE.negative:
      if (next === "for") denyAfter(tokens, cue, REACH.no);
      else if (!markBefore(tokens, cue, STANCE.denied)) denyAfter(tokens, cue, REACH.not);
      return;
    case ROLE.positive:
      if (next === "for" || (!markBefore(tokens, cue, STANCE.positive) && next)) {
        mark(tokens, cue + 1, denialEnd(tokens, cue + 1, REACH.not), STANCE.positive);
      }
      return;
    case ROLE.if:
      return supposeAfter(tokens, cue);
    default:
      if (stemAt(cue) === "rule" && next === "out") markBefore(tokens, cue, STANCE.denied);
      else if (stemAt(cue) === stem("free")) applyFree(tokens, cue, next);
      else if (stemAt(cue) === "case" && previous === "in") supposeAfter(tokens, cue);
      else if (SUPPOSING.test(`${stemAt(cue)} ${next}`)) supposeAfter(tokens, cue + 1);
  }
}

/** Marks what one text denies, supposes or reports as positive, from its first cue to its end. */
export function markStances(
  tokens: Int32Array,
  firstCue: number,
  end: number,
  vocabulary: Vocabulary,
): void {
  const lowestCue = ROLE.no;
  for (let at = firstCue; at < end; at++) {
    if ((tokens[at]! & ROLE_BITS) >= lowestCue) applyCue(tokens, at, vocabulary);
  }
}
