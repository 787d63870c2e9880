import type { Job } from "./job";

const ITEMS_PER_STEP = 16;

/** Hands over a list a few items at a time, as one step each. */
export function* inSteps<Item>(items: readonly Item[], take: (some: Item[]) => void): Job<void> {
  for (let start = 0; start < items.length; start += ITEMS_PER_STEP) {
    take(items.slice(start, start + ITEMS_PER_STEP));
    yield start / items.length;
  }
}

export function eachInSteps<Item>(items: readonly Item[], visit: (item: Item) => void): Job<void> {
  return inSteps(items, (some) => some.forEach((item) => visit(item)));
}

/** Lets several callers wait for one job. Whichever of them is running moves it on. */
export function shared<Result>(job: Job<Result>): () => Job<Result> {
  let outcome: { result: Result } | { error: unknown } | undefined;
  return function* join(): Job<Result> {
    while (!outcome) {
      try {
        const step = job.next();
        if (step.done) outcome = { result: step.value };
        else yield step.value;
      } catch (error) {
        outcome = { error };
      }
    }
    if ("error" in outcome) throw outcome.error;
    return outcome.result;
  };
}
