import type { Concept, Mention } from "../../synonyms/thesaurus";
import type { Passage } from "../analysis/reader";
import { GAP, gapOf, isRuledOut, isStopWord, ROLE, roleOf, termOf } from "../analysis/token";
import type { Language } from "../language";

/** A word, or a name of several words, that says something was found. */
export interface Finding {
  start: number;
  end: number;
  /** The synonym groups that list just this wording. */
  concepts: Concept[];
}

/** By token: whether its clause calls something normal, as "heart and lungs clear" does. */
function inNormalClause(tokens: Int32Array): boolean[] {
  const flags = new Array<boolean>(tokens.length).fill(false);
  let start = 0;
  let isNormal = false;
  tokens.forEach((token, at) => {
    const role = roleOf(token);
    const isNegated = at > start && roleOf(tokens[at - 1]!) === ROLE.not;
    if (role === ROLE.normal && !isNegated) isNormal = true;
    if (gapOf(token) < GAP.comma && role !== ROLE.turn) return;
    flags.fill(isNormal, start, at + 1);
    start = at + 1;
    isNormal = false;
  });
  return flags;
}

/** Cuts a text into its longest listed names, and single words between them. */
export function namesIn(tokens: Int32Array, language: Language): Finding[] {
  const byStart = new Map<number, Mention[]>();
  for (const mention of language.mentionsIn(tokens)) {
    byStart.set(mention.start, (byStart.get(mention.start) ?? []).concat(mention));
  }
  const names: Finding[] = [];
  for (let start = 0; start < tokens.length;) {
    const mentions = byStart.get(start) ?? [];
    const end = Math.max(start + 1, ...mentions.map((mention) => mention.end));
    const longest = mentions.filter((mention) => mention.end === end);
    names.push({ start, end, concepts: longest.map(({ concept }) => concept) });
    start = end;
  }
  return names;
}

/** What a text reports, without what it denies, supposes or calls normal, or routine words. */
export function findingsIn({ tokens, words }: Passage, language: Language): Finding[] {
  const isNormal = inNormalClause(tokens);
  return namesIn(tokens, language).filter(({ start, end, concepts }) => {
    const token = tokens[start]!;
    if (isRuledOut(token) || isNormal[start]) return false;
    if (concepts.some(({ topic }) => topic === "notes")) return false;
    if (end - start > 1) return true;
    if (isStopWord(token) || roleOf(token) !== ROLE.content) return false;
    if (language.isRoutine(termOf(token))) return false;
    return concepts.length > 0 || !/^(?:\d|[a-z\d]{1,2}$)/.test(words[start]!.word);
  });
}
