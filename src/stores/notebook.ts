import { createContext } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

import type { Case } from "@/core/case/case";
import type { Notebook, NotebookState } from "@/core/notebook/types";

import { useProvided } from "./provided";

export interface NotebookStore {
  notebook: Notebook;
  state: StoreApi<NotebookState>;
  /** Catches up with the notebook, and keeps up until the returned function is called. */
  follow(): () => void;
}

export function createNotebookStore(notebook: Notebook): NotebookStore {
  const state = createStore(() => notebook.getState());
  const catchUp = (): void => state.setState(notebook.getState(), true);
  return {
    notebook,
    state,
    follow() {
      catchUp();
      return notebook.subscribe(catchUp);
    },
  };
}

export const NotebookContext = createContext<NotebookStore | null>(null);

export function useNotebook(): Notebook {
  return useProvided(NotebookContext).notebook;
}

export function useNotebookState<Slice>(select: (state: NotebookState) => Slice): Slice {
  return useStore(useProvided(NotebookContext).state, select);
}

export function useCase(id: string | undefined): Case | undefined {
  const notebook = useNotebook();
  return useNotebookState(() => (id ? notebook.getCase(id) : undefined));
}
