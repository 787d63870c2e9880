import { dayOf } from "@/core/case/day";
import { checkContent } from "@/core/case/rules";

import { generateCases } from "../../dev/samples/generate";
import { writtenCases } from "../../dev/samples/written";

const now = new Date(2026, 5, 15, 9);

test.each([
  ["written", 40, writtenCases(now)],
  ["generated", 500, generateCases(500, 7, now)],
])("the %s samples are %d cases that the editor would accept", (_kind, count, cases) => {
  expect(new Set(cases.map(({ id }) => id)).size).toBe(count);
  expect(cases.filter(({ id }) => id.length !== 21)).toEqual([]);
  expect(cases.filter((record) => !checkContent(record, dayOf(now)).ok)).toEqual([]);
});

test("a seed always generates the same cases, however many are asked for", () => {
  expect(generateCases(20, 7, now).slice(0, 5)).toEqual(generateCases(5, 7, now));
  expect(generateCases(1, 8, now)[0].history).not.toBe(generateCases(1, 7, now)[0].history);
});
