import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen, WhenLoaded } from "@/components/layout";
import { NameList } from "@/components/rename/NameList";

export default function Rename(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t("library.rename.title")} />}>
      <WhenLoaded>
        <NameList />
      </WhenLoaded>
    </Screen>
  );
}
