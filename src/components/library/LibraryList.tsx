import FunnelX from "lucide-react-native/icons/funnel-x";
import NotebookPen from "lucide-react-native/icons/notebook-pen";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { filterCases, narrows } from "@/core/library/filter";
import { sortCases } from "@/core/library/sort";
import { useNotebookState } from "@/stores/notebook";

import { CaseRow } from "../case/CaseRow";
import { ListBody } from "../layout";
import { Button, EmptyState, LiveText } from "../ui";
import { FilterChips, type FilterProps } from "./FilterChips";
import { FiltersInForce } from "./FiltersInForce";
import { MoreFilters } from "./MoreFilters";
import { SortButton } from "./SortButton";

export function LibraryList({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const cases = useNotebookState((state) => state.cases);
  const sort = useNotebookState((state) => state.settings.librarySort);
  const shown = useMemo(() => filterCases(sortCases(cases, sort), filter), [cases, sort, filter]);

  return (
    <ListBody
      items={shown}
      keyOf={(record) => record.id}
      renderRow={(record) => <CaseRow record={record} />}
      header={
        <>
          <FilterChips filter={filter} onChange={onChange} />
          <FiltersInForce
            parts={["tag", "diagnosis", "from", "to"]}
            filter={filter}
            onChange={onChange}
          />
          <View className="-my-2 flex-row flex-wrap items-center gap-x-4">
            <LiveText variant="strong" className="grow">
              {t("common.caseCount", { count: shown.length })}
            </LiveText>
            <MoreFilters filter={filter} onChange={onChange} count={shown.length} />
            <SortButton sort={sort} />
          </View>
        </>
      }
      empty={
        narrows(filter) ? (
          <EmptyState icon={FunnelX} title={t("library.noMatch")}>
            <Button variant="secondary" label={t("common.clear")} onPress={() => onChange({})} />
          </EmptyState>
        ) : (
          <EmptyState
            icon={NotebookPen}
            title={t("home.empty.title")}
            message={t("home.empty.message")}
          />
        )
      }
    />
  );
}
