import { wordList } from "./wordList";

const IRREGULAR = new Map(
  wordList(`feet:foot teeth:tooth calves:calf hooves:hoof halves:half mice:mouse lice:louse
    geese:goose testes:testis crises:crisis phalanges:phalanx foramina:foramen ova:ovum sera:serum
    bacteria:bacterium septa:septum atria:atrium diverticula:diverticulum ganglia:ganglion
    cortices:cortex apices:apex femora:femur utis:uti emus:emu tegus:tegu degus:degu tzus:tzu
    ate:eat eaten:eat drank:drink bitten:bite bled:bleed fed:feed lost:lose fell:fall fallen:fall
    threw:throw thrown:throw dying:die lying:lie tying:tie 1st:first 2nd:second
    3rd:third 4th:fourth 5th:fifth`).map((pair) => pair.split(":") as [string, string]),
);

/** Words that would become another word if their ending went. */
const WHOLE = new Set(
  wordList(`lens news evening earring lambing foaling kidding heaves grazing choking stroking
    dripping mets fits fitting`),
);

const PLURAL = /(?:..[^siu]|^[^aeious]{2})s$/;
const LATIN_PLURAL = /..(?:[uol]l|ch|ng|mb|[cs]c|[ei]|er|r[ps]|nth|gm)i$/;
const HAS_VOWEL = /[aeiouy]/;
const DOUBLED = /..([^aeioulszf])\1$/;
/** One short syllable, where a final e makes another word: rat and rate, scar and scare. */
const SHORT = /^[^aeiou]*[aeiouy][^aeiouwxy]$/;

function singular(word: string): string {
  const last = word[word.length - 1];
  if (last === "i") return LATIN_PLURAL.test(word) ? `${word.slice(0, -1)}us` : word;
  if (last !== "s") return word;
  if (word.endsWith("is"))
    return word.length > 5 && word.endsWith("sis") ? word.slice(0, -2) : word;
  return PLURAL.test(word) ? word.slice(0, -1) : word;
}

function withoutTense(word: string): string {
  const cut = word.endsWith("ing") ? 3 : word.endsWith("ed") && !word.endsWith("eed") ? 2 : 0;
  if (cut === 0) return word;
  const base = word.slice(0, -cut);
  if (base.length < 2 || !HAS_VOWEL.test(base)) return word;
  if (DOUBLED.test(base)) return base.slice(0, -1);
  return SHORT.test(base) || base.endsWith("i") ? `${base}e` : base;
}

function withPlainEnd(word: string): string {
  if (word.length > 6 && word.endsWith("ll")) return word.slice(0, -1);
  if (word.length < 4 || !word.endsWith("e")) return word;
  if (word.endsWith("ie")) return `${word.slice(0, -2)}y`;
  const base = word.slice(0, -1);
  return SHORT.test(base) ? word : base;
}

/** Light stemming: English and Latin plurals, "-ing" and "-ed". A stem is a key, never shown. */
export function stem(word: string): string {
  if (word.length < 3 || WHOLE.has(word)) return word;
  return withPlainEnd(withoutTense(singular(IRREGULAR.get(word) ?? word)));
}
