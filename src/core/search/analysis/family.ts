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

const EXCHANGES = ALTERNATING_ENDINGS.flatMap((endings) =>
  endings.map((own) => ({ own, others: endings.filter((other) => other !== own) })),
);

const SHORTEST_ROOT = 4;

/** The other known words of a word's family: lethargic for lethargy, lame for lameness. */
export function familyOf(term: Term, vocabulary: Vocabulary): Term[] {
  const stem = vocabulary.stemOf(term);
  const lastLetter = stem[stem.length - 1];
  const family: Term[] = [];
  for (const { own, others } of EXCHANGES) {
    if (own !== "" && (own[own.length - 1] !== lastLetter || !stem.endsWith(own))) continue;
    const root = stem.slice(0, stem.length - own.length);
    for (let i = 0; i < others.length && root.length >= SHORTEST_ROOT; i++) {
      const relative = vocabulary.termOfStem(root + others[i]);
      if (relative !== undefined && relative !== term) family.push(relative);
    }
  }
  return family;
}
