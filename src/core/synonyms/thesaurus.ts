import type { Reader } from "../search/analysis/reader";
import { GAP, isStopWord, phraseAt, termOf, type Term } from "../search/analysis/token";
import type { SynonymTopic } from "./builtIn";

/** A synonym group as the engine reads it. */
export interface Concept {
  topic: SynonymTopic | "user";
  usualName: string;
  /** The usual name comes first. */
  wordings: Term[][];
}

/** A place where a text names a concept. `end` is one past its last token. */
export interface Mention {
  concept: Concept;
  start: number;
  end: number;
}

/** The words of a synonym may be joined by a slash or colon, but not split by a comma. */
export const WIDEST_GAP_IN_A_NAME = GAP.label;

export class Thesaurus {
  private readonly byFirstTerm = new Map<Term, { wording: Term[]; concept: Concept }[]>();
  private readonly terms = new Set<Term>();

  constructor(private readonly reader: Reader) {}

  add(topic: Concept["topic"], texts: readonly string[]): void {
    const concept: Concept = { topic, usualName: texts[0] ?? "", wordings: [] };
    for (const text of texts) {
      const tokens = Array.from(this.reader.tokensOf(text));
      if (tokens.every(isStopWord)) continue;
      const wording = tokens.map(termOf);
      concept.wordings.push(wording);
      for (const term of wording) this.terms.add(term);
      const entries = this.byFirstTerm.get(wording[0]!);
      if (entries) entries.push({ wording, concept });
      else this.byFirstTerm.set(wording[0]!, [{ wording, concept }]);
    }
  }

  has(term: Term): boolean {
    return this.terms.has(term);
  }

  mentionsIn(tokens: Int32Array): Mention[] {
    const mentions: Mention[] = [];
    tokens.forEach((token, start) => {
      this.byFirstTerm.get(termOf(token))?.forEach(({ wording, concept }) => {
        if (phraseAt(tokens, start, wording, WIDEST_GAP_IN_A_NAME)) {
          mentions.push({ concept, start, end: start + wording.length });
        }
      });
    });
    return mentions;
  }
}
