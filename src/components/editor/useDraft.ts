import { useEffect, useEffectEvent, useRef, useState } from "react";
import { AppState } from "react-native";

import type { CaseForm } from "@/core/case/form";
import { useNotebook, useNotebookState } from "@/stores/notebook";

const AUTOSAVE_MS = 5000;

export type DraftStatus = "saved" | "failed" | "none";

interface DraftKeeper {
  status: DraftStatus;
  /** Ends autosaving and removes the draft. */
  drop(): void;
}

/** Keeps unsaved changes as the draft, every few seconds and when the app leaves the foreground. */
export function useDraft(caseId: string | null, form: CaseForm, changed: boolean): DraftKeeper {
  const notebook = useNotebook();
  const hasDraft = useNotebookState((state) => state.draft !== null);
  const [kept, setKept] = useState<CaseForm | "failed">(form);
  const dropped = useRef(false);

  // A failure shows beside Save: a toast every five seconds would cover the form.
  function attempt(write: () => void): void {
    try {
      write();
      setKept(form);
    } catch {
      setKept("failed");
    }
  }

  const autosave = useEffectEvent(() => {
    if (dropped.current || kept === form) return;
    attempt(() => (changed ? notebook.saveDraft(caseId, form) : notebook.clearDraft()));
  });

  useEffect(() => {
    const timer = setInterval(() => autosave(), AUTOSAVE_MS);
    const appState = AppState.addEventListener("change", (state) => {
      if (state !== "active") autosave();
    });
    return () => {
      clearInterval(timer);
      appState.remove();
      // A rendering error, or a browser's back button, removes the editor without asking.
      autosave();
    };
  }, []);

  function drop(): void {
    dropped.current = true;
    attempt(() => notebook.clearDraft());
  }

  const upToDate = hasDraft && kept === form;
  return { status: kept === "failed" ? kept : upToDate ? "saved" : "none", drop };
}
