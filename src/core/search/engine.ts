import type { Case } from "../case/case";
import type { SynonymGroup } from "../synonyms/group";
import { runAtOnce, type Job } from "../work/job";
import { similarQuery } from "./findings/similarQuery";
import { CaseIndex } from "./index/caseIndex";
import { Language } from "./language";
import { planQuery } from "./query/plan";
import { rank } from "./query/ranking";
import { scoreCases } from "./query/score";
import { createMatcher, type Matcher } from "./snippets/matcher";
import { otherWordsIn, snippetsOf } from "./snippets/snippets";
import type { SearchEngine, SearchResults } from "./types";

/** The reader's memory of chunks pays for itself while indexing, and is mostly let go after. */
const CHUNKS_KEPT = { indexing: 200_000, atRest: 5_000 };
/** Words that no case uses any more are tolerated up to this many, or as many as are in use. */
const UNUSED_TERMS_KEPT = 10_000;
const HITS_READ_FOR_OTHER_WORDS = 20;

function search(
  index: CaseIndex,
  query: string,
  allows?: (record: Case) => boolean,
): SearchResults {
  const { reader } = index.language;
  const plan = planQuery(query, index);
  const { total, top } = rank(scoreCases(plan, index), index, allows);
  let matcher: Matcher | undefined;
  const match: Matcher = (record) => (matcher ??= createMatcher(plan, reader))(record);
  return {
    total,
    top,
    snippets: (record) => snippetsOf(match(record), reader),
    alsoMatched() {
      const fields = top(HITS_READ_FOR_OTHER_WORDS).flatMap(({ record }) => match(record));
      return otherWordsIn(fields, reader);
    },
  };
}

export function createSearchEngine(): SearchEngine {
  /** Changes not indexed yet, by case id. Null is a removal. */
  const queue = new Map<string, Case | null>();
  let userGroups: readonly SynonymGroup[] = [];
  let built: CaseIndex | undefined;

  function index(): CaseIndex {
    if (!built) {
      built = new CaseIndex(new Language());
      built.language.setUserGroups(userGroups);
    }
    return built;
  }

  function requeue(records: readonly Case[]): void {
    for (const record of records) if (!queue.has(record.id)) queue.set(record.id, record);
  }

  function startAfreshIfMostWordsAreUnused(): void {
    const inUse = index().termsInUse();
    if (index().language.vocabulary.size - inUse <= Math.max(inUse, UNUSED_TERMS_KEPT)) return;
    requeue(index().records());
    built = undefined;
  }

  function apply(id: string): void {
    const record = queue.get(id);
    queue.delete(id);
    const displaced = index().remove(id);
    if (record) index().add(record);
    index().language.reader.forgetBeyond(CHUNKS_KEPT.indexing);
    if (displaced.length === 0) return;
    requeue(displaced);
    startAfreshIfMostWordsAreUnused();
  }

  function* catchUp(): Job<void> {
    // A Map's iterator also meets the entries that are added while it runs.
    const ids = queue.keys();
    let done = 0;
    let progress = 0;
    for (;;) {
      if (!index().language.loadNextGroup()) {
        const next = ids.next();
        if (next.done) break;
        apply(next.value);
        done++;
        progress = Math.max(progress, done / (done + queue.size));
      }
      yield progress;
    }
    index().language.reader.forgetBeyond(CHUNKS_KEPT.atRest);
  }

  function upToDate(): CaseIndex {
    runAtOnce(catchUp());
    return index();
  }

  return {
    put: (record) => void queue.set(record.id, record),
    remove: (id) => void queue.set(id, null),
    catchUp,
    setUserSynonyms(groups) {
      userGroups = groups;
      built?.language.setUserGroups(groups);
    },
    search: (query, allows) => search(upToDate(), query, allows),
    similarQuery: (record) => similarQuery(record, upToDate()),
    indexBytes: () => index().byteLength,
  };
}
