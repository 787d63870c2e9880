import { logCsv } from "@/core/caseLog/csv";
import { LOG_COLUMNS } from "@/core/caseLog/log";
import { runAtOnce } from "@/core/work/job";
import { caseWords } from "@/i18n/caseLogWords";

import { makeCase } from "../../support/cases";
import { importCsv, t } from "../../support/sheets";

const caseWith = (heading, cell) => importCsv(`Title,${heading}\nA,"${cell}"`).cases[0];

describe("placeholders", () => {
  test.each(["n/a", "N/A", "?", "-", "none", "TBC"])("%s is kept in History only", (cell) => {
    const headings = ["Dx", "DDx", "Signs", "Tags", "Tests", "Bloods"];
    const { cases, misfits } = importCsv(`Reason,${headings}\nBooster,${headings.map(() => cell)}`);
    expect(cases).toMatchObject([
      {
        title: "Booster",
        diagnoses: [],
        differentials: [],
        symptoms: [],
        tags: [],
        diagnostics: [],
      },
    ]);
    expect(cases[0].history.split("\n").sort()).toEqual(
      headings.map((heading) => `${heading}: ${cell}`).sort(),
    );
    expect(misfits).toHaveLength(6);
  });

  test("a doubtful diagnosis, a plus sign and sodium are real values", () => {
    expect(caseWith("Dx", "?FB").diagnoses).toEqual(["?FB"]);
    expect(caseWith("Cytology", "++").diagnostics).toMatchObject([{ result: "++" }]);
    expect(caseWith("Tests", "Na, K").diagnostics).toMatchObject([{ name: "Na" }, { name: "K" }]);
  });
});

describe("dividers", () => {
  test.each(["January", "March 2026", "Mar-26", "Week 3", "w/c 5 Jan", ",** MAY **"])(
    "%s alone in a row is skipped with its reason",
    (row) => {
      const { cases, skipped } = importCsv(`Date,Species,Dx\n${row}\n2026-01-13,Dog,Otitis`);
      expect(cases).toMatchObject([{ title: "Otitis" }]);
      expect(skipped).toMatchObject([{ position: 2, problem: { code: "divider" } }]);
    },
  );

  test("a table with no headings has them too", () => {
    const { skipped } = importCsv("2026-01-13,Dog,Otitis\nFebruary\n2026-02-13,Cat,Flu");
    expect(skipped).toMatchObject([{ title: "February", problem: { code: "divider" } }]);
  });

  test.each(["Name,Species\nApril,Cat", "Name\nApril", "Title,Species\nMarek's disease,"])(
    "%j is a case",
    (file) => expect(importCsv(file).cases).toHaveLength(1),
  );
});

describe("two fields in one column", () => {
  test.each([
    ["Species/Breed", "Canine/GSD", { species: "Canine", breed: "GSD" }],
    ["Species/Breed", "Dog - Lab/Poodle", { species: "Dog", breed: "Lab/Poodle" }],
    ["Species & breed", "Cat (DSH)", { species: "Cat", breed: "DSH" }],
    ["Breed/Species", "Rex, guinea pig", { species: "guinea pig", breed: "Rex" }],
    ["Species/Breed", "Horse", { species: "Horse", breed: "" }],
    ["Species/Breed", "Lab/Poodle", { species: "", breed: "Lab/Poodle" }],
    ["Age/Sex", "5y MN", { age: "5y", sex: "male_neutered" }],
    ["Age/Sex", "6 m F/S", { age: "6 m", sex: "female_spayed" }],
    ["Age/Sex", "3 years, neutered male", { age: "3 years", sex: "male_neutered" }],
    ["Sex/Age", "F 6m", { age: "6m", sex: "female" }],
    ["Age/Sex", "gelding", { age: "", sex: "male_neutered" }],
    ["Age/Sex", "6 m", { age: "6 m", sex: "unknown" }],
  ])("%s: %s", (heading, cell, fields) => {
    expect(caseWith(heading, cell)).toMatchObject({ ...fields, history: "" });
  });

  test("a field's own column is not overwritten", () => {
    const { cases } = importCsv("Species,Species/Breed\nDog,Canine/GSD");
    expect(cases).toMatchObject([{ species: "Dog", breed: "Canine/GSD" }]);
  });
});

describe("SOAP headings", () => {
  test.each(["S,O,A,P", "Subjective,Objective,Assessment,Plan"])("%s are guessed", (headings) => {
    expect(importCsv(`${headings}\nLame,Drawer,CCL rupture,TPLO`).cases).toMatchObject([
      {
        history: "Lame",
        examFindings: "Drawer",
        diagnoses: ["CCL rupture"],
        treatmentPlan: "TPLO",
      },
    ]);
  });

  test("the P of T, P, R is not a plan", () => {
    expect(importCsv("Title,T,P,R\nA,38,90,20").cases[0].history).toBe("T: 38\nP: 90\nR: 20");
  });
});

describe("lists", () => {
  test.each([
    ["Fracture, left femur", ["Fracture, left femur"]],
    ["Otitis, resolved, Abscess, resolved", ["Otitis, resolved", "Abscess, resolved"]],
    ["MPL, bilateral, grade 2, obesity", ["MPL, bilateral, grade 2", "obesity"]],
    ["Gingivitis; mild to moderate", ["Gingivitis, mild to moderate"]],
    ["Mass, splenic; Anaemia", ["Mass, splenic", "Anaemia"]],
    ["Mass, splenic,\nAnaemia", ["Mass, splenic", "Anaemia"]],
    ["CKD (stage 2; stable), HCM", ["CKD (stage 2; stable)", "HCM"]],
    ["HCM, chronic kidney disease", ["HCM", "chronic kidney disease"]],
    ["Ketosis, left displaced abomasum", ["Ketosis", "left displaced abomasum"]],
  ])("%j is %j", (cell, diagnoses) => expect(caseWith("Dx", cell).diagnoses).toEqual(diagnoses));

  test("commas don't split in a column that uses semicolons, and still do in the next", () => {
    const { cases } = importCsv('Dx,Tags\n"Mass, splenic","onco, chronic"\nFIC; Obesity,');
    expect(cases[0]).toMatchObject({ diagnoses: ["Mass, splenic"], tags: ["onco", "chronic"] });
  });
});

test("a case log that holds placeholders, months and qualifiers imports back the same", () => {
  const contents = [
    { title: "January", diagnoses: ["n/a"], tags: ["-"], diagnostics: [{ name: "?", result: "" }] },
    { title: "Week 3", diagnoses: ["Otitis", "resolved"], symptoms: ["Lame,left fore"] },
    { title: "n/a", diagnoses: ["Fracture", "left femur"], symptoms: ["Mass, splenic"] },
    { title: "May", breed: "Canine/GSD", age: "5y MN" },
    { title: "June" },
  ];
  const log = { cases: contents.map((content) => makeCase(content)), columns: LOG_COLUMNS };
  expect(importCsv(runAtOnce(logCsv(log, caseWords(t))).join("")).cases).toMatchObject(contents);
});
