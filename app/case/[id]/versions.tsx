import { useLocalSearchParams } from "expo-router";
import FileClock from "lucide-react-native/icons/file-clock";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MissingScreen } from "@/components/app/MissingScreen";
import { VersionRow } from "@/components/history/VersionRow";
import { Header, Screen, ScrollBody } from "@/components/layout";
import { EmptyState, Heading, Text } from "@/components/ui";
import { HISTORY_LIMITS } from "@/core/notebook/history";
import { useCase, useNotebook } from "@/stores/notebook";

export default function EarlierVersions(): ReactNode {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const notebook = useNotebook();
  const present = useCase(id);
  if (!present) return <MissingScreen what="case" />;

  const versions = notebook.versionsOf(id);
  return (
    <Screen header={<Header title={t("history.replaced.title")} />}>
      <ScrollBody>
        {versions.length === 0 ? (
          <EmptyState
            icon={FileClock}
            title={t("history.replaced.none")}
            message={t("history.replaced.noneNote", HISTORY_LIMITS)}
          />
        ) : (
          <View>
            <Heading>{present.title}</Heading>
            <Text variant="caption">{t("history.replaced.note", HISTORY_LIMITS)}</Text>
          </View>
        )}
        {versions.map((version) => (
          <VersionRow key={version.keptAt} version={version} present={present} />
        ))}
      </ScrollBody>
    </Screen>
  );
}
