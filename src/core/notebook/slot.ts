import type * as z from "zod/mini";

import type { Records } from "./records";

/** One value under one key. It changes in memory only once storage has taken it. */
export interface Slot<Value> {
  get(): Value;
  /** Null removes the key. */
  set(value: Value): void;
  /** Takes in a value that a batch has stored. */
  accept(value: Value): void;
}

export function openSlot<Value>(
  records: Records,
  key: string,
  schema: z.ZodMiniType<Value>,
  fallback: Value,
): Slot<Value> {
  let current = records.read(key, (value) => schema.safeParse(value).data) ?? fallback;
  return {
    get: () => current,
    set(value) {
      if (value === current) return;
      if (value === null) records.remove(key);
      else records.write(key, value);
      current = value;
    },
    accept(value) {
      current = value;
    },
  };
}
