import { createEmptyCard, fsrs, Rating, State, type Card } from "ts-fsrs";

import type { StudyProgress } from "./progress";

function cardOf(progress: StudyProgress | undefined, now: Date): Card {
  const blank = createEmptyCard(now);
  // The scheduler throws on values outside its range, which an edited backup could hold.
  if (!progress || progress.difficulty < 1 || progress.stability < 0.01) return blank;
  return {
    ...blank,
    state: State.Review,
    due: new Date(progress.dueAt),
    // It also throws when the clock has moved back past the last review.
    last_review: new Date(Math.min(Date.parse(progress.reviewedAt), now.getTime())),
    stability: progress.stability,
    difficulty: progress.difficulty,
    reps: progress.reviews,
    lapses: progress.lapses,
  };
}

/** When a case comes back, by FSRS. Intervals are whole days, since rounds fit between shifts. */
export function reschedule(
  progress: StudyProgress | undefined,
  remembered: boolean,
  now: Date,
): StudyProgress {
  const rating = remembered ? Rating.Good : Rating.Again;
  const { card } = fsrs({ enable_short_term: false }).next(cardOf(progress, now), now, rating);
  return {
    dueAt: card.due.toISOString(),
    reviewedAt: now.toISOString(),
    stability: card.stability,
    difficulty: card.difficulty,
    reviews: card.reps,
    lapses: card.lapses,
  };
}
