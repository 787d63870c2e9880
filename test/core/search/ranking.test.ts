import { makeCase } from "../../support/cases";
import { engineWith, found, scores } from "./support";

const titles = (results) => results.top(Infinity).map((hit) => hit.record.title);
const search = (query, cases, allows) => engineWith(cases.map(makeCase)).search(query, allows);

test("a diagnosis ranks above a mention in the history", () => {
  const results = search("hypothyroidism", [
    { title: "A", diagnoses: ["hypothyroidism"] },
    { title: "B", history: "hypothyroidism" },
  ]);
  expect(results.top(2).map((hit) => [hit.record.title, Math.round(hit.score)])).toEqual([
    ["A", 100],
    ["B", 50],
  ]);
});

test("a synonym counts half, however rare it is", () => {
  const [typed, synonym] = scores("vomiting", "vomiting", "emesis", "vomited", "vomits", "limping");
  expect(typed).toBe(100);
  expect(synonym).toBeCloseTo(50);
});

test("a word and its synonyms count once in a field", () => {
  expect(scores("vomiting", "vomiting, emesis", "vomiting, overnight")).toEqual([100, 100]);
});

test("ties go to the most recently updated case, on every page", () => {
  const cases = Array.from({ length: 50 }, (_, n) => ({ title: `${n}`, tags: ["colic"] }));
  const results = search("colic", cases);
  const newestFirst = cases.map(({ title }) => title).reverse();
  expect(results.top(3).map((hit) => hit.record.title)).toEqual(newestFirst.slice(0, 3));
  expect(titles(results)).toEqual(newestFirst);
});

test("results below 5% of the top score are hidden", () => {
  const cases = Array.from({ length: 30 }, () => ({ species: "Dog" }));
  const results = search("dog pyometra", [...cases, { title: "Pyometra", species: "Dog" }]);
  expect(results.total).toBe(1);
  expect(titles(results)).toEqual(["Pyometra"]);
});

test("filters apply before ranking", () => {
  const cases = [
    { title: "Asthma", species: "Cat" },
    { title: "Heaves", history: "asthma", species: "Horse" },
  ];
  const hits = search("asthma", cases, (record) => record.speciesKey === "horse").top(9);
  expect(hits).toMatchObject([{ record: { title: "Heaves" }, score: 100 }]);
});

test("a query that occurs as typed earns half as much again", () => {
  const [asTyped, apart] = scores("tacky gums", "tacky gums", "gums tacky");
  expect(asTyped / apart).toBeCloseTo(1.5);
});

test.each(['"lump on flank"', "“lump on flank”"])("%s must occur, stop words included", (query) => {
  const notes = ["Soft lump on flank", "Lump in flank", "Mass on flank", "Flank lump"];
  expect(found(query, ...notes)).toEqual(["Soft lump on flank"]);
});

test("a phrase stays inside one field, chip or row", () => {
  const row = (name, result) => ({ id: name, name, result });
  const results = search('"pale gums"', [
    { title: "Chips", symptoms: ["pale", "gums"] },
    { title: "Fields", history: "pale", treatmentPlan: "gums" },
    { title: "Rows", diagnostics: [row("Serum", "pale"), row("Gums", "")] },
    { title: "One row", diagnostics: [row("Exam", "pale gums")] },
  ]);
  expect(titles(results)).toEqual(["One row"]);
});

test("words beside a phrase rank the cases that hold it", () => {
  expect(found('"head tilt" rabbit', "rabbit head tilt", "ferret head tilt", "rabbit")).toEqual([
    "rabbit head tilt",
    "ferret head tilt",
  ]);
});

test("stop words alone find nothing unless they are quoted", () => {
  expect(found("as it was", "much as it was")).toEqual([]);
  expect(found('"as it was"', "much as it was", "it was as")).toEqual(["much as it was"]);
});

test.each(["", "   ", '"', '""', "+++ --- ///", "\ud83d"])("%j finds nothing", (query) => {
  expect(found(query, "colic")).toEqual([]);
});

test.each(['"pale gu', "__proto__", "constructor", "🐍", "嘔吐", "ΈΜΕΤΟΣ", "Рвота"])(
  "%s finds its note",
  (query) => {
    const note = "pale gums __proto__ constructor 🐍 猫が嘔吐した εμετος рвота";
    expect(found(query, note, "colic")).toEqual([note]);
  },
);

test("a pasted page is a query like any other", () => {
  const page = Array.from({ length: 900 }, (_, n) => `q${n.toString(36)}z`).join(" ");
  expect(found(`${page} colic`, "colic", "choke")).toEqual(["colic"]);
});
