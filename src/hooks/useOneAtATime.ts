import { useRef } from "react";

/** Ignores a call while the last one still runs. A double tap lands before any busy state is drawn. */
export function useOneAtATime<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  const running = useRef(false);
  return async (...args) => {
    if (running.current) return;
    running.current = true;
    await task(...args).finally(() => (running.current = false));
  };
}
