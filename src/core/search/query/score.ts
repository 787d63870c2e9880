import type { CaseIndex } from "../index/caseIndex";
import { CASES_PER_SEGMENT } from "../index/segment";
import { ClauseScorer } from "./clauseScorer";
import type { Plan } from "./pattern";

const PHRASE_BONUS = 1.5;

/** Each case's score by its number: 0 where it does not match. */
export function scoreCases(plan: Plan, index: CaseIndex): Float64Array {
  const scorer = new ClauseScorer(index);
  let scores = new Float64Array(index.segments.length * CASES_PER_SEGMENT);

  for (const clause of plan.clauses) {
    const { matched, sums } = scorer.score(clause);
    const count = matched.length;
    const idf = Math.log(1 + (index.size - count + 0.5) / (count + 0.5));
    for (let i = 0; i < count; i++) {
      const number = matched[i]!;
      scores[number]! += idf * sums[number]!;
    }
  }

  if (plan.asTyped && plan.clauses.length > 0) {
    const { matched } = scorer.score([plan.asTyped]);
    for (let i = 0; i < matched.length; i++) scores[matched[i]!]! *= PHRASE_BONUS;
  }

  // Every case left holds the quoted phrases, so their bonus would change no rank or shown score.
  for (const phrase of plan.required) {
    const { matched } = scorer.score([phrase]);
    const kept = new Float64Array(scores.length);
    for (let i = 0; i < matched.length; i++) kept[matched[i]!] = scores[matched[i]!]!;
    scores = kept;
  }
  return scores;
}
