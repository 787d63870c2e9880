import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import Toast from "react-native-toast-message";

import { applyImport, type ImportResult } from "@/core/import/apply";
import type { ImportPlan } from "@/core/import/plan";
import type { ConflictRule } from "@/core/import/types";
import { useJob } from "@/hooks/useJob";
import { summariseImport } from "@/i18n/importCounts";
import { useNotebook } from "@/stores/notebook";
import { showFailure, showToast } from "@/stores/toast";

type Step =
  | { name: "preview"; failed?: boolean }
  | { name: "importing" | "undoing" }
  | { name: "imported"; result: ImportResult }
  | { name: "undone"; leftAlone: number };

interface ImportRun {
  step: Step;
  progress: number;
  start(plan: ImportPlan, rule: ConflictRule): Promise<void>;
  undo(result: ImportResult): Promise<void>;
}

export function useImportRun(): ImportRun {
  const { t } = useTranslation();
  const notebook = useNotebook();
  const { progress, run } = useJob();
  const [step, setStep] = useState<Step>({ name: "preview" });

  // Leaving now would lose the result, and its Undo with it.
  usePreventRemove(progress !== null, () => showToast({ message: t("backup.progress.wait") }));

  function fail(backTo: Step): void {
    showFailure(t("common.saveFailed"));
    setStep(backTo);
  }

  async function start(plan: ImportPlan, rule: ConflictRule): Promise<void> {
    setStep({ name: "importing" });
    try {
      const result = await run(applyImport(notebook, plan, rule));
      setStep({ name: "imported", result });
      showToast({ message: summariseImport(t, result.counts) });
    } catch {
      fail({ name: "preview", failed: true });
    }
  }

  async function undo(result: ImportResult): Promise<void> {
    Toast.hide();
    setStep({ name: "undoing" });
    try {
      const { leftAlone } = await run(result.undo());
      setStep({ name: "undone", leftAlone });
    } catch {
      fail({ name: "imported", result });
    }
  }

  return { step, progress: progress ?? 1, start, undo };
}
