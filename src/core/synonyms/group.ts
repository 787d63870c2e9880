import * as z from "zod/mini";

import { uniqueChips } from "../case/chips";
import { fits, LIMITS } from "../case/limits";
import type { Checked } from "../case/rules";

export interface SynonymGroup {
  id: string;
  terms: string[];
  builtIn: boolean;
}

export const GROUP_SIZE = { min: 2, max: 20 } as const;

export type TermsProblem = "termLength" | "groupSize";

const termList = z.array(
  z.string().check(z.refine((term) => term.trim() !== "" && fits(term, LIMITS.chip))),
);

/** The rules for a group's terms, for the synonyms screen, imports and stored groups alike. */
export function checkTerms(input: unknown): Checked<string[], TermsProblem> {
  const parsed = termList.safeParse(input);
  if (!parsed.success) return { ok: false, problems: ["termLength"] };
  const terms = uniqueChips(parsed.data);
  return terms.length >= GROUP_SIZE.min && terms.length <= GROUP_SIZE.max
    ? { ok: true, value: terms }
    : { ok: false, problems: ["groupSize"] };
}
