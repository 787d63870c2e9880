import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Header, Screen } from "@/components/layout";
import { ColumnsStep } from "@/components/spreadsheet/ColumnsStep";
import { FileStep } from "@/components/spreadsheet/FileStep";
import { PreviewStep } from "@/components/spreadsheet/PreviewStep";
import { useSheetImport } from "@/components/spreadsheet/useSheetImport";
import { BusyState } from "@/components/ui";

export default function ImportCsv(): ReactNode {
  const { t } = useTranslation();
  const { refusal, opened, plan, progress, chooseFile, changeMapping, preview, stepBack } =
    useSheetImport();

  if (progress !== null) {
    const label = t(opened ? "spreadsheet.checking" : "spreadsheet.reading");
    return (
      <Screen header={<Header closes title={t("spreadsheet.title")} />}>
        <BusyState label={label} progress={progress} />
      </Screen>
    );
  }
  if (!opened) return <FileStep refusal={refusal} onChoose={chooseFile} />;
  if (plan) return <PreviewStep {...opened} plan={plan} onBack={stepBack} />;
  return <ColumnsStep {...opened} onChange={changeMapping} onBack={stepBack} onNext={preview} />;
}
