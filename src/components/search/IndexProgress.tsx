import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useSearchState } from "@/stores/search";

import { BusyState } from "../ui";

export function IndexProgress(): ReactNode {
  const { t } = useTranslation();
  const progress = useSearchState((state) => state.progress);
  return <BusyState label={t("search.indexing")} progress={progress} />;
}
