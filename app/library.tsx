import Search from "lucide-react-native/icons/search";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { NewCaseButton } from "@/components/case/NewCaseButton";
import { Header, Screen, WhenLoaded } from "@/components/layout";
import { CaseLogButton } from "@/components/library/CaseLogButton";
import { LibraryList } from "@/components/library/LibraryList";
import { IconButton } from "@/components/ui";
import { useFilterParams } from "@/hooks/useFilterParams";
import { useOpen } from "@/hooks/useOpen";

export default function Library(): ReactNode {
  const { t } = useTranslation();
  const open = useOpen();
  const [filter, setFilter] = useFilterParams();
  const search = (
    <IconButton icon={Search} label={t("search.title")} onPress={() => open("/search")} />
  );
  return (
    <Screen
      header={<Header title={t("library.title")} action={search} />}
      actions={
        <>
          <CaseLogButton filter={filter} variant="secondary" />
          <NewCaseButton />
        </>
      }
    >
      <WhenLoaded>
        <LibraryList filter={filter} onChange={setFilter} />
      </WhenLoaded>
    </Screen>
  );
}
