import * as fc from "fast-check";
import { parse } from "papaparse";

import { SEXES, STATUSES } from "@/core/case/case";
import { uniqueChips } from "@/core/case/chips";
import { logCsv } from "@/core/caseLog/csv";
import { chosenColumns, LOG_COLUMNS, logCases } from "@/core/caseLog/log";
import { runAtOnce } from "@/core/work/job";
import { caseWords } from "@/i18n/caseLogWords";

import { makeCase } from "../../support/cases";
import { importCsv, t } from "../../support/sheets";

const csvOf = (cases, columns) => runAtOnce(logCsv({ cases, columns }, caseWords(t))).join("");

test("the patient's name is left out by default", () => {
  const csv = csvOf([makeCase({ title: "Colic", patientName: "Bramble" })], chosenColumns(null));
  expect(csv).toMatch(/^\ufeff"Date seen","Title".*\r\n"","Colic"/);
  expect(csv).not.toContain("Bramble");
});

test("a log runs from the oldest case, and a date range leaves out undated ones", () => {
  const cases = ["2026-03-02", null, "2026-01-05"].map((dateSeen) => makeCase({ dateSeen }));
  const days = (filter) => logCases(cases, filter).map((record) => record.dateSeen);
  expect(days({})).toEqual(["2026-01-05", "2026-03-02", null]);
  expect(days({ from: "2026-03-02" })).toEqual(["2026-03-02"]);
});

const cellFor = (outcome) => parse(csvOf([makeCase({ outcome })], ["title", "outcome"])).data[1][1];

test.each([
  "+ve",
  "-ve",
  "=1+1",
  "@home",
  "=A1\nok",
  "3/6",
  "007",
  "1e5",
  "Mar 3",
  "1:640",
  "true",
])("%j stays text in a spreadsheet", (text) => expect(cellFor(text)).toBe(`'${text}`));

test.each(["Recovered", "8 y", "12", "'Tis better", "3/6 murmur"])(
  "%j is written as it is",
  (text) => expect(cellFor(text)).toBe(text),
);

const piece = fc.oneof(
  fc.constantFrom(...`,;:"'=+-@ \t\n\r()•\u00a0\u2060\ufeff\0`, "\r\n", '", "', '": "', "e\u0301"),
  fc.constantFrom("3/6", "007", "Total", "Title", "kg", "---", "1. ", "n/a", "sep=;", "CBC"),
  fc.string({ unit: "binary", maxLength: 3 }),
);
const text = fc.array(piece, { maxLength: 5 }).map((pieces) => pieces.join(""));
const filled = text.filter((value) => value.trim() !== "");
const chips = fc.array(filled, { maxLength: 3 }).map(uniqueChips);
const content = fc.record({
  ...Object.fromEntries(LOG_COLUMNS.map((field) => [field, text])),
  title: filled,
  dateSeen: fc.option(
    fc
      .date({ min: new Date("1900-01-01"), max: new Date("2026-06-15"), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
  ),
  status: fc.constantFrom(...STATUSES),
  sex: fc.constantFrom(...SEXES),
  weightKg: fc.option(
    fc.oneof(
      fc.double({ min: 0, max: 2000, noNaN: true }),
      fc.nat(2_000_000).map((grams) => grams / 1000),
    ),
  ),
  diagnostics: fc.array(fc.record({ name: filled, result: text }), { maxLength: 3 }),
  symptoms: chips,
  diagnoses: chips,
  differentials: chips,
  tags: chips,
});

test("with all columns chosen, any cases import back with the same content", () => {
  const property = fc.property(fc.array(content, { minLength: 1, maxLength: 3 }), (contents) => {
    const { cases } = importCsv(csvOf(contents.map(makeCase), LOG_COLUMNS));
    expect(cases).toMatchObject(contents);
  });
  fc.assert(property, { seed: 6, numRuns: 600 });
});
