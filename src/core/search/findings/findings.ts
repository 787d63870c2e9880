import type { Passage } from "../analysis/reader";
import { GAP, gapOf, isRuledOut, isStopWord, ROLE, roleOf, termOf } from "../analysis/token";
import type { Language } from "../language";
import { isAbout, namesIn, type Name } from "./names";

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

/** What a text reports, without what it denies, supposes or calls normal, or routine words. */
export function findingsIn({ tokens, words }: Passage, language: Language): Name[] {
  const isNormal = inNormalClause(tokens);
  return namesIn(tokens, language).filter((name) => {
    const { start, end, concepts } = name;
    const token = tokens[start]!;
    if (isRuledOut(token) || isNormal[start]) return false;
    if (isAbout(name, "notes")) return false;
    if (end - start > 1) return true;
    if (isStopWord(token) || roleOf(token) !== ROLE.content) return false;
    if (language.isRoutine(termOf(token))) return false;
    return concepts.length > 0 || !/^(?:\d|[a-z\d]{1,2}$)/.test(words[start]!.word);
  });
}
