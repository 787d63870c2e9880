import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingScreen } from "@/components/app/MissingScreen";
import { Header, Screen } from "@/components/layout";
import { IndexProgress } from "@/components/search/IndexProgress";
import { SearchScreen } from "@/components/search/SearchScreen";
import { useBackWhenGone } from "@/hooks/useBackWhenGone";
import { useCase } from "@/stores/notebook";
import { useSearchState } from "@/stores/search";

export default function Search(): ReactNode {
  const { t } = useTranslation();
  const { similarTo } = useLocalSearchParams<{ similarTo?: string }>();
  const source = useBackWhenGone(useCase(similarTo));
  const index = useSearchState((state) => state.current);

  // Which findings are distinctive depends on the whole notebook, so the terms wait for the index.
  const [firstQuery, setFirstQuery] = useState(similarTo ? undefined : "");
  if (firstQuery === undefined && source && index) setFirstQuery(index.engine.similarQuery(source));

  if (similarTo && !source) return <MissingScreen what="case" />;
  if (firstQuery !== undefined) return <SearchScreen firstQuery={firstQuery} source={source} />;
  return (
    <Screen header={<Header title={t("detail.findSimilar")} />}>
      <IndexProgress />
    </Screen>
  );
}
