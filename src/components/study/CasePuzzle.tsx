import FlaskConical from "lucide-react-native/icons/flask-conical";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import type { Case } from "@/core/case/case";
import { SECTION_FIELDS } from "@/core/case/sections";
import { maskDiagnoses } from "@/core/study/mask";
import { summarise } from "@/i18n/caseText";
import { useNotebookState } from "@/stores/notebook";

import { FieldList } from "../case/FieldList";
import { SpeciesPicture } from "../case/SpeciesPicture";
import { Card, Heading, IconBadge, Rule, Text, TextButton } from "../ui";

/** The front of a case: the patient as they came in, with anything that names the diagnosis hidden. */
export function CasePuzzle({ record }: { record: Case }): ReactNode {
  const { t } = useTranslation();
  const [testsShown, setTestsShown] = useState(false);
  const groups = useNotebookState((state) => state.synonymGroups);
  const mask = useMemo(() => maskDiagnoses(record, groups), [record, groups]);
  const masked = (text: string): string =>
    mask(text)
      .map((run) => (run.mark ? t("study.hidden") : run.text))
      .join("");
  const details = summarise(t, record, ["age", "sex", "weightKg"]);

  return (
    <>
      <Card>
        <View className="flex-row items-center gap-3">
          <SpeciesPicture species={record.species} />
          <View className="flex-1">
            <Heading>
              {masked(summarise(t, record, ["species", "breed"])) || t("cases.noSpecies")}
            </Heading>
            {details ? <Text variant="caption">{masked(details)}</Text> : null}
          </View>
        </View>
        <Rule />
        <FieldList content={record} fields={SECTION_FIELDS.presentation} present={masked} />
      </Card>
      {record.diagnostics.length > 0 && (
        <Card className="gap-3 px-4 py-3">
          <View className="min-h-11 flex-row flex-wrap items-center gap-x-3">
            <IconBadge icon={FlaskConical} />
            <Heading className="grow">
              {t("study.tests", { count: record.diagnostics.length })}
            </Heading>
            <TextButton
              label={t(testsShown ? "study.hideTests" : "study.showTests")}
              onPress={() => setTestsShown(!testsShown)}
            />
          </View>
          {testsShown && <FieldList content={record} fields={["diagnostics"]} present={masked} />}
        </Card>
      )}
      <View className="mt-3">
        <Heading variant="title" className="text-center">
          {t("study.prompt")}
        </Heading>
        <Text variant="caption" className="text-center">
          {t("study.promptHint")}
        </Text>
      </View>
    </>
  );
}
