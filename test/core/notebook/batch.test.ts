import { openNotebook } from "@/core/notebook/notebook";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { createMemoryStore, storeWithCases } from "../../support/memoryStore";
import { launch, NOW, PROGRESS } from "../../support/notebooks";

const canines = Array.from({ length: 40 }, () => makeCase({ species: "Canine" }));
const dogs = canines.map((record) => ({ ...record, species: "Dog", speciesKey: "dog" }));

function speciesIn(notebook) {
  const counts = {};
  for (const { species } of notebook.getState().cases) counts[species] = (counts[species] ?? 0) + 1;
  return counts;
}

const afterAKill = (store) => launch(createMemoryStore(store.data));

test("Undo takes back a rename that kept updatedAt, but leaves cases changed since", () => {
  const store = storeWithCases(canines);
  const notebook = launch(store);
  const receipt = runAtOnce(notebook.applyBatch({ cases: dogs }));
  expect(notebook.versionsOf(dogs[5].id)).toMatchObject([{ record: canines[5] }]);
  notebook.setStatus(dogs[0].id, "closed");
  notebook.deleteCase(dogs[1].id);
  runAtOnce(notebook.applyBatch({ cases: [{ ...dogs[2], tags: ["Renamed again"] }] }));

  expect(runAtOnce(receipt.undo())).toEqual({ undone: 37, leftAlone: 3 });
  expect(speciesIn(afterAKill(store))).toEqual({ Canine: 37, Dog: 2 });
  expect(notebook.versionsOf(dogs[5].id)).toEqual([]);
  expect(store.getAllKeys().join()).not.toContain("batch");
});

test("a save and a delete at any moment of a batch outlast it, and outlast a kill", () => {
  for (let steps = 0; steps < 50; steps += 1) {
    const store = storeWithCases(canines);
    const notebook = launch(store);
    const renaming = notebook.applyBatch({ cases: dogs });
    for (let step = 0; step < steps; step += 1) renaming.next();
    notebook.saveCase(canines[3].id, { ...canines[3], species: "Wolf" });
    notebook.deleteCase(canines[20].id);
    do expect(speciesIn(afterAKill(store))).toEqual(speciesIn(notebook));
    while (!renaming.next().done);
    expect(speciesIn(notebook)).toEqual({ Dog: 38, Wolf: 1 });
    expect(afterAKill(store).getState()).toEqual(notebook.getState());
  }
});

test("two batches begun before loading has ended run one after the other", () => {
  const store = storeWithCases(canines);
  const notebook = openNotebook(store, () => NOW);
  const cats = Array.from({ length: 40 }, () => makeCase({ species: "Cat" }));
  let jobs = [notebook.load(), ...[dogs, cats].map((cases) => notebook.applyBatch({ cases }))];
  while (jobs.length > 0) {
    jobs = jobs.reverse().filter((job) => !job.next().done);
    for (const count of Object.values(speciesIn(afterAKill(store)))) expect(count).toBe(40);
  }
  expect(speciesIn(notebook)).toEqual({ Dog: 40, Cat: 40 });
});

test("a batch that a full store will not roll back stays unseen, and a later save holds", () => {
  const store = storeWithCases(canines);
  store.beforeWrite = (key) => void (store.full ||= key === `case:${dogs[30].id}`);
  expect(() => runAtOnce(launch(store).applyBatch({ cases: dogs }))).toThrow();
  const notebook = launch(store);
  expect(speciesIn(notebook)).toEqual({ Canine: 40 });

  Object.assign(store, { full: false, beforeWrite() {} });
  notebook.saveCase(canines[0].id, { ...canines[0], species: "Wolf" });
  expect(speciesIn(launch(store))).toEqual({ Canine: 39, Wolf: 1 });
  expect([...store.data].join()).not.toContain("Dog");
});

test("cases, synonym groups and study progress arrive together, and are undone together", () => {
  const change = {
    cases: dogs.slice(0, 2),
    synonymGroups: [{ id: "group", terms: ["down", "recumbent"], builtIn: false }],
    study: new Map([[dogs[0].id, PROGRESS]]),
  };
  const seen = new Set();
  for (let lastWrite = 0; lastWrite < 40; lastWrite += 1) {
    const store = storeWithCases(canines);
    const notebook = launch(store);
    let writes = 0;
    store.beforeWrite = () => {
      if (writes++ >= lastWrite) throw new Error("Killed");
    };
    let expected = [undefined, 0, 0];
    try {
      const receipt = runAtOnce(notebook.applyBatch(change));
      expected = [2, 1, 1];
      runAtOnce(receipt.undo());
      expected = [undefined, 0, 0];
      seen.add("undone");
    } catch {
      seen.add(expected[0] ? "applied" : "refused");
    }
    const relaunched = afterAKill(store);
    const { synonymGroups, study } = relaunched.getState();
    expect([speciesIn(relaunched).Dog, synonymGroups.length, study.size]).toEqual(expected);
  }
  expect([...seen]).toEqual(["refused", "applied", "undone"]);
});
