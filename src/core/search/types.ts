import type { Case, CaseField } from "../case/case";
import type { SynonymGroup } from "../synonyms/group";
import type { Job } from "../work/job";

export interface SearchHit {
  record: Case;
  /** 0 to 100, against the top hit. */
  score: number;
}

/** A run of text. A denied match is one that the note rules out, as in "no vomiting". */
export interface TextRun {
  text: string;
  mark?: "match" | "denied";
}

export interface Snippet {
  field: CaseField;
  runs: TextRun[];
}

export interface SearchResults {
  total: number;
  /** The best `count` hits in order. Ordering is paid only for what is asked. */
  top(count: number): SearchHit[];
  /** Up to two, for a row that is on screen. */
  snippets(record: Case): Snippet[];
  /** Words other than the typed ones that the first hits matched, as the notes spell them. */
  alsoMatched(): string[];
}

export interface SearchEngine {
  /** Queues a new or changed case. */
  put(record: Case): void;
  remove(id: string): void;
  /** Indexes the queue, including whatever joins it meanwhile. */
  catchUp(): Job<void>;
  setUserSynonyms(groups: readonly SynonymGroup[]): void;
  /** Indexes whatever is still queued first, so it never misses a case. */
  search(query: string, allows?: (record: Case) => boolean): SearchResults;
  /** The readable, editable query behind Find similar. */
  similarQuery(record: Case): string;
  /** The bytes that the index holds in typed arrays, which heap figures leave out. */
  indexBytes(): number;
}
