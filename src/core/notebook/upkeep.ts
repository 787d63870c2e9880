import type { Job } from "../work/job";

/** For a write that holds nothing of the user's, so that a full store may refuse it unnoticed. */
export function ifPossible(write: () => void): void {
  try {
    write();
  } catch {
    // The next launch or write makes up for it.
  }
}

export function* asFarAsPossible(job: Job<unknown>): Job<void> {
  try {
    yield* job;
  } catch {
    // The next launch or batch carries on from here.
  }
}
