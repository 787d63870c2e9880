import NotebookPen from "lucide-react-native/icons/notebook-pen";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Screen, ScrollBody } from "../layout";
import { Button, Card, EmptyState, Text } from "../ui";

export function NoticeScreen({ onAccept }: { onAccept(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen actions={<Button label={t("home.notice.accept")} onPress={onAccept} />}>
      <ScrollBody>
        <EmptyState icon={NotebookPen} title={t("common.appName")} message={t("home.tagline")}>
          <Card className="p-5">
            <Text>{t("home.notice.statement")}</Text>
          </Card>
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
