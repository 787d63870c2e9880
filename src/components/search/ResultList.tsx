import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import {
  memo,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { matcherFor, narrows, type CaseFilter } from "@/core/library/filter";
import type { SearchHit } from "@/core/search/types";
import { useSearchState } from "@/stores/search";

import { ListBody } from "../layout";
import { FilterChips } from "../library/FilterChips";
import { EmptyState, Text } from "../ui";
import { IndexProgress } from "./IndexProgress";
import { ResultRow } from "./ResultRow";
import { ResultSummary } from "./ResultSummary";

const PAGE = 20;

interface ResultListProps {
  query: string;
  /** Left out of the results, and offered for comparison with each. */
  source?: Case;
  /** What stands under the filters while there is no query. */
  prompt?: ReactElement;
}

/** Memoised, so that a keystroke redraws only the search box. */
export const ResultList = memo(function ResultList({
  query,
  source,
  prompt,
}: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const index = useSearchState((state) => state.current);
  const list = useRef<FlashListRef<SearchHit>>(null);
  const [filter, setFilter] = useState<CaseFilter>({});
  const [paging, setPaging] = useState({ query, wanted: PAGE });
  const wanted = paging.query === query ? paging.wanted : PAGE;
  const sourceId = source?.id;

  const results = useMemo(() => {
    if (!index || !query) return undefined;
    if (!sourceId && !narrows(filter)) return index.engine.search(query);
    const matches = matcherFor(filter);
    return index.engine.search(query, (record) => record.id !== sourceId && matches(record));
  }, [index, query, filter, sourceId]);
  const hits = useMemo(() => results?.top(wanted) ?? [], [results, wanted]);

  useEffect(() => list.current?.scrollToTop(), [query]);

  const noMatch = (
    <EmptyState
      icon={SearchX}
      title={t("search.none.title")}
      message={t(narrows(filter) ? "search.none.filtered" : "search.none.message")}
    />
  );

  return (
    <ListBody
      ref={list}
      items={hits}
      keyOf={(hit) => hit.record.id}
      renderRow={(hit) =>
        results && <ResultRow {...hit} query={query} results={results} sourceId={sourceId} />
      }
      onEndReached={() => hits.length === wanted && setPaging({ query, wanted: 2 * wanted })}
      header={
        <>
          {source && (
            <Text variant="caption" numberOfLines={2}>
              {t("search.similarTo", { title: source.title })}
            </Text>
          )}
          <FilterChips filter={filter} onChange={setFilter} />
          {results && <ResultSummary results={results} />}
        </>
      }
      empty={prompt ?? (results ? noMatch : <IndexProgress />)}
    />
  );
});
