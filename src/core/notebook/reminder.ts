import * as z from "zod/mini";

import type { KeyValueStore } from "../platform/keyValueStore";
import { parseJson } from "./json";
import { KEYS } from "./keys";
import { ifPossible } from "./upkeep";

const REMIND_EVERY = 20;

const NONE = { changes: 0, dismissed: 0 };
const countsSchema = z.catch(z.object({ changes: z.int(), dismissed: z.int() }), NONE);

/** Counts changes since the last export. Only a hint, so a full store never makes it throw. */
export interface Reminder {
  due(): number | null;
  add(changes: number): void;
  dismiss(): void;
  reset(): void;
}

export function openReminder(store: KeyValueStore): Reminder {
  let counts = countsSchema.parse(parseJson(store.getString(KEYS.unexported) ?? "null"));

  function set(next: typeof NONE): void {
    if (next.changes === counts.changes && next.dismissed === counts.dismissed) return;
    counts = next;
    ifPossible(() => store.set(KEYS.unexported, JSON.stringify(next)));
  }

  return {
    due: () => (counts.changes - counts.dismissed >= REMIND_EVERY ? counts.changes : null),
    add(added) {
      const changes = Math.max(0, counts.changes + added);
      set({ changes, dismissed: Math.min(counts.dismissed, changes) });
    },
    dismiss: () => set({ ...counts, dismissed: counts.changes }),
    reset: () => set(NONE),
  };
}
