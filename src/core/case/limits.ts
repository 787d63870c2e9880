export const LIMITS = {
  title: 120,
  text: 5000,
  chip: 80,
  chips: 50,
  tests: 40,
  weightKg: 2000,
} as const;

/** Counts characters, not UTF-16 units, so that an emoji is one. */
export function fits(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= 2 * limit && [...text].length <= limit);
}

/** Shortens text that the app composes, such as a made-up title. What a user typed is never cut. */
export function shorten(text: string, limit: number): string {
  if (fits(text, limit)) return text;
  const kept = [...text.slice(0, 2 * limit)].slice(0, limit - 1).join("");
  return `${kept.trimEnd()}…`;
}
