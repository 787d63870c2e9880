import type { KeyValueStore } from "../platform/keyValueStore";
import { stage, type Job } from "../work/job";
import { shared } from "../work/steps";
import { openCaseList, type CaseList, type CaseListener } from "./caseList";
import { openDraft } from "./draft";
import { openHistory, type History } from "./history";
import { openJournal, type Journal } from "./journal";
import { openRecords, type Records } from "./records";
import { openReminder, type Reminder } from "./reminder";
import { openSettings } from "./settings";
import type { Slot } from "./slot";
import { openStudyLog, type StudyLog } from "./studyLog";
import { openSynonymGroups, type Groups } from "./synonymGroups";
import type { Draft, NotebookState, Settings } from "./types";
import { asFarAsPossible } from "./upkeep";

export interface Host {
  now(): Date;
  tell: CaseListener;
  /** Shows subscribers the parts as they now are. */
  publish(): void;
}

/** Everything read from one store file. Erasing the file replaces all of it. */
export interface Parts extends Host {
  journal: Journal;
  records: Records;
  cases: CaseList;
  history: History;
  study: StudyLog;
  reminder: Reminder;
  settings: Slot<Settings>;
  draft: Slot<Draft | null>;
  synonymGroups: Slot<Groups>;
  loaded: boolean;
  load(): Job<void>;
  /** Runs a job once loading and every job queued before it have ended. */
  inTurn<Result>(job: Job<Result>): Job<Result>;
}

function* loadRest(parts: Parts): Job<void> {
  const { journal, records, cases, history, study } = parts;
  yield* stage(asFarAsPossible(journal.rollBack()), 0, 0);
  const keys = journal.getAllKeys();
  records.findDamaged(keys);
  yield 0;
  yield* stage(cases.readAll(keys), 0, 0.9);
  yield 0.9;
  const isGone = (id: string): boolean => !cases.get(id) && history.versionsOf(id).length === 0;
  yield* stage(study.readAll(keys, isGone), 0.9, 0.95);
  yield* stage(history.readAll(keys), 0.95, 1);
  yield* stage(asFarAsPossible(records.setDamagedAside()), 1, 1);
  parts.loaded = true;
  parts.publish();
}

function* after<Result>(earlier: Job<unknown>, job: Job<Result>): Job<Result> {
  yield* stage(asFarAsPossible(earlier), 0, 0);
  return yield* job;
}

export function openParts(store: KeyValueStore, host: Host): Parts {
  const journal = openJournal(store);
  const records = openRecords(journal);
  const cases = openCaseList(journal, records, host.tell);
  const parts: Parts = {
    ...host,
    journal,
    records,
    cases,
    history: openHistory(records, cases, host.now),
    study: openStudyLog(records),
    reminder: openReminder(journal),
    settings: openSettings(records),
    draft: openDraft(records),
    synonymGroups: openSynonymGroups(records),
    loaded: false,
    load: () => load(),
    inTurn(job) {
      const join = shared(after(joinLast(), job));
      joinLast = join;
      return join();
    },
  };
  const load = shared(loadRest(parts));
  let joinLast: () => Job<unknown> = load;
  return parts;
}

export function stateOf(parts: Parts): NotebookState {
  return {
    cases: parts.cases.ordered(),
    total: parts.cases.ids().length,
    loaded: parts.loaded,
    settings: parts.settings.get(),
    draft: parts.draft.get(),
    synonymGroups: parts.synonymGroups.get(),
    study: parts.study.all(),
    deleted: parts.history.deleted(),
    hasHistory: !parts.history.isEmpty(),
    damaged: parts.records.damaged(),
    exportReminder: parts.reminder.due(),
  };
}
