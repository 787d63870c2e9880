import { STANCE } from "../analysis/token";
import type { Phrase } from "../index/packedText";

/** One way in which a note can match: a word, or several in a row. */
export interface Pattern extends Phrase {
  /** 1 for the typed word, less for other wording. */
  weight: number;
  /** What a mention is worth, by the stance of its first word. */
  worth: readonly number[];
}

/** A query word with its other wordings. It counts once in each field, by its best pattern. */
export type Clause = Pattern[];

export interface Plan {
  clauses: Clause[];
  /** Quoted phrases, which a case must hold. */
  required: Pattern[];
  /** The whole of an unquoted query, which earns the phrase bonus. */
  asTyped?: Pattern;
}

/** A guess is the typed word, unfinished or misspelt, and so is closer to it than a synonym. */
export const WEIGHT = { typed: 1, guessed: 0.6, related: 0.5 } as const;

/** A mention that says the opposite of the query. Low, yet above the cut in an equal case. */
const OPPOSED = 0.2;

// Columns follow STANCE: stated, positive, lacking, denied, supposed.
export const ANY_STANCE = [1, 1, 1, 1, 1];
const WANTS_PRESENT = [1, 1, 1, OPPOSED, OPPOSED];
const WANTS_POSITIVE = [WEIGHT.related, 1, OPPOSED, OPPOSED, OPPOSED];
const WANTS_ABSENT = [OPPOSED, OPPOSED, 1, 1, OPPOSED];

/** What each kind of mention is worth to a query word of the given stance. */
export function worthTo(stance: number): readonly number[] {
  if (stance === STANCE.stated) return WANTS_PRESENT;
  if (stance === STANCE.positive) return WANTS_POSITIVE;
  return stance === STANCE.supposed ? ANY_STANCE : WANTS_ABSENT;
}
