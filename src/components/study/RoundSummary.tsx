import Check from "lucide-react-native/icons/check";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { dayOf } from "@/core/case/day";
import { useGoBack } from "@/hooks/useGoBack";
import { formatDay } from "@/i18n/dates";

import { CaseRow } from "../case/CaseRow";
import { Header, Screen, ScrollBody } from "../layout";
import { Button, EmptyState } from "../ui";

export interface Answered {
  record: Case;
  remembered: boolean;
  dueAt: string;
}

export function RoundSummary({ answers }: { answers: readonly Answered[] }): ReactNode {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const remembered = answers.filter((answer) => answer.remembered).length;
  const answered = answers.length;
  return (
    <Screen
      header={<Header closes title={t("study.title")} />}
      actions={<Button label={t("common.done")} onPress={goBack} />}
    >
      <ScrollBody>
        <EmptyState
          icon={Check}
          tone="success"
          title={t("study.finished")}
          message={
            answered > 0 ? t("study.score", { remembered, answered }) : t("study.allSkipped")
          }
        />
        {answers.map(({ record, dueAt }) => (
          <CaseRow
            key={record.id}
            record={record}
            note={t("study.returns", { day: formatDay(dayOf(new Date(dueAt))) })}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
