import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOpen } from "@/hooks/useOpen";
import { useNotebookState } from "@/stores/notebook";

import { Heading, IconButton, Logo, Text } from "../ui";

export function HomeHeader(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const total = useNotebookState((state) => state.total);
  return (
    <>
      <View className="ml-2.5">
        <Logo size={44} />
      </View>
      <View className="ml-3 flex-1">
        {/* The name is a logo, and keeps its size when text is large. */}
        <Heading variant="wordmark" allowFontScaling={false} aria-level={1}>
          {t("common.appName")}
        </Heading>
        <Text variant="meta" className="-mt-1">
          {total > 0 ? t("home.onDevice", { count: total }) : t("home.tagline")}
        </Text>
      </View>
      <IconButton icon={Search} label={t("search.title")} onPress={() => open("/search")} />
      <IconButton icon={Settings} label={t("settings.title")} onPress={() => open("/settings")} />
    </>
  );
}
