import { formOf } from "@/core/case/form";
import { NewerStoreError, openNotebook } from "@/core/notebook/notebook";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { createMemoryEraser, createMemoryStore, storeWithCases } from "../../support/memoryStore";
import { content, launch, NOW, PROGRESS, titlesIn } from "../../support/notebooks";

const many = (length) => Array.from({ length }, (_, n) => makeCase({ title: `Case ${n}` }));

describe("launching", () => {
  test("reads no more for Home at 5,000 cases than at 50, and writes nothing", () => {
    const readsAt = (count) => {
      const store = storeWithCases(many(count));
      const reads = jest.spyOn(store, "getString");
      store.getAllKeys = store.beforeWrite = () => expect("this call").toBe("not made");
      const state = openNotebook(store).getState();
      expect(state).toMatchObject({ total: count, loaded: false, cases: { length: 10 } });
      expect(state.cases[0].title).toBe(`Case ${count - 1}`);
      return reads.mock.calls.length;
    };
    expect(readsAt(5000)).toBe(readsAt(50));
  });

  test.each([
    ["is missing", undefined],
    ["is cut off", '["case'],
    ["names a case that is gone, and is not all text", '["gone", 7, null, {}, "ids", "gone"]'],
  ])("mends an id list that %s", (_, list) => {
    const cases = many(30);
    const store = storeWithCases(cases);
    if (list) store.set("case:ids", list);
    else store.delete("case:ids");
    const latestFirst = [...cases].reverse();
    expect(launch(store).getState()).toMatchObject({ cases: latestFirst, total: 30, damaged: [] });
    expect(JSON.parse(store.getString("case:ids"))).toEqual(latestFirst.map(({ id }) => id));
  });

  test("keeps what is saved and deleted at any moment of loading", () => {
    const cases = many(60);
    for (let steps = 0; steps < 12; steps += 1) {
      const store = storeWithCases(cases);
      const notebook = openNotebook(store, () => NOW);
      const loading = notebook.load();
      for (let step = 0; step < steps; step += 1) loading.next();
      notebook.saveCase(cases[20].id, content({ title: "Edited" }));
      notebook.saveCase(null, content({ title: "New" }));
      notebook.deleteCase(cases[30].id);
      notebook.restore(notebook.deleteCase(cases[0].id));
      expect(notebook.getState().total).toBe(60);
      runAtOnce(loading);

      const others = cases.filter((_, n) => n !== 20 && n !== 30).map(({ title }) => title);
      expect(titlesIn(notebook)).toEqual(["New", "Edited", ...others.reverse()]);
      expect(titlesIn(launch(store))).toEqual(titlesIn(notebook));
    }
  });

  test("leaves a store from a newer version untouched", () => {
    const entries = [
      ["settings", '{"schemaVersion":2}'],
      ["case:x", "another shape"],
    ];
    const store = createMemoryStore(entries);
    expect(() => openNotebook(store)).toThrow(NewerStoreError);
    expect([...store.data]).toEqual(entries);
  });
});

