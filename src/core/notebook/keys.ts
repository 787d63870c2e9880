export const KEYS = {
  settings: "settings",
  draft: "draft",
  synonyms: "synonyms",
  unexported: "unexported",
  caseIds: "case:ids",
  batch: "batch",
} as const;

/** Keys of which there are many. Each is followed by an id. */
export const PREFIXES = {
  case: "case:",
  history: "history:",
  study: "study:",
  damaged: "damaged:",
  batchPage: "batch:",
} as const;

export function idsUnder(prefix: string, keys: readonly string[]): string[] {
  const ids: string[] = [];
  for (const key of keys) {
    if (key.startsWith(prefix) && key !== KEYS.caseIds) ids.push(key.slice(prefix.length));
  }
  return ids;
}
