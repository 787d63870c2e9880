import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { WEIGHT_UNITS } from "@/core/spreadsheet/cells/weights";
import type { Conventions } from "@/core/spreadsheet/conventions";
import type { Mapping } from "@/core/spreadsheet/mapping";
import { describeDoubts } from "@/i18n/sheetProblem";

import { ChoiceField } from "../forms";
import { Card, Text } from "../ui";

interface QuestionsProps {
  conventions: Conventions;
  mapping: Mapping;
  onChange(mapping: Mapping): void;
}

/** Whatever could be read another way. What the file settled is shown too, and can be changed. */
export function Questions({ conventions, mapping, onChange }: QuestionsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {describeDoubts(t, conventions).map(({ subject, question, example, options, way }) => (
        <Card key={subject} className="gap-2 p-4">
          <ChoiceField
            label={question}
            options={options}
            value={mapping[subject] ?? way}
            onChange={(answer) => onChange({ ...mapping, [subject]: answer })}
          />
          <Text variant="meta" color={way ? "quiet" : "caution"}>
            {example}
          </Text>
        </Card>
      ))}
      {conventions.assumedUnit && (
        <Card>
          <ChoiceField
            label={t("spreadsheet.bareWeights")}
            options={WEIGHT_UNITS.map((value) => ({
              value,
              label: t(`spreadsheet.unit.${value}`),
            }))}
            value={mapping.weightUnit ?? conventions.assumedUnit}
            onChange={(weightUnit) => onChange({ ...mapping, weightUnit })}
          />
        </Card>
      )}
    </>
  );
}
