import { keyOf, type Case } from "../case/case";
import { tally, type TallyField } from "./tally";

const MOST_OFFERED = 4;

/** Diagnoses never complete: offering one would be a clinical suggestion. */
export type CompletedField = Exclude<TallyField, "diagnoses">;

/** The user's own earlier entries in which a word starts with the typed letters. */
export function completionsFor(
  cases: readonly Case[],
  field: CompletedField,
  typed: string,
  taken: readonly string[] = [],
): string[] {
  const letters = keyOf(typed);
  const excluded = new Set([letters, ...taken.map(keyOf)]);
  const atStart: string[] = [];
  const atLaterWord: string[] = [];
  for (const { key, label } of tally(cases, field)) {
    if (atStart.length === MOST_OFFERED) break;
    if (!key.includes(letters) || excluded.has(key)) continue;
    if (key.startsWith(letters)) atStart.push(label);
    else if (key.replace(/[-/(]/g, " ").includes(` ${letters}`)) atLaterWord.push(label);
  }
  return [...atStart, ...atLaterWord].slice(0, MOST_OFFERED);
}
