import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import type { CaseFilter } from "@/core/library/filter";
import { useDebounced } from "@/hooks/useDebounced";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";

import { SearchField } from "../forms";
import { BackButton, Screen, ScrollBody } from "../layout";
import { FilterChips } from "../library/FilterChips";
import { Text } from "../ui";
import { RecentSearches } from "./RecentSearches";
import { ResultList } from "./ResultList";

const DEBOUNCE_MS = 250;

interface SearchScreenProps {
  firstQuery: string;
  /** The case that Find similar started from. */
  source?: Case;
}

export function SearchScreen({ firstQuery, source }: SearchScreenProps): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const write = useWrite();
  const [text, setText] = useState(firstQuery);
  const [submitted, setSubmitted] = useState<string>();
  const [filter, setFilter] = useState<CaseFilter>({});
  const settled = useDebounced(text, DEBOUNCE_MS);
  const query = text === submitted ? text : settled;

  function submit(words: string): void {
    setText(words);
    setSubmitted(words);
    write(() => notebook.rememberSearch(words));
  }

  const filters = (
    <>
      {source && (
        <Text variant="caption" numberOfLines={2}>
          {t("search.similarTo", { title: source.title })}
        </Text>
      )}
      <FilterChips filter={filter} onChange={setFilter} />
    </>
  );

  return (
    <Screen
      header={
        <>
          <BackButton />
          <View className="ml-1 mr-2.5 flex-1">
            <SearchField
              label={t("search.box")}
              autoFocus={!source}
              multiline={Boolean(source)}
              value={text}
              onChangeText={setText}
              onSubmitEditing={() => submit(text)}
            />
          </View>
        </>
      }
    >
      {query.trim() === "" ? (
        <ScrollBody>
          <View className="gap-2.5">{filters}</View>
          <RecentSearches onPick={submit} />
        </ScrollBody>
      ) : (
        <ResultList query={query} filter={filter} sourceId={source?.id} header={filters} />
      )}
    </Screen>
  );
}
