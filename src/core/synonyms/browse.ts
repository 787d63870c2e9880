import { keyOf } from "../case/case";
import { BUILT_IN_SYNONYMS, type SynonymTopic } from "./builtIn";
import type { SynonymGroup } from "./group";

export const TOPICS = Object.keys(BUILT_IN_SYNONYMS) as SynonymTopic[];

/** A built-in topic, or the user's own groups. */
export type Shelf = SynonymTopic | "own";

export interface ListedGroup {
  id: string;
  terms: readonly string[];
  shelf: Shelf;
}

/** The user's groups and then the built-in ones, narrowed to a shelf and to some letters. */
export function browseSynonyms(
  own: readonly SynonymGroup[],
  shelf: Shelf | undefined,
  typed: string,
): ListedGroup[] {
  const letters = keyOf(typed);
  const groups: ListedGroup[] = [
    ...own.map(({ id, terms }) => ({ id, terms, shelf: "own" as const })),
    ...TOPICS.flatMap((topic) =>
      BUILT_IN_SYNONYMS[topic].map((terms, index) => ({
        id: `${topic}:${index}`,
        terms,
        shelf: topic,
      })),
    ),
  ];
  return groups.filter(
    (group) =>
      (!shelf || group.shelf === shelf) &&
      group.terms.some((term) => keyOf(term).includes(letters)),
  );
}
