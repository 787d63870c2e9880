import type { Case } from "../case/case";
import type { StudyProgress } from "../study/progress";
import type { SynonymGroup } from "../synonyms/group";

/** A valid case from a file. No two candidates of one file share an id. */
export interface Candidate {
  /** Where it stands in the file, from 1. */
  position: number;
  record: Case;
  /** The file does not say when it was updated, so it is never newer than the notebook's. */
  undated?: boolean;
  study?: StudyProgress;
}

export interface Skipped<Problem> {
  position: number;
  /** Empty when the entry has none. */
  title: string;
  problem: Problem;
}

/** What a file holds, whichever kind of file it is. */
export interface Incoming<Problem = unknown> {
  candidates: readonly Candidate[];
  skipped: readonly Skipped<Problem>[];
  synonymGroups?: readonly SynonymGroup[];
  /** The file is a backup, so its cases do not count towards the export reminder. */
  exported?: boolean;
}

/** What to do with a candidate whose id is in the notebook. `keepLocal` never replaces a case. */
export type ConflictRule = "keepNewer" | "keepBoth" | "keepLocal";

/** Each entry of the file is counted exactly once. */
export interface ImportCounts {
  added: number;
  replaced: number;
  keptLocal: number;
  keptBoth: number;
  identical: number;
  skipped: number;
}
