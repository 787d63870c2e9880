import { blankContent, keyOf } from "@/core/case/case";

let made = 0;

/** A valid stored case. Each one has a new id and is a second newer than the last. */
export function makeCase(fields = {}) {
  made += 1;
  const at = new Date(Date.UTC(2026, 0, 1, 0, 0, made)).toISOString();
  const record = {
    ...blankContent(),
    id: `case${String(made).padStart(17, "0")}`,
    title: "Untitled",
    createdAt: at,
    updatedAt: at,
    ...fields,
  };
  return { ...record, speciesKey: keyOf(record.species) };
}
