import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { MissingScreen } from "@/components/app/MissingScreen";
import { Comparison } from "@/components/compare/Comparison";
import { Header, Screen, ScrollBody } from "@/components/layout";
import { useBackWhenGone } from "@/hooks/useBackWhenGone";
import { useCase } from "@/stores/notebook";

export default function Compare(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ left?: string; right?: string }>();
  const left = useBackWhenGone(useCase(params.left));
  const right = useBackWhenGone(useCase(params.right));
  if (!left || !right) return <MissingScreen what="case" />;
  return (
    <Screen header={<Header title={t("compare.title")} />}>
      <ScrollBody>
        <Comparison left={left} right={right} />
      </ScrollBody>
    </Screen>
  );
}
