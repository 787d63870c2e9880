import { useTranslation } from "react-i18next";

import { showFailure } from "@/stores/toast";

/** Runs a change to the notebook, tells the user if storage refuses it, and says whether it held. */
export function useWrite(tell = showFailure): (change: () => void) => boolean {
  const { t } = useTranslation();
  return (change) => {
    try {
      change();
      return true;
    } catch {
      tell(t("common.saveFailed"));
      return false;
    }
  };
}
