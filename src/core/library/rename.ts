import { keyOf, type Case } from "../case/case";
import { uniqueChips } from "../case/chips";
import { checkContent, type CaseProblem } from "../case/rules";
import { instantAfter } from "../notebook/storedCase";

export type RenamedField = "species" | "tags";

export function nameProblem(field: RenamedField, name: string): CaseProblem | undefined {
  const checked = checkContent({ [field]: field === "tags" ? [name] : name });
  return checked.ok ? undefined : checked.problems.find((problem) => problem.field === field);
}

/**
 * The cases that change when a species or tag is renamed. A name already in use merges with it,
 * under the spelling given. Each moves on by a millisecond: enough to be the newer in an import,
 * and too little to flood Recent cases.
 */
export function renamedCases(
  cases: readonly Case[],
  field: RenamedField,
  from: string,
  to: string,
): Case[] {
  const keys = [keyOf(from), keyOf(to)];
  const changes = (name: string): boolean => name !== to && keys.includes(keyOf(name));
  const touched = (record: Case): Case => ({
    ...record,
    updatedAt: instantAfter(record.updatedAt, new Date(record.updatedAt)),
  });
  if (field === "species") {
    return cases
      .filter((record) => changes(record.species))
      .map((record) => ({ ...touched(record), species: to, speciesKey: keyOf(to) }));
  }
  return cases
    .filter((record) => record.tags.some(changes))
    .map((record) => ({
      ...touched(record),
      tags: uniqueChips(record.tags.map((tag) => (changes(tag) ? to : tag))),
    }));
}
