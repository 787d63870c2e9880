import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useWrite } from "@/hooks/useWrite";
import { useNotebook, useNotebookState } from "@/stores/notebook";

import { Card, EmptyState, Heading, Icon, Tappable, Text, TextButton } from "../ui";

export function RecentSearches({ onPick }: { onPick(query: string): void }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const write = useWrite();
  const recent = useNotebookState((state) => state.settings.recentSearches);

  if (recent.length === 0) {
    return (
      <EmptyState
        icon={Search}
        title={t("search.intro.title")}
        message={t("search.intro.message")}
      />
    );
  }
  return (
    <View>
      <View className="flex-row items-center justify-between">
        <Heading className="shrink">{t("search.recent")}</Heading>
        <TextButton
          label={t("common.clear")}
          spokenLabel={t("search.clearRecent")}
          onPress={() => write(() => notebook.updateSettings({ recentSearches: [] }))}
        />
      </View>
      <Card className="px-4 py-2">
        {recent.map((query) => (
          <Tappable
            key={query}
            onPress={() => onPick(query)}
            className="flex-row items-center gap-3"
          >
            <Icon icon={Clock} color="quiet" size={18} />
            <Text numberOfLines={2} className="flex-1">
              {query}
            </Text>
          </Tappable>
        ))}
      </Card>
    </View>
  );
}
