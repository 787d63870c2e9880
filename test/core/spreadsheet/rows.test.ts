import { runAtOnce } from "@/core/work/job";

import { importCsv } from "../../support/sheets";

const firstCase = (file, choices) => importCsv(file, choices).cases[0];
const reasons = ({ skipped }) => skipped.map(({ position, problem }) => [position, problem.code]);

describe("nothing is dropped silently", () => {
  test("a value that doesn't fit its field is a labelled line in History", () => {
    const essay = "very ".repeat(20).trim();
    const { cases, misfits } = importCsv(
      `Title,Date seen,Sex,Weight,Status,Diagnoses\nA,2031-01-01,litter,2500,died,${essay}`,
    );
    expect(cases[0]).toMatchObject({ dateSeen: null, weightKg: null, diagnoses: [] });
    expect(cases[0].history).toBe(
      `Date seen: 2031-01-01\nSex: litter\nWeight: 2500\nStatus: died\nDiagnoses: ${essay}`,
    );
    expect(misfits).toHaveLength(5);
  });

  test("a case seen tomorrow, as after a flight west, keeps its date", () => {
    expect(firstCase("Title,Date\nA,2026-06-16").dateSeen).toBe("2026-06-16");
  });

  test("repeated and missing headings, and cells past the last heading, are all kept", () => {
    expect(firstCase("Title,Breed,Breed,\nA,Pug,Beagle,x-ray due,call back")).toMatchObject({
      breed: "Pug",
      history: "Breed: Beagle\nColumn 4: x-ray due\nColumn 5: call back",
    });
  });

  test("several columns for one field are joined", () => {
    const file =
      "Notes,History,Dx 1,Dx 2,Result,Test,Urinalysis\nquiet,ate a sock,Ileus,Shock,gas,Rads,NAD";
    expect(firstCase(file)).toMatchObject({
      history: "ate a sock\nNotes: quiet",
      diagnoses: ["Ileus", "Shock"],
      diagnostics: [
        { name: "Rads", result: "gas" },
        { name: "Urinalysis", result: "NAD" },
      ],
    });
  });

  test("an age keeps the unit in its heading", () => {
    expect(firstCase("Title,Age (months)\nA,7").age).toBe("7 months");
  });

  test("a file with no headings loses no row", () => {
    const { cases } = importCsv("2024-03-15,Dog,Torn claw\n2024-03-16,Cat,Abscess");
    expect(cases).toMatchObject([
      { dateSeen: "2024-03-15", species: "Dog", history: "Column 3: Torn claw" },
      { species: "Cat" },
    ]);
  });

  test("headings in another language label their values", () => {
    const { cases } = importCsv("Tierart;Befund\nHund;lahm, links\nKatze;Abszess");
    expect(cases.map((made) => made.history)).toEqual([
      "Tierart: Hund\nBefund: lahm, links",
      "Tierart: Katze\nBefund: Abszess",
    ]);
  });

  test("totals and repeated headings are skipped with their reason", () => {
    const result = importCsv(
      "Title,Fee\nTotal hip replacement,4000\n\nTitle,Fee\nB,30\nTotal,4030",
    );
    expect(result.cases).toHaveLength(2);
    expect(reasons(result)).toEqual([
      [4, "repeatedHeadings"],
      [6, "totals"],
    ]);
  });

  test("a template's unused rows don't become cases", () => {
    const result = importCsv("No,Name,Species,Insured\n,Rex,Dog,Y\n-,-,-,-\n3,,,");
    expect(result.cases).toMatchObject([{ patientName: "Rex" }]);
    expect(reasons(result)).toEqual([[4, "numberOnly"]]);
  });

  test("a row that an unquoted comma has shifted is skipped, not misread", () => {
    const file = "Title,Species,Weight\nA,Cat,4,5\nItchy, sore,Dog,12\nB,Cat,3";
    expect(reasons(importCsv(file))).toEqual([
      [2, "shifted"],
      [3, "shifted"],
    ]);
  });

  test("a second table further down doesn't hide the first", () => {
    const file =
      "Date,Species,Dx\n2024-03-15,Dog,Otitis\n\nDate,Species,Dx,Tx\n2024-04-01,Cat,Flu,Rest";
    expect(firstCase(file).title).toBe("Otitis");
  });

  test("a column for neutering counts towards the sex", () => {
    const { cases } = importCsv("Title,Sex,Neutered?\nA,F,Yes\nB,M,N");
    expect(cases.map((made) => made.sex)).toEqual(["female_spayed", "male"]);
  });

  test("a row that overfills History is flagged, and comes in whole once remapped", () => {
    const long = "word ".repeat(600).trim();
    const file = `Title,History,Letter\nA,${long},${long}`;
    expect(reasons(importCsv(file))).toEqual([[2, "historyFull"]]);
    const remapped = firstCase(file, { targets: { 2: "outcome" } });
    expect(remapped).toMatchObject({ history: long, outcome: long });
  });

  test("a column that the user leaves out appears nowhere", () => {
    const result = importCsv("Species,Owner\nDog,Okafor\n,Okafor", { targets: { 1: "leftOut" } });
    expect(JSON.stringify(result.cases)).not.toContain("Okafor");
    expect(reasons(result)).toEqual([[3, "allLeftOut"]]);
  });
});

test.each([
  ["Name,Complaint,Dx\nRex,Limping,cruciate rupture", "Cruciate rupture"],
  ["Name,Complaint,Dx\nRex,Limping,n/a", "Limping"],
  ["Name,Notes\nRex,BAR. Sore left ear today. Cleaned.", "BAR. Sore left ear today"],
  ["Name,Species,Breed\nRex,Dog,Pug", "Dog Pug"],
  [`Title,Species\n${"long title ".repeat(20)},Dog`, `${"Long title" + " long title".repeat(5)}…`],
])("a row without a usable title gets one from its cells: %#", (file, title) => {
  expect(firstCase(file).title).toBe(title);
});

describe("importing again", () => {
  const FILE = "Title,Species,Date\nBooster,Dog,01/02/2024\nBooster,Dog,01/02/2024\nSpay,Cat,";
  const DAY_FIRST = { dateOrder: "dayFirst" };

  test("ids never change between releases, and identical rows each get their own", () => {
    expect(importCsv(FILE).cases.map((made) => made.id)).toEqual([
      "1o3lj1r0dotrx00nivxrq",
      "12m7gyq16okoa11elyywl",
      "015selm0efryuf1cs3lod",
    ]);
  });

  test("adds nothing and undoes no edit, even with other choices", () => {
    const { notebook, cases } = importCsv(FILE, DAY_FIRST);
    notebook.saveCase(cases[0].id, { ...cases[0], outcome: "Fine" });
    const again = importCsv(FILE, { dateOrder: "monthFirst", targets: { 1: "tags" } }, notebook);
    expect(again.counts).toMatchObject({ added: 0, replaced: 0 });
    expect(notebook.getCase(cases[0].id).outcome).toBe("Fine");
  });

  test("adds only the rows that are new, and Undo takes back only those", () => {
    const { notebook } = importCsv(FILE, DAY_FIRST);
    const grown = importCsv(
      `${FILE}\nBooster,Dog,01/02/2024\nColic,Horse,25/02/2024`,
      {},
      notebook,
    );
    expect(grown.counts.added).toBe(2);
    runAtOnce(grown.undo());
    expect(notebook.getState().total).toBe(3);
  });
});
