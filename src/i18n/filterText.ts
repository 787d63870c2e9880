import type { TFunction } from "i18next";

import type { CaseFilter } from "@/core/library/filter";

import { formatDay } from "./dates";

type Part = keyof CaseFilter;

export const PARTS_BESIDES_DATES: readonly Part[] = ["species", "status", "tag", "diagnosis"];

/** Those of some parts of a filter that are set, in words. */
export function describeFilter(
  t: TFunction,
  { species, status, tag, diagnosis, from, to }: CaseFilter,
  parts: readonly Part[],
): { part: Part; label: string }[] {
  const labels = {
    species: species === "" ? t("cases.noSpecies") : species,
    status: status && t(`cases.status.${status}`),
    tag: tag && t("library.narrowed.tag", { value: tag }),
    diagnosis: diagnosis && t("library.narrowed.diagnosis", { value: diagnosis }),
    from: from && t("library.narrowed.from", { value: formatDay(from) }),
    to: to && t("library.narrowed.to", { value: formatDay(to) }),
  };
  return parts.flatMap((part) => (labels[part] ? { part, label: labels[part] } : []));
}
