import { useLocalSearchParams } from "expo-router";
import FileClock from "lucide-react-native/icons/file-clock";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { PastVersionScreen } from "@/components/history/PastVersionScreen";
import { Header, Screen, ScrollBody } from "@/components/layout";
import { EmptyState } from "@/components/ui";
import { HISTORY_LIMITS } from "@/core/notebook/history";
import { useNotebook } from "@/stores/notebook";

export default function Version(): ReactNode {
  const { t } = useTranslation();
  const { id, keptAt } = useLocalSearchParams<{ id: string; keptAt?: string }>();
  const notebook = useNotebook();
  const version = useMemo(
    () => notebook.versionsOf(id).find((past) => past.keptAt === keptAt),
    [notebook, id, keptAt],
  );

  if (version) return <PastVersionScreen key={keptAt} version={version} />;
  return (
    <Screen header={<Header title={t("history.replaced.one")} />}>
      <ScrollBody>
        <EmptyState
          icon={FileClock}
          tone="caution"
          title={t("history.gone")}
          message={t("history.goneNote", HISTORY_LIMITS)}
        />
      </ScrollBody>
    </Screen>
  );
}
