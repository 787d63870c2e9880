import * as z from "zod/mini";

import { keyOf } from "../case/case";
import { newRowId } from "../case/ids";
import type { SynonymGroup } from "../synonyms/group";
import { KEYS } from "./keys";
import type { Records } from "./records";
import { openSlot, type Slot } from "./slot";

export type Groups = readonly SynonymGroup[];

const groupsSchema = z.array(
  z.object({ id: z.string(), terms: z.array(z.string()), builtIn: z.boolean() }),
);

export function openSynonymGroups(records: Records): Slot<Groups> {
  return openSlot<Groups>(records, KEYS.synonyms, groupsSchema, []);
}

export function withGroup(groups: Groups, id: string | null, terms: string[]): Groups {
  const saved = { id: id ?? newRowId(), terms, builtIn: false };
  return groups.some((group) => group.id === id)
    ? groups.map((group) => (group.id === id ? saved : group))
    : [...groups, saved];
}

const termsKey = (group: SynonymGroup): string => JSON.stringify(group.terms.map(keyOf).sort());

/** Those of `incoming` whose terms no group has yet, each under an id of its own. */
export function unknownGroups(groups: Groups, incoming: Groups): SynonymGroup[] {
  const known = new Set(groups.map(termsKey));
  const ids = new Set(groups.map((group) => group.id));
  return incoming.flatMap((group) => {
    const key = termsKey(group);
    if (known.has(key)) return [];
    const id = ids.has(group.id) ? newRowId() : group.id;
    known.add(key);
    ids.add(id);
    return { ...group, id };
  });
}
