import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { useDebounced } from "@/hooks/useDebounced";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";

import { SearchField } from "../forms";
import { BackButton, Screen } from "../layout";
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
  const settled = useDebounced(text, DEBOUNCE_MS);
  const query = (text === submitted ? text : settled).trim();

  function submit(words: string): void {
    setText(words);
    setSubmitted(words);
    write(() => notebook.rememberSearch(words));
  }

  const header = (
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
  );

  return (
    <Screen header={header}>
      <ResultList
        query={query}
        source={source}
        prompt={query ? undefined : <RecentSearches onPick={submit} />}
      />
    </Screen>
  );
}
