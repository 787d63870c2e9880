import { byZipf, type Random } from "./random";
import { MEASURES, SHORTHAND, SYMPTOMS } from "./terms";
import { rankedVocabulary } from "./vocabulary";

export interface Prose {
  words(count: number): string;
  /** Whole sentences that come to about `count` words. */
  sentences(count: number): string;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** Nonsense with the word frequencies, punctuation, shorthand and denials of clinical notes. */
export function createProse(random: Random): Prose {
  const vocabulary = byZipf(rankedVocabulary());
  const symptoms = byZipf(SYMPTOMS);
  const shorthand = byZipf(SHORTHAND);

  function words(count: number): string {
    const picked: string[] = [];
    while (picked.length < count) picked.push(random.pick(vocabulary));
    return picked.join(" ");
  }

  function remark(): string {
    if (random.chance(0.3)) return `${random.pick(shorthand)} ${words(3)}.`;
    if (random.chance(0.5)) return `No ${random.pick(symptoms)} or ${random.pick(symptoms)}.`;
    const { label, low, high, unit } = random.pick(MEASURES);
    return `${label} ${random.between(low, high)}${unit}, ${words(2)}.`;
  }

  function statement(count: number): string {
    const clauses = count > 8 ? `${words(count - 4)}, ${words(4)}` : words(count);
    return `${capitalised(clauses)}.`;
  }

  function sentences(count: number): string {
    const written: string[] = [];
    for (let left = count; left > 0;) {
      const isRemark = random.chance(0.25);
      const length = isRemark ? 4 : Math.min(Math.max(left, 3), random.between(5, 14));
      written.push(isRemark ? remark() : statement(length));
      left -= length;
    }
    return written.join(" ");
  }

  return { words, sentences };
}
