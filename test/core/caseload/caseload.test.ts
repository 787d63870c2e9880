import { caseloadOf } from "@/core/caseload/caseload";
import { rangeOf, yearsSeen } from "@/core/caseload/period";

import { makeCase } from "../../support/cases";

const today = "2027-01-31";
const cases = [
  makeCase({ dateSeen: "2027-01-02", species: "Dog", diagnoses: ["Otitis"] }),
  makeCase({ dateSeen: "2026-11-01", species: "Dog", diagnoses: ["Otitis", "Atopy"] }),
  makeCase({ dateSeen: "2026-10-31", species: "Cat" }),
  makeCase({ dateSeen: "2019-05-05", species: "Cat" }),
  makeCase({ dateSeen: null }),
];
const over = (period, all = cases) => caseloadOf(all, rangeOf(period, today), today);
const counts = ({ timeline }) => timeline.columns.map(({ count }) => count);

test("three months are this one and the two before, empty ones included", () => {
  const caseload = over(3);
  expect(caseload.timeline.columns).toEqual([
    { start: "2026-11-01", count: 1 },
    { start: "2026-12-01", count: 0 },
    { start: "2027-01-01", count: 1 },
  ]);
  expect(caseload).toMatchObject({ total: 2, undated: 1 });
  expect(caseload.rankings.diagnosis).toMatchObject([
    { label: "Otitis", count: 2 },
    { label: "Atopy", count: 1 },
  ]);
});

test("each year with a case can be seen month by month", () => {
  expect(yearsSeen(cases)).toEqual(["2027", "2026", "2019"]);
  expect(counts(over("2026"))).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 1, 0]);
});

test("all time goes by year when it is long, and counts every case under a species", () => {
  const caseload = over("all");
  expect(caseload.timeline.unit).toBe("year");
  expect(counts(caseload)).toEqual([1, 2, 1]);
  expect(caseload.rankings.species.map(({ key, count }) => [key, count])).toEqual([
    ["cat", 2],
    ["dog", 2],
    ["", 1],
  ]);
});

test("a case dated tomorrow, after a flight west, is still drawn", () => {
  expect(counts(over(3, [makeCase({ dateSeen: "2027-02-01" })]))).toEqual([0, 0, 0, 1]);
});

test("a notebook with no dates draws empty months", () => {
  expect(counts(over("all", [makeCase()]))).toEqual([0, 0, 0]);
});
