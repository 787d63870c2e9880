import Eye from "lucide-react-native/icons/eye";
import GraduationCap from "lucide-react-native/icons/graduation-cap";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { Case } from "@/core/case/case";
import { filterCases, type CaseFilter } from "@/core/library/filter";
import { planStudy } from "@/core/study/round";
import { reschedule } from "@/core/study/schedule";
import { useWrite } from "@/hooks/useWrite";
import { useNotebook } from "@/stores/notebook";

import { Header, Screen, ScrollBody } from "../layout";
import { Button, EmptyState, LiveText, ProgressBar } from "../ui";
import { CaseAnswer } from "./CaseAnswer";
import { CasePuzzle } from "./CasePuzzle";
import { RoundSummary, type Answered } from "./RoundSummary";

function NothingToStudy(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header closes title={t("study.title")} />}>
      <ScrollBody>
        <EmptyState
          icon={GraduationCap}
          title={t("study.empty.title")}
          message={t("study.empty.message")}
        />
      </ScrollBody>
    </Screen>
  );
}

export function StudyRound({ filter }: { filter: CaseFilter }): ReactNode {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const write = useWrite();
  const [round] = useState(() => {
    const { cases, study } = notebook.getState();
    return planStudy(filterCases(cases, filter), study, Date.now()).round;
  });
  const [{ position, revealed }, setTurn] = useState({ position: 0, revealed: false });
  const [answers, setAnswers] = useState<Answered[]>([]);
  const next = (): void => setTurn({ position: position + 1, revealed: false });

  function answer(record: Case, remembered: boolean): void {
    const progress = reschedule(notebook.getState().study.get(record.id), remembered, new Date());
    if (!write(() => notebook.recordStudy(record.id, progress))) return;
    setAnswers([...answers, { record, remembered, dueAt: progress.dueAt }]);
    next();
  }

  const record = round[position];
  if (round.length === 0) return <NothingToStudy />;
  if (!record) return <RoundSummary answers={answers} />;

  const side = `${position}:${revealed}`;
  const counter = (
    <LiveText variant="caption" className="pr-2.5">
      {t("study.position", { number: position + 1, total: round.length })}
    </LiveText>
  );
  const actions = revealed ? (
    <>
      <Button variant="secondary" label={t("study.forgot")} onPress={() => answer(record, false)} />
      <Button label={t("study.remembered")} onPress={() => answer(record, true)} />
    </>
  ) : (
    <>
      <Button variant="secondary" label={t("study.skip")} onPress={next} />
      <Button
        icon={Eye}
        label={t("study.reveal")}
        onPress={() => setTurn({ position, revealed: true })}
      />
    </>
  );

  return (
    <Screen
      header={<Header closes title={t("study.title")} action={counter} />}
      actions={actions}
      step={side}
    >
      {/* The key starts each side of each case from the top. */}
      <ScrollBody key={side}>
        <ProgressBar label={t("study.progress")} value={(position + 1) / round.length} />
        {revealed ? <CaseAnswer record={record} /> : <CasePuzzle record={record} />}
      </ScrollBody>
    </Screen>
  );
}
