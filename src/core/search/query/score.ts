import { STANCE } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import type { FieldStatistics } from "../index/fieldStatistics";
import { CASE_SHIFT, COUNT_BITS, FIELD_BITS, SLOT_SHIFT, STANCE_SHIFT } from "../index/posting";
import type { PostingList } from "../index/posting";
import type { Clause, Pattern, Plan } from "./pattern";

const PHRASE_BONUS = 1.5;
/** Scores are whole numbers of this many parts, so that equal cases tie in any order of adding. */
const PARTS = 2 ** 24;

interface Tally {
  /** By case number. */
  scores: Float64Array;
  /** By slot: what the present clause has earned there. A clause of one pattern needs none. */
  earned?: Int32Array;
}

/** Most of a query's time is spent in this loop. */
function addPostings(
  { scores, earned }: Tally,
  { postings }: PostingList,
  factorByStance: readonly number[],
  fields: FieldStatistics,
): void {
  // Hermes reads a local several times faster than a property or an import.
  const { shapes } = fields;
  const singleMention = fields.singleMentionScores();
  const slotShift = SLOT_SHIFT;
  const fieldBits = FIELD_BITS;
  const stanceAndCount = (1 << SLOT_SHIFT) - 1;
  const countBits = COUNT_BITS;
  const stanceShift = STANCE_SHIFT;
  const statedFactor = factorByStance[STANCE.stated]!;
  let lastSlot = -1;
  let lastScore = 0;
  for (let i = 0, count = postings.length; i < count; i++) {
    const posting = postings[i]!;
    const slot = posting >>> slotShift;
    const single = singleMention[shapes[slot]!];
    const kind = posting & stanceAndCount;
    let score: number;
    if (!kind && single) {
      score = (statedFactor * single) | 0;
    } else {
      const repeats = kind & countBits;
      const inField = (!repeats && single) || fields.score(shapes[slot]!, repeats + 1);
      score = (factorByStance[kind >> stanceShift]! * inField) | 0;
    }
    // A field counts once, by its best match.
    const before = earned ? earned[slot]! : slot === lastSlot ? lastScore : 0;
    if (score <= before) continue;
    scores[slot >> fieldBits]! += score - before;
    if (earned) earned[slot] = score;
    lastSlot = slot;
    lastScore = score;
  }
}

/**
 * One IDF for a word and all its other wordings: that of the commonest. A sign that every note
 * denies is still rare, so denials count only for a query that asks for them.
 */
function idfOf(clause: Clause, lists: PostingList[], caseCount: number): number {
  const holders = lists.reduce((most, { cases, affirming }, i) => {
    return Math.max(most, clause[i]!.worth[STANCE.denied] === 1 ? cases : affirming);
  }, 0);
  return Math.log(1 + (caseCount - holders + 0.5) / (holders + 0.5));
}

function addPhraseBonus(scores: Float64Array, { postings }: PostingList): void {
  for (let i = 0, last = -1; i < postings.length; i++) {
    const number = postings[i]! >>> CASE_SHIFT;
    if (number !== last) scores[number]! *= PHRASE_BONUS;
    last = number;
  }
}

/** Each case's score by its number: 0 where it does not match. */
export function scoreCases(plan: Plan, index: CaseIndex): Float64Array {
  const scores = new Float64Array(index.cases().length);
  // A phrase stands in the clause of each of its words, and is looked for once.
  const found = new Map<string, PostingList>();
  const find = (pattern: Pattern): PostingList => {
    if (pattern.terms.length === 1) return index.find(pattern);
    const key = pattern.terms.join();
    if (!found.has(key)) found.set(key, index.find(pattern));
    return found.get(key)!;
  };

  for (const clause of plan.clauses) {
    const lists = clause.map(find);
    const idf = idfOf(clause, lists, index.size);
    const tally = { scores, earned: clause.length > 1 ? index.fields.zeroBySlot() : undefined };
    clause.forEach(({ weight, worth }, i) => {
      const factors = worth.map((value) => PARTS * idf * weight * value);
      addPostings(tally, lists[i]!, factors, index.fields);
    });
  }

  if (plan.asTyped) addPhraseBonus(scores, index.find(plan.asTyped));

  // A quoted phrase of stop words has no word to score, so the cases that hold it tie.
  if (plan.required.length > 0 && plan.clauses.length === 0) scores.fill(1);
  // Every case left holds the quoted phrases, so their bonus would change no rank or shown score.
  for (const phrase of plan.required) {
    const holds = index.holding(phrase);
    for (let number = 0, end = scores.length; number < end; number++) {
      if (scores[number] !== 0 && !holds(number)) scores[number] = 0;
    }
  }
  return scores;
}