describe("saving", () => {
  test("moves updatedAt on even when the clock has gone back", () => {
    let now = NOW;
    const notebook = launch(undefined, () => now);
    const first = notebook.saveCase(null, content({ title: "Colic", species: " Horse" }));
    now = new Date(2020, 0, 1);
    notebook.setStatus(first.id, "closed");
    const second = notebook.getCase(first.id);
    expect(first).toMatchObject({ id: expect.stringMatching(/^.{21}$/), speciesKey: "horse" });
    expect(second.createdAt).toBe(first.createdAt);
    expect(second.updatedAt > first.updatedAt).toBe(true);
  });

  test("brings back the case of a draft that outlived it", () => {
    const record = makeCase();
    const notebook = launch(storeWithCases([record]));
    notebook.deleteCase(record.id);
    const saved = notebook.saveCase(record.id, content({ title: "From the draft" }));
    expect(saved).toMatchObject({ id: record.id, createdAt: record.createdAt });
    expect(notebook.getState()).toMatchObject({ cases: [saved], deleted: [] });
  });

  test("never takes the id list for a case", () => {
    const store = storeWithCases([makeCase()]);
    const notebook = openNotebook(store);
    expect(notebook.getCase("ids")).toBeUndefined();
    expect(notebook.saveCase("ids", content({ title: "Linked" })).id).toHaveLength(21);
    expect(launch(store).getState()).toMatchObject({ total: 2, damaged: [] });
  });

  test("tells of the case that changed, and leaves the rest of the state the same objects", () => {
    const notebook = launch(storeWithCases(many(3)));
    const told = [];
    notebook.onCaseChange((...change) => told.push(change));
    const before = notebook.getState();
    const saved = notebook.saveCase(null, content({ title: "New" }));
    const changed = Object.keys(before).filter((key) => before[key] !== notebook.getState()[key]);
    expect(changed).toEqual(["cases", "total"]);
    expect(told).toEqual([[saved.id, saved]]);
  });

  test.each([
    ["a draft", (notebook) => notebook.saveDraft(null, formOf(content({ title: "Draft" })))],
    ["a setting", (notebook) => notebook.updateSettings({ librarySort: "title" })],
    ["a search", (notebook) => notebook.rememberSearch("lame")],
    ["a synonym group", (notebook) => notebook.saveSynonymGroup(null, ["off legs", "down"])],
    ["a review", (notebook) => notebook.recordStudy(notebook.getState().cases[0].id, PROGRESS)],
  ])("%s shows only once it is stored, and is there after a relaunch", (_, write) => {
    const store = storeWithCases(many(1));
    const notebook = launch(store);
    const before = notebook.getState();
    store.full = true;
    expect(() => write(notebook)).toThrow();
    expect(notebook.getState()).toBe(before);
    store.full = false;
    write(notebook);
    expect(notebook.getState()).not.toEqual(before);
    expect(launch(store).getState()).toEqual(notebook.getState());
  });
});

test("the last ten different searches are remembered, latest first", () => {
  const notebook = launch();
  for (const query of [..."abcdefghijkl", " E ", ""]) notebook.rememberSearch(query);
  expect(notebook.getState().settings.recentSearches.join("")).toBe("Elkjihgfdc");
});

test("a draft comes back as a whole form, whatever rules it breaks", () => {
  const typed = { title: "x".repeat(500), weightText: "1,200", pendingChips: { tags: "rot" } };
  const odd = { dateSeen: "soon", history: 7, symptoms: ["Cough", null], diagnostics: [{}] };
  const draft = JSON.stringify({ values: { ...typed, ...odd } });
  expect(launch(createMemoryStore([["draft", draft]])).getState().draft.values).toEqual({
    ...formOf(content({ symptoms: ["Cough"] })),
    ...typed,
    diagnostics: [{ id: expect.any(String), name: "", result: "" }],
  });
});

test("the export reminder comes every 20 changes until there is an export", () => {
  const store = createMemoryStore();
  const notebook = launch(store);
  const reminderAfter = (saves) => {
    for (let n = 0; n < saves; n += 1) notebook.saveCase(null, content({ title: "One more" }));
    return launch(store).getState().exportReminder;
  };
  expect([reminderAfter(19), reminderAfter(1)]).toEqual([null, 20]);
  notebook.dismissExportReminder();
  expect([reminderAfter(19), reminderAfter(1)]).toEqual([null, 40]);
  notebook.markExported();
  expect([reminderAfter(19), reminderAfter(1)]).toEqual([null, 20]);
});

test("Delete all leaves nothing of the user's, even of an import that is still running", () => {
  const store = storeWithCases(many(3));
  const eraser = createMemoryEraser(store);
  const notebook = launch(store);
  notebook.deleteCase(notebook.getState().cases[0].id);
  notebook.rememberSearch("private");
  notebook.saveSynonymGroup(null, ["private", "secret"]);
  notebook.saveDraft(null, formOf(content({ title: "Private" })));
  const importing = notebook.applyBatch({ cases: many(100) });
  importing.next();
  const removed = [];
  notebook.onCaseChange((_, record) => removed.push(record));

  notebook.eraseAll(eraser);
  expect(() => runAtOnce(importing)).toThrow();
  expect(store.getAllKeys()).toEqual(["settings"]);
  expect(notebook.getState()).toEqual(launch(storeWithCases([])).getState());
  expect([removed, eraser.cacheClears]).toEqual([[undefined, undefined], 1]);
});
