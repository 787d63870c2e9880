import * as fc from "fast-check";

import { openNotebook } from "@/core/notebook/notebook";

import storeV1 from "../../fixtures/store-v1.json";
import { makeCase } from "../../support/cases";
import { createMemoryStore, storeWithCases } from "../../support/memoryStore";
import { backupText, importInto, launch, titlesIn } from "../../support/notebooks";

const [whole, hurt] = [makeCase({ title: "Whole" }), makeCase({ title: "Hurt" })];
const hurtKey = `case:${hurt.id}`;
const hurtWith = (fields) => JSON.stringify({ ...hurt, ...fields });

function storeWith(key, text) {
  const store = storeWithCases([whole]);
  store.set(key, text);
  return store;
}

test.each([
  [hurtKey, hurtWith({}).slice(0, 80)],
  [hurtKey, "null"],
  [hurtKey, hurtWith({ symptoms: [1] })],
  [hurtKey, hurtWith({ dateSeen: "2026-02-31" })],
  [hurtKey, hurtWith({ updatedAt: "yesterday" })],
  [hurtKey, hurtWith({ id: whole.id })],
  [`history:${whole.id}`, '[{"keptAt":'],
  [`study:${whole.id}`, "{}"],
  ["settings", '{"noticeAcc'],
  ["synonyms", '[{"terms":["a","b"'],
  ["draft", '{"values":{"title":"Half a th'],
])("damaged %s is set aside and reported until the user discards it", (key, text) => {
  const store = storeWith(key, text);
  launch(store);
  const notebook = launch(store);
  expect(notebook.getState()).toMatchObject({ cases: [whole], damaged: [{ key, text }] });
  expect(store.getString(key)).toBeUndefined();
  notebook.discardDamaged();
  expect([notebook.getState().damaged, launch(store).getState().damaged]).toEqual([[], []]);
});

test("a full store still launches, and its damaged text survives an import over it", () => {
  const store = storeWith(hurtKey, "{cut");
  store.full = true;
  const notebook = launch(store);
  expect(notebook.getState().damaged).toEqual([{ key: hurtKey, text: "{cut" }]);
  store.full = false;
  importInto(notebook, backupText([hurt]));
  const relaunched = launch(store);
  expect(titlesIn(relaunched)).toEqual(["Hurt", "Whole"]);
  expect(relaunched.getState().damaged).toEqual([{ key: hurtKey, text: "{cut" }]);
});

test("a save before loading has ended does not write over damaged text", () => {
  const store = storeWith("synonyms", "[cut");
  openNotebook(store).saveSynonymGroup(null, ["down", "recumbent"]);
  expect(launch(store).getState()).toMatchObject({
    synonymGroups: [{ terms: ["down", "recumbent"] }],
    damaged: [{ key: "synonyms", text: "[cut" }],
  });
});

test("whatever one key holds, the launch goes on and finds every other case", () => {
  const keys = fc.constantFrom(...Object.keys(storeV1), "batch", "batch:0", "damaged:x");
  const ids = JSON.parse(storeV1["case:ids"]);
  const launches = fc.property(keys, fc.oneof(fc.json(), fc.string()), (key, text) => {
    const { cases } = launch(
      createMemoryStore(Object.entries({ ...storeV1, [key]: text })),
    ).getState();
    expect(cases.map(({ id }) => id)).toEqual(ids.filter((id) => `case:${id}` !== key));
  });
  fc.assert(launches, { seed: 4, numRuns: 1000 });
});
