import { dayOf } from "../case/day";
import type { Notebook } from "../notebook/types";
import { MAX_FILE_BYTES, type OutgoingFile } from "../platform/fileGateway";
import { stage, type Job } from "../work/job";
import { eachInSteps } from "../work/steps";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./format";

const CHUNK_CHARS = 256 * 1024;

interface Part {
  cases: string[];
  study: string[];
  bytes: number;
}

/** Adds one item of a JSON list or object, on a line of its own. */
function addLine(chunks: string[], line: string): void {
  const last = chunks.pop();
  if (last === undefined) chunks.push(`\n${line}`);
  else if (last.length < CHUNK_CHARS) chunks.push(`${last},\n${line}`);
  else chunks.push(last, `,\n${line}`);
}

/** One file, or several complete ones where a single file would be too large to import. */
export function* writeBackup(
  notebook: Notebook,
  now: Date,
  maxBytes = MAX_FILE_BYTES,
): Job<OutgoingFile[]> {
  yield* stage(notebook.load(), 0, 0);
  const { cases, synonymGroups, study } = notebook.getState();
  const encoder = new TextEncoder();
  const tags = { format: BACKUP_FORMAT, schemaVersion: BACKUP_VERSION, exportedAt: now };
  const head = `${JSON.stringify(tags).slice(0, -1)},"cases":[`;
  const middle = `\n],"synonymGroups":${JSON.stringify(synonymGroups)},"study":{`;
  const tail = "\n}}\n";
  const frameBytes = encoder.encode(head + middle + tail).length;

  let part: Part = { cases: [], study: [], bytes: frameBytes };
  const parts = [part];
  yield* eachInSteps(cases, (record) => {
    const progress = study.get(record.id);
    const caseLine = JSON.stringify(record);
    const studyLine = progress ? `${JSON.stringify(record.id)}:${JSON.stringify(progress)}` : "";
    const bytes = encoder.encode(`,\n${caseLine},\n${studyLine}`).length;
    if (part.cases.length > 0 && part.bytes + bytes > maxBytes) {
      parts.push((part = { cases: [], study: [], bytes: frameBytes }));
    }
    part.bytes += bytes;
    addLine(part.cases, caseLine);
    if (progress) addLine(part.study, studyLine);
  });

  return parts.map((each, index) => {
    const numbering = parts.length > 1 ? `-${index + 1}-of-${parts.length}` : "";
    return {
      name: `caseburrow-backup-${dayOf(now)}${numbering}.json`,
      mimeType: "application/json",
      chunks: [head, ...each.cases, middle, ...each.study, tail],
    };
  });
}
