import type { Case, CaseContent, Status } from "../case/case";
import type { CaseForm } from "../case/form";
import type { Eraser } from "../platform/eraser";
import type { StudyProgress } from "../study/progress";
import type { SynonymGroup } from "../synonyms/group";
import type { Job } from "../work/job";

export const LIBRARY_SORTS = ["updated", "created", "title"] as const;
export type LibrarySort = (typeof LIBRARY_SORTS)[number];

export interface Settings {
  noticeAccepted: boolean;
  librarySort: LibrarySort;
  recentSearches: string[];
  schemaVersion: number;
  /** The case log's columns as last chosen, or null before the first choice. */
  logColumns: string[] | null;
}

export interface Draft {
  caseId: string | null;
  values: CaseForm;
  savedAt: string;
}

export interface NotebookState {
  /** Most recently updated first. Until `loaded`, only enough for Home. */
  cases: readonly Case[];
  total: number;
  loaded: boolean;
  settings: Settings;
  draft: Draft | null;
  /** The user's own groups. */
  synonymGroups: readonly SynonymGroup[];
  /** By case id. Empty until `loaded`. */
  study: ReadonlyMap<string, StudyProgress>;
  /** The last version of each deleted case, latest first. Complete once `loaded`. */
  deleted: readonly PastVersion[];
  /** Whether there is any deleted case or earlier version to empty. */
  hasHistory: boolean;
  damaged: readonly DamagedRecord[];
  /** How many changes have not been exported, or null while that is not worth a reminder. */
  exportReminder: number | null;
}

/** Stored text that could not be read, and the key it was under. */
export interface DamagedRecord {
  key: string;
  text: string;
}

/** A deleted or replaced case, kept so that it can be restored. */
export interface PastVersion {
  record: Case;
  /** No two versions of one case share it. */
  keptAt: string;
}

/** A change to many cases that happens whole or not at all. */
export interface BatchChange {
  /** One per id. Each is written as given, unless that case changes after the call. */
  cases: readonly Case[];
  /** Added, unless a group with the same terms is there. */
  synonymGroups?: readonly SynonymGroup[];
  /** By case id. Taken where it is the later review. */
  study?: ReadonlyMap<string, StudyProgress>;
  /** The cases come from a backup, so they do not count towards the export reminder. */
  exported?: boolean;
}

export interface BatchReceipt {
  /** Leaves alone any case that has been edited since. */
  undo(): Job<{ undone: number; leftAlone: number }>;
}

/** Every method that writes throws when storage refuses, and then the state is as it was. */
export interface Notebook {
  getState(): NotebookState;
  subscribe(listener: (state: NotebookState) => void): () => void;
  /** Tells of each case that a write adds, changes or (without a record) removes. */
  onCaseChange(listener: (id: string, record: Case | undefined) => void): () => void;
  /** Reads the rest of the store. Every other method works before and while it runs. */
  load(): Job<void>;

  getCase(id: string): Case | undefined;
  /** A null id creates a case. */
  saveCase(id: string | null, content: CaseContent): Case;
  setStatus(id: string, status: Status): void;
  deleteCase(id: string): PastVersion;
  restore(version: PastVersion): Case;
  /** The versions that a case had before, latest first. */
  versionsOf(id: string): PastVersion[];
  /** Drops every deleted case and earlier version. It needs no free storage. */
  emptyHistory(): Job<void>;
  applyBatch(change: BatchChange): Job<BatchReceipt>;

  saveDraft(caseId: string | null, values: CaseForm): void;
  clearDraft(): void;
  updateSettings(change: Partial<Omit<Settings, "schemaVersion">>): void;
  rememberSearch(query: string): void;
  /** A null id creates a group. */
  saveSynonymGroup(id: string | null, terms: string[]): void;
  deleteSynonymGroup(id: string): void;
  recordStudy(caseId: string, progress: StudyProgress): void;

  markExported(): void;
  dismissExportReminder(): void;
  discardDamaged(): void;
  /** Leaves an empty, loaded notebook that remembers only that the notice was accepted. */
  eraseAll(eraser: Eraser): void;
}
