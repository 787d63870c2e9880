import type { TFunction } from "i18next";

import type { ImportCounts } from "@/core/import/types";

const OUTCOMES = ["added", "replaced", "keptBoth", "keptLocal", "identical", "skipped"] as const;

/** The outcomes that happened, in the order in which they are told. */
export function outcomesOf(counts: ImportCounts): (keyof ImportCounts)[] {
  return OUTCOMES.filter((outcome) => counts[outcome] > 0);
}

export function summariseImport(t: TFunction, counts: ImportCounts): string {
  const parts = outcomesOf(counts).map((outcome) =>
    t(`backup.summary.${outcome}`, { count: counts[outcome] }),
  );
  return parts.join(", ") || t("backup.summary.nothing");
}
