import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useNotebookState } from "@/stores/notebook";

import { BusyState } from "../ui";

/** Holds back a body that would be wrong if it were drawn from only some of the cases. */
export function WhenLoaded({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const loaded = useNotebookState((state) => state.loaded);
  return loaded ? children : <BusyState label={t("common.opening")} />;
}
