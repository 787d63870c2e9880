import { format } from "date-fns/format";
import type { TFunction } from "i18next";

import type { Case } from "@/core/case/case";
import { daysLeft } from "@/core/notebook/history";
import { differingFields } from "@/core/notebook/sameness";
import type { PastVersion } from "@/core/notebook/types";

export function formatKeptAt(version: PastVersion): string {
  return format(version.keptAt, "d MMM, HH:mm");
}

export function describeDaysLeft(t: TFunction, version: PastVersion): string {
  return t("history.daysLeft", { count: Math.max(0, daysLeft(version, new Date())) });
}

export function describeDifference(t: TFunction, version: PastVersion, present: Case): string {
  const names = differingFields(version.record, present).map((field) => t(`cases.field.${field}`));
  return names.length > 0 ? t("history.differs", { fields: names.join(", ") }) : t("history.same");
}
