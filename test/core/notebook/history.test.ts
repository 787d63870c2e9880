import { addDays } from "date-fns/addDays";

import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { storeWithCases } from "../../support/memoryStore";
import { content, launch, NOW, PROGRESS } from "../../support/notebooks";

const record = makeCase({ title: "Original" });
const versionTitles = (notebook) => notebook.versionsOf(record.id).map((past) => past.record.title);

test("a deleted case comes back exactly as it was, with its study progress", () => {
  const store = storeWithCases([record]);
  launch(store).recordStudy(record.id, PROGRESS);
  launch(store).deleteCase(record.id);
  const notebook = launch(store, () => addDays(NOW, 29));
  notebook.restore(notebook.getState().deleted[0]);
  expect(notebook.getState()).toMatchObject({ cases: [record], deleted: [], hasHistory: false });
  expect(notebook.getState().study.get(record.id)).toEqual(PROGRESS);
  expect(versionTitles(notebook)).toEqual([]);
});

test("after 30 days nothing of a deleted case is left", () => {
  const store = storeWithCases([record]);
  launch(store).recordStudy(record.id, PROGRESS);
  launch(store).deleteCase(record.id);
  expect(launch(store, () => addDays(NOW, 30)).getState().deleted).toEqual([]);
  expect([...store.data].join()).not.toContain(record.id);
});

test("the latest ten versions are kept, and saving without a change adds none", () => {
  const notebook = launch(storeWithCases([record]));
  for (const title of "abcdefghijkllll") notebook.saveCase(record.id, content({ title }));
  expect(versionTitles(notebook).join("")).toBe("kjihgfedcb");
  expect(new Set(notebook.versionsOf(record.id).map((past) => past.keptAt)).size).toBe(10);
});

test("restoring a version is an edit, so it can be taken back too", () => {
  const notebook = launch(storeWithCases([record]));
  const edited = notebook.saveCase(record.id, content({ title: "Edited" }));
  const restored = notebook.restore(notebook.versionsOf(record.id)[0]);
  expect(restored.title).toBe("Original");
  expect(restored.updatedAt > edited.updatedAt).toBe(true);
  expect(versionTitles(notebook)[0]).toBe("Edited");
});

test("history can be emptied when storage is full", () => {
  const other = makeCase();
  const store = storeWithCases([record, other]);
  launch(store).deleteCase(other.id);
  launch(store).setStatus(record.id, "closed");
  store.full = true;
  const notebook = launch(store);
  runAtOnce(notebook.emptyHistory());
  expect(notebook.getState()).toMatchObject({ deleted: [], hasHistory: false, total: 1 });
  expect(store.getAllKeys().join()).not.toContain("history");
});

test("one version that can't be removed does not keep the others", () => {
  const other = makeCase();
  const store = storeWithCases([record, other]);
  const notebook = launch(store);
  for (const { id } of [record, other]) notebook.deleteCase(id);
  store.beforeWrite = (key) => {
    if (key.endsWith(record.id)) throw new Error("Refused");
  };
  expect(() => runAtOnce(notebook.emptyHistory())).toThrow();
  expect(notebook.getState().deleted).toMatchObject([{ record }]);
});
