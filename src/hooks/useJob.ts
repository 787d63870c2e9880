import { useCallback, useState } from "react";

import { runInSlices, type Job } from "@/core/work/job";

interface JobRunner {
  /** Null when nothing is running. */
  progress: number | null;
  run<Result>(job: Job<Result>): Promise<Result>;
}

export function useJob(): JobRunner {
  const [progress, setProgress] = useState<number | null>(null);
  const run = useCallback(async <Result>(job: Job<Result>): Promise<Result> => {
    setProgress(0);
    try {
      return await runInSlices(job, setProgress);
    } finally {
      setProgress(null);
    }
  }, []);
  return { progress, run };
}
