import Info from "lucide-react-native/icons/info";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { shorten } from "@/core/case/limits";
import { retarget, type Mapping } from "@/core/spreadsheet/mapping";
import { describeDoubts, rowCount } from "@/i18n/sheetProblem";

import { FileCard } from "../import/FileCard";
import { Header, Screen, ScrollBody } from "../layout";
import { Button, Callout, Heading, Text } from "../ui";
import { ColumnCard } from "./ColumnCard";
import { Questions } from "./Questions";
import { StepBar } from "./StepBar";
import type { OpenedFile } from "./useSheetImport";

const LONGEST_QUOTE = 140;

interface ColumnsStepProps extends OpenedFile {
  onChange(mapping: Mapping): void;
  onBack(): void;
  onNext(): void;
}

export function ColumnsStep(props: ColumnsStepProps): ReactNode {
  const { name, sheet, mapping, onChange } = props;
  const { above, columns } = sheet.table;
  const { t } = useTranslation();
  const mustAsk = describeDoubts(t, sheet.conventions).some((doubt) => !doubt.way);
  const aboveText = above.flatMap((row) => row.cells.filter(Boolean)).join(" · ");

  const actions = (
    <>
      {mustAsk && (
        <Text variant="caption" color="caution" className="w-full text-center">
          {t("spreadsheet.question.needed")}
        </Text>
      )}
      <Button variant="secondary" label={t("common.back")} onPress={props.onBack} />
      <Button
        label={t("spreadsheet.next")}
        disabled={mustAsk || sheet.mapping !== mapping}
        onPress={props.onNext}
      />
    </>
  );

  return (
    <Screen header={<Header closes title={t("spreadsheet.title")} />} actions={actions}>
      <ScrollBody>
        <StepBar step="columns" />
        <FileCard name={name} summary={rowCount(t, sheet.table)} />
        <Questions conventions={sheet.conventions} mapping={mapping} onChange={onChange} />
        {above.length > 0 && (
          <Callout
            icon={Info}
            title={t("spreadsheet.above", { count: above.length })}
            message={shorten(aboveText, LONGEST_QUOTE)}
          />
        )}
        <Heading className="mt-1">{t("spreadsheet.columns")}</Heading>
        {columns.map((column) => (
          <ColumnCard
            key={column.index}
            column={column}
            target={mapping.targets[column.index] ?? "labelled"}
            onChange={(target) => onChange(retarget(mapping, column.index, target))}
          />
        ))}
      </ScrollBody>
    </Screen>
  );
}
