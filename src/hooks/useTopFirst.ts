import { useDeferredValue } from "react";

/** Only the items that fill the screen for its first paint, and all of them just after. */
export function useTopFirst<Item>(items: readonly Item[], inView: number): readonly Item[] {
  return useDeferredValue(true, items.length <= inView) ? items : items.slice(0, inView);
}
