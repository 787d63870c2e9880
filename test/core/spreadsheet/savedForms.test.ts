import { unparse } from "papaparse";

import { describeSheetRefusal } from "@/i18n/sheetProblem";

import { importCsv, sheetOf, t } from "../../support/sheets";

const TABLE = [
  ["Date", "Species", "Sex", "Wt (kg)", "Dx", "Notes", "Vet"],
  ["2024-03-15", "Dog", "FS", "28.5", "Cystitis, uroliths", 'Off food\nOwner: "not herself"', "AB"],
  ["2024-04-02", "Guinea pig", "M", "0.35", "Scurvy", "Fed at the café", ""],
  ["2024-11-21", "Horse", "MN", "1200", "Impaction", "Rolling; sweating", "CD"],
];
const csv = (rows, options) => unparse(rows, { newline: "\n", ...options });
const CLEAN = csv(TABLE);
const withColumn = (index, cells) => TABLE.map((row, at) => row.with(index, cells[at]));
const [HEADINGS, ...ROWS] = TABLE;

test("a clean file gives a case for each row", () => {
  const { cases, skipped } = importCsv(CLEAN);
  expect(skipped).toEqual([]);
  expect(cases.map((record) => record.weightKg)).toEqual([28.5, 0.35, 1200]);
  expect(cases[0]).toMatchObject({
    title: "Cystitis, uroliths",
    dateSeen: "2024-03-15",
    species: "Dog",
    sex: "female_spayed",
    diagnoses: ["Cystitis", "uroliths"],
    history: 'Off food\nOwner: "not herself"\n\nVet: AB',
  });
});

test.each(
  Object.entries({
    semicolons: csv(TABLE, { delimiter: ";" }),
    tabs: csv(TABLE, { delimiter: "\t" }),
    "a sep= line": `sep=;\r\n${csv(TABLE, { delimiter: ";" })}`,
    "a space after each comma": csv(TABLE, { delimiter: ", ", quotes: true }),
    "a BOM": `\ufeff${CLEAN}`,
    "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
    "old Mac line ends": csv(TABLE, { newline: "\r" }),
    "mixed line ends": CLEAN.replace("\n", "\r\n"),
    "title rows": `"My cases, 2024"\nName:,Sam\nDate:,2024-12-01\n,,\n${CLEAN}`,
    "group names above the headings": `Visit,Patient,,,Clinical,,Staff\n${CLEAN}`,
    "empty rows": csv([[], HEADINGS, [" "], ROWS[0], ["", "", ""], ROWS[1], ROWS[2], [], []]),
    "empty columns": csv(TABLE.map((row) => ["", ...row, "", ""])),
    "reversed columns": csv(TABLE.map((row) => row.toReversed())),
    "other headings": csv([
      ["VISIT_DATE", "species ", "Gender", "BodyWeight", "Final diagnosis", "notes", "Vet"],
      ...ROWS,
    ]),
    "a row of units": csv(
      withColumn(3, ["Wt", "28500", "350", "1200000"]).toSpliced(1, 0, ["", "", "", "g"]),
    ),
    "decimal commas": csv(withColumn(3, ["Wt", "28,5", "0,35", "1.200"]), { delimiter: ";" }),
    "units in the cells": csv(withColumn(3, ["Weight", "28.5kg", "350 g", "1,200 KG"])),
    "words for sex": csv(withColumn(2, ["Sex", "spayed female", "Boar", "GELDING"])),
    "the day first": csv(withColumn(0, ["Date", "15/03/24", "2/4/24 9:05", "21.11.2024"])),
    "the month first": csv(withColumn(0, ["Date", "3/15/2024 4:30 PM", "4/2/2024", "11/21/2024"])),
    "serial dates": csv(withColumn(0, ["Date", "45366", "45384.75", "45617"])),
    "separate accents and no-break spaces": CLEAN.normalize("NFD").replace("a pig", "a\u00a0pig"),
  }),
)("a file with %s gives the same cases, with the same ids", (_, file) => {
  expect(importCsv(file)).toMatchObject({ cases: importCsv(CLEAN).cases, skipped: [] });
});

test("a long file comes through whole, wherever it is cut into pieces", () => {
  const notes = Array.from(
    { length: 400 },
    (_, n) => `Day ${n}${', "ate"\nwell'.repeat((n * 3) % 400)}`,
  );
  const file = csv([["Species", "Notes"], ...notes.map((note) => ["Cat", note])], {
    newline: "\r\n",
  });
  expect(importCsv(file).cases.map((record) => record.history)).toEqual(notes);
  expect(sheetOf(file).table.rows.at(-1).position).toBe(401);
});

function refusalOf(file) {
  try {
    sheetOf(file);
  } catch (error) {
    return Object.values(describeSheetRefusal(t, error)).join(". ");
  }
}

test.each([
  ["an .xlsx, .ods or .numbers file", "PK\x03\x04\x14\0", /workbook.*"CSV UTF-8"/],
  ["an .xls file", [0xd0, 0xcf, 0x11, 0xe0, 0xa1], /workbook.*"CSV UTF-8"/],
  ["Windows-1252", Buffer.from(CLEAN, "latin1"), /isn't UTF-8.*"CSV UTF-8"/],
  ["UTF-16", Buffer.from(`\ufeff${CLEAN}`, "utf16le"), /isn't UTF-8.*"CSV UTF-8"/],
  ["UTF-16 without a BOM", Buffer.from("Title\nColic", "utf16le"), /isn't UTF-8/],
  ["a backup", '{\n "format": "case-notebook-backup" }', /JSON.*Import backup/],
  ["a PDF", "%PDF-1.7", /document/],
  ["an empty file", " \n", /is empty/],
  ["bare separators", ",,,\n,,,", /no cases/],
  ["headings alone", "Title,Species\n", /no cases/],
  ["an unclosed quote", 'Title,Notes\nA,b\nC,"d\nE,f', /Row 3 has a quote mark/],
  ["a quote that would merge rows", 'Title,Notes\n"A" b,c\nD,"e"\n', /Row 2 has a quote mark/],
  ["hundreds of columns", "a,".repeat(201), /more than 200 columns/],
  ["an endless row", `Dx\n${"x ".repeat(1e6)}`, /Row 2 has more than 1,000,000 characters/],
  ["too many rows", "a\n".repeat(250_001), /more than 250,000 rows/],
])("%s is refused with its cause", (_, file, message) => {
  expect(refusalOf(file)).toMatch(message);
});
