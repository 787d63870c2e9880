import { useRouter } from "expo-router";
import FileX from "lucide-react-native/icons/file-x";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen, ScrollBody } from "../layout";
import { Button, EmptyState } from "../ui";

/** Where a link ends when what it points at is not there. */
export function MissingScreen({ what }: { what: "case" | "page" }): ReactNode {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen header={<Header title={t("common.appName")} />}>
      <ScrollBody>
        <EmptyState
          icon={FileX}
          tone="caution"
          title={t(`home.missing.${what}.title`)}
          message={t(`home.missing.${what}.message`)}
        >
          <Button label={t("home.missing.goHome")} onPress={() => router.dismissTo("/")} />
          {what === "case" && (
            <Button
              variant="secondary"
              label={t("settings.deleted")}
              onPress={() => router.replace("/deleted")}
            />
          )}
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
