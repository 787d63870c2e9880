import type { TFunction } from "i18next";

import type { FormProblem } from "@/core/case/form";
import { LIMITS } from "@/core/case/limits";

/** Words a broken case rule, the same way in the editor and in an import's list of skipped cases. */
export function describeCaseProblem(t: TFunction, problem: FormProblem): string {
  if (problem.code === "weightAmbiguous") return t("cases.problem.weightAmbiguous", problem);
  const field = t(`cases.field.${problem.field}`);
  return t(`cases.problem.${problem.code}`, { field, limits: LIMITS });
}
