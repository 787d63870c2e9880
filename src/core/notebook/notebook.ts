import type { KeyValueStore } from "../platform/keyValueStore";
import type { Job } from "../work/job";
import { applyBatch } from "./batch";
import type { CaseListener } from "./caseList";
import { deleteCase, restore, saveCase, setStatus } from "./edits";
import { lease } from "./lease";
import { openParts, stateOf, type Host, type Parts } from "./parts";
import { isFromNewerVersion, withSearch } from "./settings";
import { withGroup } from "./synonymGroups";
import type { Notebook, NotebookState } from "./types";
import { ifPossible } from "./upkeep";

/** The store was written by a later release. Nothing in it has been touched. */
export class NewerStoreError extends Error {
  override name = "NewerStoreError";
}

function listen<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function* emptyHistory({ history, journal, publish }: Parts): Job<void> {
  yield* history.empty(journal.getAllKeys());
  publish();
  if (!history.isEmpty()) throw new Error("Some of the history could not be removed");
}

/** Reads only what Home needs and writes nothing. `load` does the rest. */
export function openNotebook(store: KeyValueStore, now = (): Date => new Date()): Notebook {
  if (isFromNewerVersion(store)) throw new NewerStoreError();

  const stateListeners = new Set<(state: NotebookState) => void>();
  const caseListeners = new Set<CaseListener>();
  const host: Host = {
    now,
    tell: (id, record) => caseListeners.forEach((listener) => listener(id, record)),
    publish() {
      state = stateOf(parts);
      stateListeners.forEach((listener) => listener(state));
    },
  };
  let file = lease(store);
  let parts = openParts(file, host);
  let state = stateOf(parts);

  function published<Result>(result: Result): Result {
    host.publish();
    return result;
  }

  function startAfresh(): void {
    const ids = parts.cases.ids();
    const { noticeAccepted } = state.settings;
    file.end();
    file = lease(store);
    parts = openParts(file, host);
    parts.loaded = true;
    ifPossible(() => parts.settings.set({ ...parts.settings.get(), noticeAccepted }));
    for (const id of ids) host.tell(id, undefined);
    host.publish();
  }

  return {
    getState: () => state,
    subscribe: (listener) => listen(stateListeners, listener),
    onCaseChange: (listener) => listen(caseListeners, listener),
    load: () => parts.load(),

    getCase: (id) => parts.cases.get(id),
    saveCase: (id, content) => published(saveCase(parts, id, content)),
    setStatus: (id, status) => published(setStatus(parts, id, status)),
    deleteCase: (id) => published(deleteCase(parts, id)),
    restore: (version) => published(restore(parts, version)),
    versionsOf: (id) => parts.history.versionsOf(id),
    emptyHistory: () => parts.inTurn(emptyHistory(parts)),
    applyBatch: (change) => applyBatch(parts, change),

    saveDraft: (caseId, values) =>
      published(parts.draft.set({ caseId, values, savedAt: now().toISOString() })),
    clearDraft: () => published(parts.draft.set(null)),
    updateSettings: (change) => published(parts.settings.set({ ...state.settings, ...change })),
    rememberSearch: (query) => published(parts.settings.set(withSearch(state.settings, query))),
    saveSynonymGroup: (id, terms) =>
      published(parts.synonymGroups.set(withGroup(state.synonymGroups, id, terms))),
    deleteSynonymGroup: (id) =>
      published(parts.synonymGroups.set(state.synonymGroups.filter((group) => group.id !== id))),
    recordStudy: (caseId, progress) => published(parts.study.record(caseId, progress)),

    markExported: () => published(parts.reminder.reset()),
    dismissExportReminder: () => published(parts.reminder.dismiss()),
    discardDamaged: () => published(parts.records.discardDamaged()),
    eraseAll(eraser) {
      try {
        eraser.eraseStore();
      } finally {
        // The keys may have gone even if removing their file then failed.
        if (store.getAllKeys().length === 0) startAfresh();
      }
      ifPossible(() => eraser.clearCache());
    },
  };
}
