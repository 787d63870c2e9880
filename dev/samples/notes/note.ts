import type { CaseContent } from "@/core/case/case";

/** A model-written case about an invented patient, dated by how long ago it was seen. */
export interface Note extends Partial<Omit<CaseContent, "dateSeen" | "diagnostics">> {
  title: string;
  species: string;
  daysAgo: number;
  /** Results by test name. */
  tests?: Record<string, string>;
}
