import type { Concept, Mention } from "../../synonyms/thesaurus";
import { isStopWord, ROLE, roleOf, termOf } from "../analysis/token";
import type { Language } from "../language";

/** A word, or several that a synonym group lists together. `end` is one past its last token. */
export interface Name {
  start: number;
  end: number;
  /** The groups that list just this wording. */
  concepts: Concept[];
}

export function isAbout({ concepts }: Name, ...topics: Concept["topic"][]): boolean {
  return concepts.some(({ topic }) => topics.includes(topic));
}

/** Cuts a text into its longest listed names, and the single words between them. */
export function namesIn(tokens: Int32Array, language: Language): Name[] {
  const byStart = new Map<number, Mention[]>();
  for (const mention of language.mentionsIn(tokens)) {
    byStart.set(mention.start, (byStart.get(mention.start) ?? []).concat(mention));
  }
  const names: Name[] = [];
  for (let start = 0; start < tokens.length;) {
    const mentions = byStart.get(start) ?? [];
    const end = Math.max(start + 1, ...mentions.map((mention) => mention.end));
    const longest = mentions.filter((mention) => mention.end === end);
    names.push({ start, end, concepts: longest.map(({ concept }) => concept) });
    start = end;
  }
  return names;
}

/** What a chip names once its qualifiers are set aside: "otitis" of "mild left otitis". */
export function essentialNamesIn(tokens: Int32Array, language: Language): Name[] {
  return namesIn(tokens, language).filter(({ start, end }) => {
    const token = tokens[start]!;
    const isGrammar = isStopWord(token) || roleOf(token) === ROLE.turn || roleOf(token) >= ROLE.no;
    return end - start > 1 || !(isGrammar || language.isQualifier(termOf(token)));
  });
}
