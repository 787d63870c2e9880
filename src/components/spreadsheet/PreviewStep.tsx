import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SHEET_RULE, type SheetPlan } from "@/core/spreadsheet/planSheet";
import { describeRowProblem, rowCount } from "@/i18n/sheetProblem";

import { ImportFlow } from "../import/ImportFlow";
import { FirstCase } from "./FirstCase";
import { FlaggedRows } from "./FlaggedRows";
import { StepBar } from "./StepBar";
import type { OpenedFile } from "./useSheetImport";

interface PreviewStepProps extends OpenedFile {
  plan: SheetPlan;
  onBack(): void;
}

export function PreviewStep({ name, sheet, plan, onBack }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [first] = plan.fresh;
  return (
    <ImportFlow
      title={t("spreadsheet.title")}
      above={<StepBar step="preview" />}
      fileName={name}
      fileSummary={rowCount(t, sheet.table)}
      plan={plan}
      rule={SHEET_RULE}
      conflictLabel={t("spreadsheet.preview.known")}
      describeSkipped={({ position, problem }) => ({
        place: t("spreadsheet.row", { position }),
        reason: describeRowProblem(t, problem),
      })}
      onBack={onBack}
    >
      <FlaggedRows plan={plan} onRemap={onBack} />
      {first && <FirstCase record={first.record} />}
    </ImportFlow>
  );
}
