import { createSearchEngine } from "@/core/search/engine";

import { makeCase } from "../../support/cases";

export function engineWith(cases) {
  const engine = createSearchEngine();
  cases.forEach((record) => engine.put(record));
  return engine;
}

/** One case for each note, which is its exam findings. Later notes are newer, and so win ties. */
export const notebookOf = (...notes) =>
  engineWith(notes.map((examFindings) => makeCase({ examFindings })));

/** The notes that a query finds, best first. */
export const found = (query, ...notes) =>
  notebookOf(...notes)
    .search(query)
    .top(Infinity)
    .map((hit) => hit.record.examFindings);

/** Each note's score for a query, in the notes' order: 0 where it is not shown. */
export function scores(query, ...notes) {
  const hits = notebookOf(...notes)
    .search(query)
    .top(Infinity);
  return notes.map((note) => hits.find((hit) => hit.record.examFindings === note)?.score ?? 0);
}

/** Runs as text, with [matches] and {denied matches}. */
export const written = (runs) =>
  runs
    .map(({ text, mark }) => ({ match: `[${text}]`, denied: `{${text}}` })[mark] ?? text)
    .join("");
