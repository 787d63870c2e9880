import { familyOf } from "../search/analysis/family";
import type { Passage } from "../search/analysis/reader";
import { termOf, type Term } from "../search/analysis/token";
import type { Name } from "../search/findings/names";
import type { Language } from "../search/language";
import { nearSpellingsOf } from "../search/query/guesses";
import type { Concept } from "../synonyms/thesaurus";

type Sense = Term | Concept;

/** What a name may be taken to say. */
export interface Meaning {
  senses: Sense[];
  /** What it is a kind of: "neck pain" meets "pain", though not "back pain". */
  broader: Sense[];
}

function sensesOfWord({ tokens, words }: Passage, at: number, language: Language): Sense[] {
  const term = termOf(tokens[at]!);
  const corrections = language.isListed(term)
    ? []
    : nearSpellingsOf(words[at]!.word, term, { language, casesWith: () => 1 });
  return [term, ...corrections].flatMap((form): Sense[] => [
    form,
    ...familyOf(form, language.vocabulary),
    ...language.conceptsOf(form),
  ]);
}

export function meaningOf(passage: Passage, name: Name, language: Language): Meaning {
  const ofLastWord = sensesOfWord(passage, name.end - 1, language);
  return name.end - name.start === 1
    ? { senses: ofLastWord, broader: [] }
    : { senses: name.concepts, broader: ofLastWord };
}

/** A test of whether a meaning meets any of these. */
export function meetsAnyOf(meanings: readonly Meaning[]): (meaning: Meaning) => boolean {
  const senses = new Set(meanings.flatMap((meaning) => meaning.senses));
  const broader = new Set(meanings.flatMap((meaning) => meaning.broader));
  return (meaning) =>
    meaning.senses.some((sense) => senses.has(sense) || broader.has(sense)) ||
    meaning.broader.some((sense) => senses.has(sense));
}
