import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useMemo, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { matcherFor, narrows, type CaseFilter } from "@/core/library/filter";
import type { SearchHit } from "@/core/search/types";
import { useSearchState } from "@/stores/search";

import { ListBody } from "../layout";
import { EmptyState, LiveText, Text } from "../ui";
import { IndexProgress } from "./IndexProgress";
import { ResultRow } from "./ResultRow";

const PAGE = 20;

interface ResultListProps {
  query: string;
  filter: CaseFilter;
  /** Left out of the results, and offered for comparison with each. */
  sourceId?: string;
  header: ReactNode;
}

export function ResultList({ query, filter, sourceId, header }: ResultListProps): ReactNode {
  const { t } = useTranslation();
  const index = useSearchState((state) => state.current);
  const list = useRef<FlashListRef<SearchHit>>(null);
  const [paging, setPaging] = useState({ query, wanted: PAGE });
  const wanted = paging.query === query ? paging.wanted : PAGE;

  const results = useMemo(() => {
    if (!sourceId && !narrows(filter)) return index?.engine.search(query);
    const matches = matcherFor(filter);
    return index?.engine.search(query, (record) => record.id !== sourceId && matches(record));
  }, [index, query, filter, sourceId]);
  const hits = useMemo(() => results?.top(wanted) ?? [], [results, wanted]);
  const otherWords = useMemo(() => results?.alsoMatched().join(", "), [results]);

  useEffect(() => list.current?.scrollToTop(), [query]);

  if (!results) return <IndexProgress />;
  return (
    <ListBody
      ref={list}
      items={hits}
      keyOf={(hit) => hit.record.id}
      renderRow={(hit) => (
        <ResultRow {...hit} query={query} results={results} sourceId={sourceId} />
      )}
      onEndReached={() => wanted < results.total && setPaging({ query, wanted: 2 * wanted })}
      header={
        <>
          {header}
          <View className="flex-row flex-wrap items-center justify-between gap-x-3">
            <LiveText variant="strong">{t("common.caseCount", { count: results.total })}</LiveText>
            {otherWords ? (
              <Text variant="meta" className="shrink">
                {t("search.alsoMatched", { words: otherWords })}
              </Text>
            ) : null}
          </View>
        </>
      }
      empty={
        <EmptyState
          icon={SearchX}
          title={t("search.none.title")}
          message={t(narrows(filter) ? "search.none.filtered" : "search.none.message")}
        />
      }
    />
  );
}
