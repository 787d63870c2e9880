import type { Case, CaseContent, Status } from "../case/case";
import { newCaseId } from "../case/ids";
import { isReservedId } from "./caseList";
import { PREFIXES } from "./keys";
import type { Parts } from "./parts";
import { sameContent } from "./sameness";
import { caseOf, instantAfter } from "./storedCase";
import type { PastVersion } from "./types";

// In each edit the case's own key decides: history is written before it, and only upkeep after it.

function keep({ records, history }: Parts, record: Case): PastVersion {
  const versions = history.including(record);
  records.write(PREFIXES.history + record.id, versions);
  return versions[0];
}

function put(parts: Parts, record: Case): Case {
  const previous = parts.cases.get(record.id);
  // A save that changes nothing must not push a real version out of the history.
  const replaces = previous !== undefined && !sameContent(previous, record);
  if (replaces) keep(parts, previous);
  parts.records.write(PREFIXES.case + record.id, record);
  parts.cases.accept([record], []);
  parts.history.note(record.id, replaces);
  parts.reminder.add(1);
  return record;
}

function existing(parts: Parts, id: string): Case {
  const record = parts.cases.get(id);
  if (!record) throw new Error(`There is no case ${id}`);
  return record;
}

export function saveCase(parts: Parts, id: string | null, content: CaseContent): Case {
  const caseId = id === null || isReservedId(id) ? newCaseId() : id;
  const previous = parts.cases.get(caseId) ?? parts.history.versionsOf(caseId)[0]?.record;
  const updatedAt = instantAfter(previous?.updatedAt, parts.now());
  const createdAt = previous?.createdAt ?? updatedAt;
  return put(parts, caseOf(content, { id: caseId, createdAt, updatedAt }));
}

export function setStatus(parts: Parts, id: string, status: Status): void {
  saveCase(parts, id, { ...existing(parts, id), status });
}

export function deleteCase(parts: Parts, id: string): PastVersion {
  const version = keep(parts, existing(parts, id));
  parts.records.remove(PREFIXES.case + id);
  parts.cases.accept([], [id]);
  parts.history.note(id, true);
  return version;
}

/** A deleted case comes back exactly as it was. Over a present case, a restore is an edit. */
export function restore(parts: Parts, { record }: PastVersion): Case {
  return parts.cases.get(record.id) ? saveCase(parts, record.id, record) : put(parts, record);
}
