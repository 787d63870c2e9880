import { readSex } from "@/core/spreadsheet/cells/choices";
import { readDay } from "@/core/spreadsheet/cells/dates";
import { readTests } from "@/core/spreadsheet/cells/lists";
import { readKg } from "@/core/spreadsheet/cells/weights";
import { matchHeading } from "@/core/spreadsheet/headings";

test.each([
  "2024-03-05",
  "2024/3/5",
  "20240305",
  "2024-03-05T23:30:00.000-08:00",
  "2024-03-05 00:10:00 UTC",
  "5/3/24",
  "05.03.2024 14.30",
  "5. 3. 2024",
  "5-Mar-24",
  "05MAR2024",
  "Tuesday, 5th of March 2024",
  "March 5, 2024 at 3:15 PM",
  "Mar. 5 2024 3pm",
  "45356",
])("%s is 5 March 2024", (cell) => {
  expect(readDay(cell, "dayFirst")).toBe("2024-03-05");
});

test.each(["31/02/2024", "March 2024", "5/3", "2024", "last week", "1/2/3", "5 6 dogs"])(
  "%s is not taken for a day",
  (cell) => expect(readDay(cell, "dayFirst")).toBeUndefined(),
);

test.each([
  ["12 kg", 12],
  ["26 lb", 11.793],
  ["26lbs.", 11.793],
  ["8 lb 4 oz", 3.7421],
  ["22.5 g", 0.0225],
  ["1,234.5 kg", 1234.5],
  ["2.85E+01 kg", 28.5],
  ["10-12 kg", undefined],
  ["12 stone", undefined],
  ["-3 kg", undefined],
])("a weight of %s is %s kg", (cell, kg) => {
  expect(readKg(cell, "point")).toBe(kg);
});

test.each([
  ["male_neutered", ["MN", "mc", "M/N", "M(N)", "Neutered male", "gelding", "Wether", "MN."]],
  ["female_spayed", ["FS", "FN", "s/f", "Female, spayed"]],
  ["male", ["M", "intact male", "Stallion", "♂"]],
  ["female", ["f", "FE", "Mare", "♀"]],
  [undefined, ["neutered", "M/F", "litter"]],
])("the ways to write a sex of %s", (sex, cells) => {
  expect(cells.map(readSex)).toEqual(cells.map(() => sex));
});

test("tests are told apart from the punctuation in their results", () => {
  expect(readTests("CBC: PCV 30; TP 60; FCoV titre: 1:640\nradiographs, ECG")).toEqual([
    { name: "CBC", result: "PCV 30; TP 60" },
    { name: "FCoV titre", result: "1:640" },
    { name: "radiographs", result: "" },
    { name: "ECG", result: "" },
  ]);
});

test.each([
  ["Dx", "diagnoses"],
  ["DDx", "differentials"],
  ["Differential diagnosis list", "differentials"],
  ["Presenting complaint(s)", "complaint"],
  ["Wt (kg)", "weightKg"],
  ["weight_lbs", "weightKg"],
  ["Pet's name", "patientName"],
  ["Patient species", "species"],
  ["Age at diagnosis", "age"],
  ["Treatment notes", "treatmentPlan"],
  ["Date of surgery", "dateSeen"],
  ["Owner name", undefined],
  ["Date of birth", undefined],
  ["Follow-up date", undefined],
  ["Vaccination status", undefined],
  ["Body condition", undefined],
  ["Case no.", undefined],
])("the heading %s means %s", (heading, field) => {
  expect(matchHeading(heading)?.field).toBe(field);
});
