import { useCallback } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/stores/toast";

/** Runs a change to the notebook, tells the user if storage refuses it, and says whether it held. */
export function useWrite(): (change: () => void) => boolean {
  const { t } = useTranslation();
  return useCallback(
    (change) => {
      try {
        change();
        return true;
      } catch {
        showToast({ message: t("common.saveFailed"), failed: true });
        return false;
      }
    },
    [t],
  );
}
