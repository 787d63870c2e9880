import { applyImport } from "@/core/import/apply";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { storeWithCases } from "../../support/memoryStore";
import {
  backupText,
  importInto,
  launch,
  preview,
  PROGRESS,
  titlesIn,
} from "../../support/notebooks";

const updatedAt = "2026-03-01T12:00:00.000Z";
const local = ["Stays", "Goes", "Same"].map((title) => makeCase({ title, updatedAt }));
const [stays, goes, same] = local;
const file = backupText([
  { ...stays, title: "Older", updatedAt: "2026-03-01T13:00:00+02:00" },
  { ...goes, title: "Newer", updatedAt: "2026-03-01T11:00:00-02:00" },
  same,
  makeCase({ title: "Fresh" }),
]);
const open = () => launch(storeWithCases(local));

test.each([
  ["keepNewer", { keptLocal: 1, replaced: 1 }, "Fresh,Newer,Same,Stays"],
  [
    "keepBoth",
    { keptBoth: 3, identical: 0 },
    "Fresh,Goes,Newer (imported),Older (imported),Same,Same (imported),Stays",
  ],
  ["keepLocal", { keptLocal: 2 }, "Fresh,Goes,Same,Stays"],
])("%s settles each conflict, and Undo puts everything back", (rule, counts, titles) => {
  const notebook = open();
  const result = importInto(notebook, file, rule);
  const none = { keptLocal: 0, replaced: 0, keptBoth: 0, skipped: 0 };
  expect(result.counts).toEqual({ ...none, added: 1, identical: 1, ...counts });
  expect(titlesIn(notebook).sort().join()).toBe(titles);
  runAtOnce(result.undo());
  expect(new Set(notebook.getState().cases)).toEqual(new Set(local));
  expect(notebook.getState()).toMatchObject({ deleted: [], hasHistory: false });
});

test("“(imported)” never pushes a title past 120 characters, or splits an emoji", () => {
  const notebook = open();
  importInto(notebook, backupText([{ ...same, title: "🐈".repeat(120) }]), "keepBoth");
  expect(titlesIn(notebook)).toContain(`${"🐈".repeat(108)}… (imported)`);
});

test("a case that does not say when it was updated never replaces one", () => {
  const undated = { id: same.id, title: "Undated" };
  expect(importInto(open(), backupText([undated])).counts.keptLocal).toBe(1);
});

test("a case edited while the preview was open is not replaced", () => {
  const notebook = open();
  const plan = preview(notebook, file);
  notebook.saveCase(goes.id, { ...goes, title: "Edited" });
  expect(runAtOnce(applyImport(notebook, plan, "keepNewer")).counts.replaced).toBe(0);
  expect(notebook.getCase(goes.id).title).toBe("Edited");
});

test("synonym groups merge without duplicates, and broken ones are counted", () => {
  const notebook = open();
  notebook.saveSynonymGroup(null, ["Down", "recumbent"]);
  const [{ id }] = notebook.getState().synonymGroups;
  const synonymGroups = [
    { id: "other", terms: ["Recumbent", "down"] },
    { id, terms: ["scour", "squitters"] },
    { terms: ["squitters", "scour"] },
    { id: "lonely", terms: ["alone"] },
  ];
  const text = backupText([], { synonymGroups });
  expect(preview(notebook, text)).toMatchObject({ newSynonymGroups: 1, skippedGroups: 1 });
  importInto(notebook, text);
  expect(notebook.getState().synonymGroups).toEqual([
    { id, terms: ["Down", "recumbent"], builtIn: false },
    { id: expect.not.stringMatching(id), terms: ["scour", "squitters"], builtIn: false },
  ]);
});

test("study progress is taken from a backup only where its review is the later one", () => {
  const notebook = open();
  for (const { id } of local) notebook.recordStudy(id, PROGRESS);
  const later = { ...PROGRESS, reviewedAt: "2026-06-10T09:00:00-05:00" };
  const earlier = { ...PROGRESS, reviewedAt: "2026-06-10T11:00:00+05:00" };
  const study = { [stays.id]: later, [goes.id]: earlier, [same.id]: "broken" };
  importInto(notebook, backupText(local, { study }));
  expect([...notebook.getState().study.values()]).toEqual([later, PROGRESS, PROGRESS]);
});
