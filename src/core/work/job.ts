/**
 * Long work, written once as a generator that yields its progress (0 to 1) after each small step.
 * Screens run it in slices; the command line and benchmarks run it at once.
 */
export type Job<Result> = Generator<number, Result, void>;

/** Leaves room in a 16 ms frame for the step that crosses the line. */
const SLICE_MS = 12;

/** Progress is rounded, because drawing it after every slice would cost as much as the work. */
const PROGRESS_STEPS = 25;

export function runAtOnce<Result>(job: Job<Result>): Result {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}

/** Pauses before each slice, the first included, so that the screen can draw and take taps. */
export async function runInSlices<Result>(
  job: Job<Result>,
  onProgress?: (progress: number) => void,
  signal?: AbortSignal,
): Promise<Result> {
  for (;;) {
    await new Promise((resume) => setTimeout(resume, 0));
    if (signal?.aborted) throw new Error("The job is no longer wanted");
    const deadline = Date.now() + SLICE_MS;
    let step = job.next();
    while (!step.done && Date.now() < deadline) step = job.next();
    if (step.done) return step.value;
    onProgress?.(Math.floor(step.value * PROGRESS_STEPS) / PROGRESS_STEPS);
  }
}

/** Runs a job as one stage of a longer one, whose progress it moves from `from` to `to`. */
export function* stage<Result>(job: Job<Result>, from: number, to: number): Job<Result> {
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
    yield from + step.value * (to - from);
  }
}
