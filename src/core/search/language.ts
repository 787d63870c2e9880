import { BUILT_IN_SYNONYMS, type SynonymTopic } from "../synonyms/builtIn";
import type { SynonymGroup } from "../synonyms/group";
import { Thesaurus, type Concept, type Mention } from "../synonyms/thesaurus";
import { memoised } from "../work/memo";
import { Reader } from "./analysis/reader";
import { TERM_SHIFT, type Term } from "./analysis/token";
import { Vocabulary } from "./analysis/vocabulary";
import { qualifierStems, routineStems } from "./findings/routineWords";

/** All that is known about wording. Search, Compare and Study read text through one of these. */
export class Language {
  readonly vocabulary = new Vocabulary();
  readonly reader = new Reader(this.vocabulary);
  private readonly builtIn = new Thesaurus(this.reader);
  private own = new Thesaurus(this.reader);
  private routine: Set<string> | undefined;
  private qualifiers: Set<string> | undefined;
  private readonly unread = Object.entries(BUILT_IN_SYNONYMS).flatMap(([topic, groups]) =>
    groups.map((texts) => ({ topic: topic as SynonymTopic, texts })),
  );

  /** Reads one more built-in group, or returns false when all are read. */
  loadNextGroup(): boolean {
    const group = this.unread.pop();
    if (group) this.builtIn.add(group.topic, group.texts);
    return group !== undefined;
  }

  setUserGroups(groups: readonly SynonymGroup[]): void {
    this.own = new Thesaurus(this.reader);
    for (const group of groups) this.own.add("user", group.terms);
  }

  /** Whether a synonym group uses the word, which shows that it is no misspelling. */
  isListed(term: Term): boolean {
    return this.builtIn.has(term) || this.own.has(term);
  }

  /** Whether any consultation might use the word, whatever it was about. */
  isRoutine(term: Term): boolean {
    return (this.routine ??= routineStems()).has(this.vocabulary.stemOf(term));
  }

  /** Whether the word only qualifies another, as "left" and "acute" do. */
  isQualifier(term: Term): boolean {
    return (this.qualifiers ??= qualifierStems()).has(this.vocabulary.stemOf(term));
  }

  /** The groups that list the word by itself. */
  conceptsOf(term: Term): Concept[] {
    return this.mentionsIn(Int32Array.of(term << TERM_SHIFT)).map(({ concept }) => concept);
  }

  mentionsIn(tokens: Int32Array): Mention[] {
    return this.builtIn.mentionsIn(tokens).concat(this.own.mentionsIn(tokens));
  }
}

/** A language that is ready for use. Reading every group takes a while, so callers share one. */
export const languageFor = memoised<readonly SynonymGroup[], void, Language>((userGroups) => {
  const language = new Language();
  while (language.loadNextGroup());
  language.setUserGroups(userGroups);
  return language;
});
