import { retarget } from "@/core/spreadsheet/mapping";
import { describeDoubts } from "@/i18n/sheetProblem";

import { importCsv, sheetOf, t } from "../../support/sheets";

const asked = (file) =>
  describeDoubts(t, sheetOf(file).conventions)
    .filter((doubt) => !doubt.way)
    .map((doubt) => doubt.example);
const read = (field, file, choices) => importCsv(file, choices).cases.map((made) => made[field]);

test("dates that could be either way round are asked about, and follow the answer", () => {
  const file = "Title,Date\nA,03/03/2024\nB,01/02/2024";
  expect(asked(file)).toEqual(["Row 3 has “01/02/2024”, which could be 1 Feb 2024 or 2 Jan 2024."]);
  expect(read("dateSeen", file, { dateOrder: "dayFirst" })).toEqual(["2024-03-03", "2024-02-01"]);
  expect(read("dateSeen", file, { dateOrder: "monthFirst" })).toEqual(["2024-03-03", "2024-01-02"]);
});

test("one telling date at the very end settles the whole column", () => {
  const file = `Title,Date\n${"A,01/02/2024\n".repeat(900)}B,01/13/2024`;
  expect(asked(file)).toEqual([]);
  expect(read("dateSeen", file)[0]).toBe("2024-01-02");
});

test("a column with dates in both orders is asked about", () => {
  expect(asked("Title,Date\nA,13/01/2024\nB,01/13/2024\nC,01/02/2024")).toHaveLength(1);
});

test("a weight of 1,200 is asked about unless the other weights settle it", () => {
  const file = 'Title,Weight\nA,"1,200"\nB,30';
  expect(asked(file)).toEqual(["Row 2 has “1,200”, which could be 1200 kg or 1.2 kg."]);
  expect(read("weightKg", file, { decimalMark: "comma" })).toEqual([1.2, 30]);
  expect(read("weightKg", `${file}\nC,4.5`)).toEqual([1200, 30, 4.5]);
  expect(read("weightKg", `${file}\nC,"4,5"`)).toEqual([1.2, 30, 4.5]);
});

test("a weight of 1.250 is asked about only in a file with semicolons", () => {
  expect(read("weightKg", "Title,Weight\nA,1.250")).toEqual([1.25]);
  expect(asked("Title;Weight\nA;1.250")).toHaveLength(1);
});

test("a weight takes its unit from its cell, a unit column, its heading or the user", () => {
  expect(read("weightKg", "Title,Wt (lb)\nA,26\nB,12 kg")).toEqual([11.793, 12]);
  expect(read("weightKg", "Title,Weight,Units\nA,26,lbs\nB,350,g")).toEqual([11.793, 0.35]);
  expect(sheetOf("Title,Weight\nA,26").conventions.assumedUnit).toBe("kg");
  expect(read("weightKg", "Title,Weight\nA,26", { weightUnit: "lb" })).toEqual([11.793]);
});

test("choosing another column for the date frees the first one, and asks afresh", () => {
  const mapping = {
    targets: { 0: "dateSeen", 1: "leftOut" },
    dateOrder: "dayFirst",
    weightUnit: "g",
  };
  expect(retarget(mapping, 1, "dateSeen")).toEqual({
    targets: { 0: "labelled", 1: "dateSeen" },
    weightUnit: "g",
  });
});
