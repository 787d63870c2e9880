import type { Case } from "../case/case";
import { LIMITS, shorten } from "../case/limits";

// Part of the stored title, so it does not follow the interface language.
const MARK = " (imported)";

export function importedCopy(record: Case, id: string): Case {
  return { ...record, id, title: shorten(record.title, LIMITS.title - MARK.length) + MARK };
}
