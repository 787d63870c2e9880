import { keyOf, type Case } from "../case/case";
import { uniqueChips } from "../case/chips";
import { checkContent, type CaseProblem } from "../case/rules";

export type RenamedField = "species" | "tags";

export function nameProblem(field: RenamedField, name: string): CaseProblem | undefined {
  const checked = checkContent({ [field]: field === "tags" ? [name] : name });
  return checked.ok ? undefined : checked.problems.find((problem) => problem.field === field);
}

/**
 * The cases that change when a species or tag is renamed. A name already in use merges with it,
 * under the spelling given. They keep their `updatedAt`, so tidying does not flood Recent cases.
 */
export function renamedCases(
  cases: readonly Case[],
  field: RenamedField,
  from: string,
  to: string,
): Case[] {
  const keys = [keyOf(from), keyOf(to)];
  const changes = (name: string): boolean => name !== to && keys.includes(keyOf(name));
  if (field === "species") {
    return cases
      .filter((record) => changes(record.species))
      .map((record) => ({ ...record, species: to, speciesKey: keyOf(to) }));
  }
  return cases
    .filter((record) => record.tags.some(changes))
    .map((record) => ({
      ...record,
      tags: uniqueChips(record.tags.map((tag) => (changes(tag) ? to : tag))),
    }));
}
