import { animalOf } from "@/core/case/animal";
import { differs, editCase, editDraft, editNewCase, latestDayFor } from "@/core/case/editing";
import { checkForm } from "@/core/case/form";
import { renamedCases } from "@/core/library/rename";
import { openNotebook } from "@/core/notebook/notebook";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { storeWithCases } from "../../support/memoryStore";

test("a draft says when a rename has changed its case since", () => {
  const record = makeCase({ species: "Canine" });
  const notebook = openNotebook(storeWithCases([record]), () => new Date("2026-06-02"));
  const draft = {
    caseId: record.id,
    values: editCase(record).form,
    savedAt: "2026-06-01T00:00:00.000Z",
  };
  expect(editDraft(draft, notebook).caveat).toBeUndefined();
  runAtOnce(notebook.applyBatch({ cases: renamedCases([record], "species", "Canine", "Dog") }));
  expect(editDraft(draft, notebook).caveat).toBe("changed");
});

test("a saved date that has become tomorrow does not block an edit, but a later one does", () => {
  const editing = editCase(makeCase({ dateSeen: "2027-01-08" }));
  const latest = latestDayFor(editing, "2027-01-07");
  expect(checkForm(editing.form, latest).ok).toBe(true);
  expect(checkForm({ ...editing.form, dateSeen: "2027-01-09" }, latest).ok).toBe(false);
});

test.each([
  [{ title: " " }, false],
  [{ diagnostics: [{ id: "a", name: "", result: "" }] }, false],
  [{ pendingChips: { tags: "" } }, false],
  [{ pendingChips: { tags: "e" } }, true],
  [{ weightText: "heavy" }, true],
  [{ dateSeen: null }, true],
])("typing %j into a new case counts as a change: %s", (typed, changed) => {
  const { form } = editNewCase("2027-01-07");
  expect(differs({ ...form, ...typed }, form)).toBe(changed);
});

test.each([
  ["Canine", "dog"],
  ["cattle", "cow"],
  ["Guinea pigs", "hamster"],
  ["Pot-bellied pig", "pig"],
  ["Axolotl", undefined],
])("the species %s is pictured as %s", (species, animal) => {
  expect(animalOf(species)).toBe(animal);
});
