import { completionsFor } from "@/core/library/completion";
import { filterCases, readFilter } from "@/core/library/filter";
import { renamedCases } from "@/core/library/rename";
import { sortCases } from "@/core/library/sort";
import { tally } from "@/core/library/tally";

import { makeCase } from "../../support/cases";

const titles = (cases) => cases.map((record) => record.title);

test("titles sort A to Z whatever their case or accents, with numbers in order", () => {
  const sorted = ["abscess", "Case 9", "Case 10", "Éclampsia", "Œdema", "Otitis", "zinc"];
  const cases = [...sorted].reverse().map((title) => makeCase({ title }));
  expect(titles(sortCases(cases, "title"))).toEqual(sorted);
});

describe("filters", () => {
  const cases = [
    makeCase({ title: "a", species: "Dog ", dateSeen: "2026-01-31", tags: ["ER"] }),
    makeCase({ title: "b", species: "dog", dateSeen: "2026-02-01", status: "closed" }),
    makeCase({ title: "c", diagnoses: ["Otitis"] }),
  ];
  test.each([
    [{ species: "DOG" }, ["a", "b"]],
    [{ species: "" }, ["c"]],
    [{ species: "dog", status: "open" }, ["a"]],
    [{ tag: "er" }, ["a"]],
    [{ diagnosis: "otitis" }, ["c"]],
    [{ from: "2026-02-01" }, ["b"]],
    [{ to: "2026-01-31" }, ["a"]],
    [{ status: "lost", from: "2026-02-30", tag: ["a", "b"], other: "x" }, ["a", "b", "c"]],
  ])("the link %j shows %j", (params, shown) => {
    expect(titles(filterCases(cases, readFilter(params)))).toEqual(shown);
  });
});

test("spellings of a species count as one, under the spelling used most", () => {
  const cases = ["cat", "dog", "Dog", "Dog", " ", "__proto__"].map((species) =>
    makeCase({ species }),
  );
  expect(tally(cases, "species").map(({ label, count }) => [label, count])).toEqual([
    ["Dog", 3],
    ["__proto__", 1],
    ["cat", 1],
  ]);
});

test("completion goes by the start of a word, and skips what is already there", () => {
  const cases = [makeCase({ symptoms: ["Weight loss", "Loose stool", "Slow", "Lordosis", "Lo"] })];
  expect(completionsFor(cases, "symptoms", "lo", ["lordosis"])).toEqual([
    "Loose stool",
    "Weight loss",
  ]);
});

test("renaming touches only the cases that need it, and makes them only just newer", () => {
  const cases = [
    makeCase({ species: "canine", updatedAt: "2026-05-01T00:00:00.000Z" }),
    makeCase({ species: "Dog" }),
    makeCase(),
  ];
  expect(renamedCases(cases, "species", "Canine", "Dog")).toEqual([
    { ...cases[0], species: "Dog", speciesKey: "dog", updatedAt: "2026-05-01T00:00:00.001Z" },
  ]);
});

test("merging two tags leaves a case with one", () => {
  const cases = [makeCase({ tags: ["ER", "cardio", "Emergency"] })];
  expect(renamedCases(cases, "tags", "er", "emergency")[0].tags).toEqual(["emergency", "cardio"]);
});
