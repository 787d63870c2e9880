import type { TFunction } from "i18next";

import { STATUSES, type CaseContent, type CaseField, type Status } from "@/core/case/case";
import { isFilled } from "@/core/case/sections";

import { formatDay } from "./dates";

const BETWEEN = " · ";

/** One field of a case as a line of text. */
export function fieldText(t: TFunction, content: CaseContent, field: CaseField): string {
  switch (field) {
    case "dateSeen":
      return content.dateSeen ? formatDay(content.dateSeen) : "";
    case "status":
      return t(`cases.status.${content.status}`);
    case "sex":
      return t(`cases.sex.${content.sex}`);
    case "weightKg":
      return content.weightKg === null ? "" : t("cases.weight", { kg: content.weightKg });
    case "diagnostics":
      return content.diagnostics.map((test) => test.name).join(BETWEEN);
    default: {
      const value = content[field];
      return Array.isArray(value) ? value.join(BETWEEN) : value;
    }
  }
}

/** The filled ones among some fields, on one line: "Dog · Labrador · 8 y". */
export function summarise(
  t: TFunction,
  content: CaseContent,
  fields: readonly CaseField[],
): string {
  return fields
    .filter((field) => isFilled(content, field))
    .map((field) => fieldText(t, content, field))
    .join(BETWEEN);
}

export function statusOptions(t: TFunction): { value: Status; label: string }[] {
  return STATUSES.map((value) => ({ value, label: t(`cases.status.${value}`) }));
}

/** What a screen reader says for a case in a list. */
export function spokenCase(t: TFunction, content: CaseContent, ...more: string[]): string {
  const species = content.species || t("cases.noSpecies");
  return [content.title, species, fieldText(t, content, "status"), ...more].join(", ");
}
