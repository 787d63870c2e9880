import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import type { CaseField } from "@/core/case/case";
import type { CaseForm, FormProblem } from "@/core/case/form";
import { SECTION_FIELDS, type Section } from "@/core/case/sections";
import { describeCaseProblem } from "@/i18n/caseProblem";

import { CaseChipsField } from "./CaseChipsField";
import { CaseTextField } from "./CaseTextField";
import { DateSeenField, SexField, StatusField } from "./ChosenFields";
import type { FormAccess } from "./fieldProps";
import { TestRows } from "./TestRows";

interface SectionFieldsProps extends FormAccess {
  section: Section;
  form: CaseForm;
  problems: readonly FormProblem[];
}

/** Hands each field only its own value, so that a keystroke redraws one field. */
export function SectionFields({
  section,
  form,
  problems,
  ...access
}: SectionFieldsProps): ReactNode {
  const { t } = useTranslation();

  function draw(field: CaseField): ReactNode {
    const own = problems.filter((problem) => problem.field === field);
    const shared = { ...access, error: own[0] && describeCaseProblem(t, own[0]) };
    switch (field) {
      case "dateSeen":
        return <DateSeenField key={field} value={form.dateSeen} {...shared} />;
      case "status":
        return <StatusField key={field} value={form.status} {...access} />;
      case "sex":
        return <SexField key={field} value={form.sex} {...access} />;
      case "diagnostics":
        return <TestRows key={field} tests={form.diagnostics} problems={own} {...access} />;
      case "weightKg":
        return <CaseTextField key={field} field={field} value={form.weightText} {...shared} />;
      case "symptoms":
      case "diagnoses":
      case "differentials":
      case "tags": {
        const text = form.pendingChips[field] ?? "";
        return (
          <CaseChipsField key={field} field={field} chips={form[field]} text={text} {...shared} />
        );
      }
      default:
        return <CaseTextField key={field} field={field} value={form[field]} {...shared} />;
    }
  }

  return SECTION_FIELDS[section].map(draw);
}
