import ArrowDownUp from "lucide-react-native/icons/arrow-down-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { LIBRARY_SORTS, type LibrarySort } from "@/core/notebook/types";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";
import { useAsk } from "@/stores/questions";

import { TextButton } from "../ui";

export function SortButton({ sort }: { sort: LibrarySort }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const ask = useAsk();
  const write = useWrite();

  async function choose(): Promise<void> {
    const librarySort = await ask({
      as: "sheet",
      title: t("library.sortBy"),
      answers: LIBRARY_SORTS.map((value) => ({ value, label: t(`library.sort.${value}`) })),
      selected: sort,
    });
    if (librarySort) write(() => notebook.updateSettings({ librarySort }));
  }

  const label = t(`library.sort.${sort}`);
  return (
    <TextButton
      icon={ArrowDownUp}
      label={label}
      spokenLabel={t("library.sortedBy", { sort: label })}
      onPress={choose}
    />
  );
}
