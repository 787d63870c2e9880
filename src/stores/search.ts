import { createContext } from "react";
import { createStore, useStore, type StoreApi } from "zustand";

import type { Notebook, NotebookState } from "@/core/notebook/types";
import { createSearchEngine } from "@/core/search/engine";
import type { SearchEngine } from "@/core/search/types";
import { runInSlices } from "@/core/work/job";

import { useProvided } from "./provided";

interface SearchState {
  /** Null while the index is behind the notebook. A new object whenever answers may differ. */
  current: { engine: SearchEngine } | null;
  progress: number;
}

export type SearchStore = StoreApi<SearchState>;

/** Keeps the search index in step with the notebook, in slices. */
export function createSearchStore(notebook: Notebook): SearchStore {
  const engine = createSearchEngine();
  const store = createStore<SearchState>(() => ({ current: null, progress: 0 }));
  /** Unset until the notebook has loaded and its cases are queued. */
  let groups: NotebookState["synonymGroups"] | undefined;
  let indexing = false;

  async function catchUp(): Promise<void> {
    if (indexing) return;
    indexing = true;
    // A change that takes one slice never reports progress, so results don't flicker.
    await runInSlices(engine.catchUp(), (progress) => store.setState({ current: null, progress }));
    indexing = false;
    store.setState({ current: { engine }, progress: 0 });
  }

  function follow(state: NotebookState): void {
    if (!state.loaded || state.synonymGroups === groups) return;
    if (!groups) for (const record of state.cases) engine.put(record);
    groups = state.synonymGroups;
    engine.setUserSynonyms(groups);
    void catchUp();
  }

  follow(notebook.getState());
  notebook.subscribe(follow);
  notebook.onCaseChange((id, record) => {
    if (!groups) return;
    if (record) engine.put(record);
    else engine.remove(id);
    void catchUp();
  });
  return store;
}

export const SearchContext = createContext<SearchStore | null>(null);

export function useSearchState<Slice>(select: (state: SearchState) => Slice): Slice {
  return useStore(useProvided(SearchContext), select);
}
