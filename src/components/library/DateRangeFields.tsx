import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { DateField } from "../forms";
import type { FilterProps } from "./FilterChips";

export function DateRangeFields({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const isBackwards = filter.from && filter.to && filter.to < filter.from;
  return (["from", "to"] as const).map((end) => (
    <DateField
      key={end}
      label={t(`library.${end}`)}
      error={isBackwards && end === "to" ? t("library.backwards") : undefined}
      value={filter[end] ?? null}
      onChange={(day) => onChange({ ...filter, [end]: day ?? undefined })}
    />
  ));
}
