import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScrollBody } from "../layout";
import { EmptyState } from "../ui";

/** Offers nothing to tap: whatever this release did to the store could harm it. */
export function NewerStoreScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollBody>
        <EmptyState
          icon={CircleArrowUp}
          title={t("recovery.newerStore.title")}
          message={t("recovery.newerStore.message")}
        />
      </ScrollBody>
    </Screen>
  );
}
