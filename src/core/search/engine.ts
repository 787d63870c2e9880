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
/** Removing a case costs more than adding one, so a batch of over a quarter of them starts afresh. */
const SMALLEST_BATCH_TO_START_AFRESH = 500;
const HITS_READ_FOR_OTHER_WORDS = 20;

function search(
  index: CaseIndex,
  query: string,
  allows?: (record: Case) => boolean,
): SearchResults {
  const { reader } = index.language;
  const plan = planQuery(query, index);
  const { total, top } = rank(scoreCases(plan, index), index.cases(), allows);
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

  function isBetterToStartAfresh({ size, termsInUse, language }: CaseIndex): boolean {
    return (
      queue.size > Math.max(size / 4, SMALLEST_BATCH_TO_START_AFRESH) ||
      language.vocabulary.size - termsInUse > Math.max(termsInUse, UNUSED_TERMS_KEPT)
    );
  }

  function apply(id: string, to: CaseIndex): void {
    if (to.has(id) && isBetterToStartAfresh(to)) {
      for (const record of to.cases())
        if (record && !queue.has(record.id)) queue.set(record.id, record);
      built = undefined;
      return;
    }
    const record = queue.get(id);
    queue.delete(id);
    to.remove(id);
    if (record) to.add(record);
    to.language.reader.forgetBeyond(CHUNKS_KEPT.indexing);
  }

  function* catchUp(): Job<void> {
    let done = 0;
    let progress = 0;
    for (;;) {
      if (!index().language.loadNextGroup()) {
        const next = queue.keys().next();
        if (next.done) break;
        apply(next.value, index());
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
