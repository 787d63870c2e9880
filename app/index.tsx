import LibraryBig from "lucide-react-native/icons/library-big";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SafetyCards } from "@/components/backup/SafetyCards";
import { NewCaseButton } from "@/components/case/NewCaseButton";
import { DraftCallout } from "@/components/home/DraftCallout";
import { HomeHeader } from "@/components/home/HomeHeader";
import { LearningTiles } from "@/components/home/LearningTiles";
import { NoCasesYet } from "@/components/home/NoCasesYet";
import { RecentCases } from "@/components/home/RecentCases";
import { StatusCounts } from "@/components/home/StatusCounts";
import { Screen, ScrollBody, WhenLoaded } from "@/components/layout";
import { Button } from "@/components/ui";
import { useOpen } from "@/hooks/useOpen";
import { useNotebookState } from "@/stores/notebook";

export default function Home(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const hasCases = useNotebookState((state) => state.total > 0);

  const actions = hasCases && (
    <>
      <Button
        variant="secondary"
        icon={LibraryBig}
        label={t("library.title")}
        onPress={() => open("/library")}
      />
      <NewCaseButton />
    </>
  );

  return (
    <Screen header={<HomeHeader />} actions={actions}>
      <ScrollBody>
        <DraftCallout />
        <SafetyCards />
        {hasCases ? (
          <>
            <StatusCounts />
            <LearningTiles />
            <RecentCases />
          </>
        ) : (
          <WhenLoaded>
            <NoCasesYet />
          </WhenLoaded>
        )}
      </ScrollBody>
    </Screen>
  );
}
