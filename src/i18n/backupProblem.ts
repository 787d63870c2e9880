import type { TFunction } from "i18next";

import type { EntryProblem } from "@/core/backup/readEntry";
import type { RefusalCode } from "@/core/import/fileText";

import { describeCaseProblem } from "./caseProblem";

export function describeEntryProblem(t: TFunction, problem: EntryProblem): string {
  if (problem.code === "malformed" && problem.field === "dateSeen")
    return t("backup.problem.badDay");
  return "field" in problem ? describeCaseProblem(t, problem) : t(`backup.problem.${problem.code}`);
}

export function describeRefusal(t: TFunction, code: RefusalCode): { title: string; cause: string } {
  const kind = code === "tooLarge" || code === "newerVersion" ? code : "notABackup";
  return { title: t(`backup.refusal.${kind}`), cause: t(`backup.cause.${code}`) };
}
