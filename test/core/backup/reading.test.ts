import { readBytes } from "@/core/import/fileText";
import { MAX_FILE_BYTES } from "@/core/platform/fileGateway";

import { makeCase } from "../../support/cases";
import { createMemoryFiles } from "../../support/memoryFiles";
import { backupText, importInto, launch, preview, titlesIn } from "../../support/notebooks";

const record = makeCase({
  title: "Café cat, 38.5 °C",
  dateSeen: "2026-01-01",
  weightKg: 4.5,
  diagnostics: [{ id: "row", name: "PCV", result: "" }],
  createdAt: "2026-01-01T10:00:00.000Z",
  updatedAt: "2026-01-01T10:00:00.000Z",
});
const clean = backupText([record]);
const withFields = (fields) => backupText([{ ...record, ...fields }]);
const reversed = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value;

function casesFrom(file) {
  const notebook = launch();
  importInto(notebook, file);
  return notebook.getState().cases;
}

test.each([
  ["a BOM", `\uFEFF${clean}`],
  ["indentation and CRLF", JSON.stringify(JSON.parse(clean), null, "\t").replace(/\n/g, "\r\n")],
  ["reordered keys", JSON.stringify(JSON.parse(clean), reversed)],
  ["unknown keys", backupText([{ ...record, colour: "tabby" }], { app: { cases: [1] } })],
  ["missing optional fields", clean.replace(/"\w+":(""|\[\]|null|"open"|"unknown"),/g, "")],
  ["null for blank fields", clean.replace(/:(""|\[\])/g, ":null")],
  ["a timestamp with an offset", withFields({ updatedAt: "2026-01-01T15:30:00+05:30" })],
  [
    "a timestamp as Python writes it",
    withFields({ createdAt: "2026-01-01 10:00:00.000000+00:00" }),
  ],
  ["only one timestamp", withFields({ createdAt: undefined })],
  ["a time after the date seen", withFields({ dateSeen: "2026-01-01T00:00:00+01:00" })],
  ["a weight written as text", withFields({ weightKg: "4.5" })],
  ["a stale speciesKey", withFields({ speciesKey: "dog" })],
])("a backup with %s gives the same case as a clean one", (_, file) => {
  expect(casesFrom(file)).toEqual([record]);
});

test.each([
  ["empty", " \n"],
  ["notJson", "Shopping: hay, straw"],
  ["notJson", `${clean} and more`],
  ["notJson", "{\\rtf1\\ansi notes"],
  ["cutOff", clean.slice(0, -1)],
  ["cutOff", clean.slice(0, clean.indexOf("cat"))],
  ["cutOff", Buffer.from(clean).subarray(0, clean.indexOf("é") + 1)],
  ["notUtf8", Buffer.from(clean, "latin1")],
  ["notUtf8", Buffer.from(`\uFEFF${clean}`, "utf16le")],
  ["wrongFormat", "[]"],
  ["wrongFormat", backupText([], { format: "other" })],
  ["incomplete", backupText(undefined)],
  ["incomplete", backupText([], { schemaVersion: undefined })],
  ["newerVersion", backupText("in another shape", { schemaVersion: 2 })],
])("a file is refused with its cause: %s", (code, file) => {
  expect(() => preview(launch(), file)).toThrow(expect.objectContaining({ code }));
});

test("a file over 50 MB is refused unread, or as soon as its size is known", async () => {
  const files = createMemoryFiles();
  const stated = files.offer("big.json", "", MAX_FILE_BYTES + 1);
  await expect(readBytes(files, stated)).rejects.toMatchObject({ code: "tooLarge" });
  expect(files.reads).toBe(0);
  const streamed = { read: async () => new Uint8Array(MAX_FILE_BYTES + 1) };
  await expect(readBytes(streamed, { size: 0 })).rejects.toMatchObject({ code: "tooLarge" });
  await expect(readBytes(files, { size: 1 })).rejects.toMatchObject({ code: "unreadable" });
});

test("each invalid case is skipped with its place and reason, and tomorrow is not invalid", () => {
  const file = backupText([
    makeCase({ title: " " }),
    makeCase({ title: "Flew west", dateSeen: "2026-06-16" }),
    makeCase({ title: "Next week", dateSeen: "2026-06-17" }),
    makeCase({ title: "Whale", weightKg: 2001 }),
    makeCase({ title: "When", updatedAt: "2026-02-30T10:00:00Z" }),
    null,
  ]);
  expect(preview(launch(), file).incoming).toMatchObject({
    candidates: [{ position: 2 }],
    skipped: [
      { position: 1, title: "", problem: { code: "titleMissing" } },
      { position: 3, title: "Next week", problem: { code: "dateInFuture" } },
      { position: 4, title: "Whale", problem: { code: "weightOutOfRange" } },
      { position: 5, title: "When", problem: { code: "badTimestamp" } },
      { position: 6, title: "", problem: { code: "notACase" } },
    ],
  });
});

test("cases with unusable ids import once, however often the file is imported", () => {
  const ids = ["ids", "__proto__", 7, undefined, "../../../../../../../"];
  const file = backupText(ids.map((id) => makeCase({ id, title: `Was ${id}` })));
  const notebook = launch();
  expect(importInto(notebook, file).counts.added).toBe(5);
  expect(importInto(notebook, file).counts).toMatchObject({ added: 0, identical: 5 });
  for (const { id } of notebook.getState().cases) expect(id).toMatch(/^\w{21}$/);
});

test("of cases that share an id, the latest keeps it and none that differs is lost", () => {
  const older = { ...record, title: "Older", updatedAt: "2025-01-01T00:00:00.000Z" };
  const file = backupText([older, record, record, older]);
  const notebook = launch();
  expect(importInto(notebook, file).counts).toMatchObject({ added: 2, skipped: 2 });
  expect(importInto(notebook, file).counts.added).toBe(0);
  expect(notebook.getCase(record.id)).toEqual(record);
  expect(titlesIn(notebook)).toEqual([record.title, "Older (imported)"]);
});

test("diagnostic rows without an id of their own get one", () => {
  const rows = [{ name: "PCV" }, { id: "same", name: "TP" }, { id: "same", name: "Urea" }];
  const [{ diagnostics }] = casesFrom(withFields({ diagnostics: rows }));
  expect(new Set(diagnostics.map(({ id }) => id)).size).toBe(3);
});
