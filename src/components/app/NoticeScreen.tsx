import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Screen, ScrollBody } from "../layout";
import { Button, Card, Heading, Logo, Text } from "../ui";

export function NoticeScreen({ onAccept }: { onAccept(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen actions={<Button label={t("home.notice.accept")} onPress={onAccept} />}>
      <ScrollBody>
        <View className="grow items-center justify-center py-8">
          <Logo size={96} />
          <Heading variant="figure" aria-level={1} className="mt-4">
            {t("common.appName")}
          </Heading>
          <Text color="quiet" className="text-center">
            {t("home.tagline")}
          </Text>
          <Card className="mt-6 self-stretch p-5">
            <Text>{t("home.notice.statement")}</Text>
          </Card>
        </View>
      </ScrollBody>
    </Screen>
  );
}
