import * as fc from "fast-check";

import { keyOf, SEXES, STATUSES } from "@/core/case/case";

import { makeCase } from "../../support/cases";
import { createMemoryStore, storeWithCases } from "../../support/memoryStore";
import { exportsOf, importInto, launch, NOW, PROGRESS } from "../../support/notebooks";

const awkward = fc.constantFrom(
  "\uD83D",
  "\uDC08",
  "\uFEFF",
  "\0",
  "\u2028",
  "\r\n",
  '"',
  "\\",
  "},{",
);
const unit = fc.oneof(fc.string({ unit: "binary", minLength: 1, maxLength: 1 }), awkward);
const text = fc.string({ unit });
const filled = text.filter((value) => value.trim() !== "");
const chips = fc.uniqueArray(filled, { selector: keyOf, maxLength: 3 });
const instant = fc
  .date({ min: new Date(0), max: NOW, noInvalidDate: true })
  .map((date) => date.toISOString());
const textFields =
  "patientName species breed age complaint history examFindings treatmentPlan outcome lessonsLearned";

const anyCase = fc
  .record({
    ...Object.fromEntries(textFields.split(" ").map((field) => [field, text])),
    title: filled,
    dateSeen: fc.option(instant.map((value) => value.slice(0, 10))),
    status: fc.constantFrom(...STATUSES),
    sex: fc.constantFrom(...SEXES),
    weightKg: fc.option(fc.double({ min: 0, max: 2000, noNaN: true })),
    diagnostics: fc.uniqueArray(fc.record({ id: fc.uuid(), name: filled, result: text }), {
      selector: (row) => row.id,
      maxLength: 3,
    }),
    symptoms: chips,
    diagnoses: chips,
    differentials: chips,
    tags: chips,
    createdAt: instant,
    updatedAt: instant,
  })
  .map((fields) => makeCase(fields));

function whatTravels(notebook) {
  const { cases, synonymGroups, study } = notebook.getState();
  const byId = Object.fromEntries(cases.map((record) => [record.id, record]));
  return { byId, synonymGroups, study: Object.fromEntries(study) };
}

function moveToNewPhone(files) {
  const store = createMemoryStore();
  for (const { bytes } of files) importInto(launch(store), bytes);
  return launch(store);
}

const cases = fc.sample(anyCase, { seed: 4, numRuns: 2000 });
const notebook = launch(storeWithCases(cases));
notebook.saveSynonymGroup(null, ["β-blocker", "🐈", "猫"]);
for (const { id } of cases.slice(0, 200)) notebook.recordStudy(id, PROGRESS);

test("export then import gives back every field of 2,000 cases in any Unicode", () => {
  const files = exportsOf(notebook);
  expect(files.map(({ name }) => name)).toEqual(["caseburrow-backup-2026-06-15.json"]);
  const moved = moveToNewPhone(files);
  expect(cases.map(({ id }) => moved.getCase(id))).toEqual(cases);
  expect(whatTravels(moved)).toEqual(whatTravels(notebook));
});

test("a notebook too large for one file becomes several complete ones, measured in bytes", () => {
  const limit = 400_000;
  const files = exportsOf(notebook, limit);
  expect(files[1].name).toBe(`caseburrow-backup-2026-06-15-2-of-${files.length}.json`);
  expect(files[0].bytes.length).toBeGreaterThan(0.98 * limit);
  for (const { bytes } of files) {
    expect(bytes.length).toBeLessThanOrEqual(limit);
    expect(JSON.parse(bytes)).toMatchObject({ schemaVersion: 1, synonymGroups: { length: 1 } });
  }
  expect(whatTravels(moveToNewPhone(files.reverse()))).toEqual(whatTravels(notebook));
});

test("an empty notebook exports a backup that imports", () => {
  expect(moveToNewPhone(exportsOf(launch())).getState().total).toBe(0);
});
