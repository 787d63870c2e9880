import type { Term } from "./token";
import type { Vocabulary } from "./vocabulary";

/**
 * Endings of stems that take each other's place while the meaning stays. "-itis" and "-oma" are
 * not among them, since they turn an organ into a disease.
 */
const ALTERNATING_ENDINGS: readonly (readonly string[])[] = [
  ["ia", "ic", "y", "us", "ism", "ical"], // ataxia, lethargic, pruritus
  ["", "ness", "ful", "y", "iness", "ly", "ment", "ish"], // lameness, painful, itchy
  ["", "ic", "ism", "al", "ous", "ity"], // diabetic, hypothyroidism, obesity
  ["a", "um", "us", "al", "ar", "ous"], // corneal, rectal, patellar
  ["", "at", "ation", "ativ", "atory"], // ulcerated, dehydration
  ["t", "tion", "tiv", "tious"], // infection, obstructive
  ["s", "sion", "siv"], // depression, hypertensive
  ["os", "otic"], // stenosis
  ["sia", "stic"], // dysplasia
  ["ent", "enc", "ency"], // incontinence
  ["ant", "anc", "ancy"], // pregnancy
  ["ma", "matic", "matous"], // trauma, oedema
];

const SHORTEST_ROOT = 4;

/** The other known words of a word's family: lethargic for lethargy, lame for lameness. */
export function familyOf(term: Term, vocabulary: Vocabulary): Term[] {
  const stem = vocabulary.stemOf(term);
  const family = new Set<Term>();
  for (const endings of ALTERNATING_ENDINGS) {
    for (const own of endings) {
      if (stem.length - own.length < SHORTEST_ROOT || !stem.endsWith(own)) continue;
      const root = stem.slice(0, stem.length - own.length);
      for (const other of endings) {
        const relative = vocabulary.termOfStem(root + other);
        if (relative !== undefined && relative !== term) family.add(relative);
      }
    }
  }
  return Array.from(family);
}
