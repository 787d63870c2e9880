import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ColumnChoice } from "@/components/caseLog/ColumnChoice";
import { DateChoice } from "@/components/caseLog/DateChoice";
import { LogPreview } from "@/components/caseLog/LogPreview";
import { LogScope } from "@/components/caseLog/LogScope";
import { ShareButtons } from "@/components/caseLog/ShareButtons";
import { useLogColumns } from "@/components/caseLog/useLogColumns";
import { Header, Screen, ScrollBody, WhenLoaded } from "@/components/layout";
import { Card, Rule } from "@/components/ui";
import { logCases } from "@/core/caseLog/log";
import { useFilterParams } from "@/hooks/useFilterParams";
import { useNotebookState } from "@/stores/notebook";

export default function CaseLog(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useFilterParams();
  const [columns, setColumns] = useLogColumns();
  const all = useNotebookState((state) => (state.loaded ? state.cases : undefined));
  const cases = useMemo(() => logCases(all ?? [], filter), [all, filter]);

  return (
    <Screen
      header={<Header title={t("caseLog.title")} />}
      actions={<ShareButtons log={{ cases, columns }} filter={filter} />}
    >
      <WhenLoaded>
        <ScrollBody>
          <Card>
            <DateChoice filter={filter} onChange={setFilter} />
            <Rule />
            <ColumnChoice columns={columns} onChange={setColumns} />
          </Card>
          <LogScope filter={filter} onChange={setFilter} />
          <LogPreview cases={cases} columns={columns} />
        </ScrollBody>
      </WhenLoaded>
    </Screen>
  );
}
