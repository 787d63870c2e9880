import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SEXES, type Sex, type Status } from "@/core/case/case";
import type { Day } from "@/core/case/day";
import { statusOptions } from "@/i18n/caseText";

import { ChoiceField, DateField } from "../forms";
import type { FormAccess } from "./fieldProps";

interface Props<Value> extends FormAccess {
  value: Value;
  error?: string;
}

export const DateSeenField = memo(function DateSeenField(props: Props<Day | null>): ReactNode {
  const { t } = useTranslation();
  return (
    <DateField
      label={t("cases.field.dateSeen")}
      value={props.value}
      error={props.error}
      onChange={(dateSeen) => props.setForm((form) => ({ ...form, dateSeen }))}
    />
  );
});

export const StatusField = memo(function StatusField({ value, setForm }: Props<Status>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("cases.field.status")}
      options={statusOptions(t)}
      value={value}
      onChange={(status) => setForm((form) => ({ ...form, status }))}
    />
  );
});

export const SexField = memo(function SexField({ value, setForm }: Props<Sex>): ReactNode {
  const { t } = useTranslation();
  return (
    <ChoiceField
      label={t("cases.field.sex")}
      options={SEXES.map((sex) => ({ value: sex, label: t(`cases.sex.${sex}`) }))}
      value={value}
      onChange={(sex) => setForm((form) => ({ ...form, sex }))}
    />
  );
});
