import { planBackup } from "@/core/backup/planBackup";
import { writeBackup } from "@/core/backup/writeBackup";
import { blankContent } from "@/core/case/case";
import { applyImport } from "@/core/import/apply";
import { openNotebook } from "@/core/notebook/notebook";
import { runAtOnce } from "@/core/work/job";

import { createMemoryStore } from "./memoryStore";

export const NOW = new Date(2026, 5, 15, 12);

export const PROGRESS = {
  dueAt: "2026-06-20T10:00:00.000Z",
  reviewedAt: "2026-06-10T10:00:00.000Z",
  stability: 9.5,
  difficulty: 4.25,
  reviews: 3,
  lapses: 1,
};

export const content = (fields) => ({ ...blankContent(), ...fields });

export const titlesIn = (notebook) => notebook.getState().cases.map((record) => record.title);

/** Opens the notebook and lets it finish loading. */
export function launch(store = createMemoryStore(), now = () => NOW) {
  const notebook = openNotebook(store, now);
  runAtOnce(notebook.load());
  return notebook;
}

export function backupText(cases, rest = {}) {
  const exportedAt = "2026-06-01T09:00:00.000Z";
  const file = { format: "case-notebook-backup", schemaVersion: 1, exportedAt, cases };
  return JSON.stringify({ ...file, synonymGroups: [], ...rest });
}

export const preview = (notebook, file) => runAtOnce(planBackup(notebook, Buffer.from(file), NOW));

export function importInto(notebook, file, rule = "keepNewer") {
  return runAtOnce(applyImport(notebook, preview(notebook, file), rule));
}

export function exportsOf(notebook, maxBytes = undefined) {
  return runAtOnce(writeBackup(notebook, NOW, maxBytes)).map(({ name, chunks }) => ({
    name,
    bytes: Buffer.concat(chunks.map((chunk) => Buffer.from(chunk))),
  }));
}
