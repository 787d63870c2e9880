import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { CLUES } from "@/core/study/round";

import { FieldList } from "../case/FieldList";
import { SpeciesPicture } from "../case/SpeciesPicture";
import { Card, Heading, LiveText, Rule } from "../ui";

const CONCLUSIONS = ["diagnoses", "differentials", "outcome", "lessonsLearned"] as const;

/** The back of a case: what the user concluded, then the clues again with nothing hidden. */
export function CaseAnswer({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Card>
        <View className="flex-row gap-3">
          <SpeciesPicture species={record.species} />
          <View className="flex-1">
            <Heading variant="meta">{t("study.yourNotes")}</Heading>
            <LiveText variant="title">{record.title}</LiveText>
          </View>
        </View>
        <Rule />
        <FieldList content={record} fields={CONCLUSIONS} />
      </Card>
      <Card>
        <FieldList content={record} fields={CLUES} />
      </Card>
    </>
  );
}
