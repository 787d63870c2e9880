// The fixtures are what version 1 wrote. Never edit them: every release must open them whole.
import { readFileSync } from "node:fs";

import storeV1 from "../../fixtures/store-v1.json";
import { createMemoryStore } from "../../support/memoryStore";
import { importInto, launch } from "../../support/notebooks";

const bytes = readFileSync(require.resolve("../../fixtures/backup-v1.json"));
const { cases, synonymGroups, study } = JSON.parse(bytes);
const shared = { cases, synonymGroups, study: new Map(Object.entries(study)), total: 3 };

test("a version 1 backup imports whole", () => {
  const notebook = launch();
  importInto(notebook, bytes);
  expect(notebook.getState()).toMatchObject(shared);
});

test("a version 1 store opens whole", () => {
  const notebook = launch(createMemoryStore(Object.entries(storeV1)));
  expect(notebook.getState()).toMatchObject({
    ...shared,
    settings: { noticeAccepted: true, librarySort: "title", recentSearches: ["milk fever"] },
    draft: { caseId: null, values: { title: "Half-written", weightText: "4,5" } },
    deleted: [{ record: { title: "Entered twice" } }],
    damaged: [],
  });
  expect(notebook.versionsOf(cases[0].id)).toMatchObject([{ record: { status: "open" } }]);
});
