import { newRowId } from "../case/ids";
import { decodeText, FileRefusal } from "../import/fileText";
import { latestImportDay } from "../import/latestDay";
import type { Candidate, Incoming, Skipped } from "../import/types";
import { isObject } from "../notebook/json";
import { studyProgressSchema, type StudyProgress } from "../study/progress";
import { checkTerms, type SynonymGroup } from "../synonyms/group";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./format";
import { readInstant } from "./instant";
import { parseBackup } from "./parseBackup";
import { readEntry, type EntryProblem } from "./readEntry";
import { settleRepeatedIds } from "./repeats";

export interface Backup extends Incoming<EntryProblem> {
  /** How many synonym groups break the rules and are left out. */
  skippedGroups: number;
}

type Envelope = Record<string, unknown> & { cases: unknown[] };

function envelopeOf(file: unknown): Envelope {
  if (!isObject(file) || file.format !== BACKUP_FORMAT) throw new FileRefusal("wrongFormat");
  const { cases, schemaVersion } = file;
  const version = typeof schemaVersion === "object" ? NaN : Number(schemaVersion);
  if (version > BACKUP_VERSION) throw new FileRefusal("newerVersion");
  if (version !== BACKUP_VERSION || !Array.isArray(cases)) throw new FileRefusal("incomplete");
  return { ...file, cases };
}

function readGroup(entry: unknown): SynonymGroup | undefined {
  if (!isObject(entry)) return undefined;
  const terms = checkTerms(entry.terms);
  const id = typeof entry.id === "string" ? entry.id : newRowId();
  return terms.ok ? { id, terms: terms.value, builtIn: entry.builtIn === true } : undefined;
}

function progressOf(study: unknown, id: string): StudyProgress | undefined {
  return isObject(study) && study[id] ? studyProgressSchema.safeParse(study[id]).data : undefined;
}

/** Throws a `FileRefusal` for a file that is not a backup. */
export function* readBackup(bytes: Uint8Array, now: Date): Job<Backup> {
  const parsing = parseBackup(yield* stage(decodeText(bytes), 0, 0.3));
  const file = envelopeOf(yield* stage(parsing, 0.3, 0.4));

  const context = {
    latestDay: latestImportDay(now),
    fallbackTime: readInstant(file.exportedAt) ?? now.toISOString(),
  };
  const valid: Candidate[] = [];
  const skipped: Skipped<EntryProblem>[] = [];
  const checking = eachInSteps(file.cases, (entry) => {
    const read = readEntry(entry, valid.length + skipped.length + 1, context);
    if ("problem" in read) skipped.push(read);
    else valid.push({ ...read, study: progressOf(file.study, read.record.id) });
  });
  yield* stage(checking, 0.4, 0.95);

  const { candidates, repeats } = yield* stage(settleRepeatedIds(valid), 0.95, 1);
  for (const { position, record } of repeats) {
    skipped.push({ position, title: record.title, problem: { code: "repeated" } });
  }
  if (repeats.length > 0) skipped.sort((a, b) => a.position - b.position);

  const groups = (Array.isArray(file.synonymGroups) ? file.synonymGroups : []).map(readGroup);
  return {
    candidates,
    skipped,
    synonymGroups: groups.flatMap((group) => (group && !group.builtIn ? group : [])),
    skippedGroups: groups.filter((group) => !group).length,
    exported: true,
  };
}
