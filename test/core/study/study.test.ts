import * as fc from "fast-check";

import { casesWithLessons } from "@/core/study/lessons";
import { studyProgressSchema } from "@/core/study/progress";
import { planStudy } from "@/core/study/round";
import { reschedule } from "@/core/study/schedule";

import { makeCase } from "../../support/cases";

const DAY_MS = 86_400_000;
const now = new Date(2027, 0, 7, 12);
const inDays = (days) => new Date(now.getTime() + days * DAY_MS);
const wait = ({ dueAt, reviewedAt }) => (Date.parse(dueAt) - Date.parse(reviewedAt)) / DAY_MS;
const studiable = (title) => makeCase({ title, diagnoses: ["Colic"], complaint: "Rolling" });
const dueIn = (days) => ({
  ...reschedule(undefined, true, now),
  dueAt: inDays(days).toISOString(),
});

test("a remembered case returns later each time, and a forgotten one sooner", () => {
  const first = reschedule(undefined, true, now);
  const second = reschedule(first, true, new Date(first.dueAt));
  const lapse = reschedule(second, false, new Date(second.dueAt));
  expect(wait(reschedule(undefined, false, now))).toBe(1);
  expect(wait(first)).toBeGreaterThan(1);
  expect(wait(second)).toBeGreaterThan(wait(first));
  expect(wait(lapse)).toBeLessThan(wait(second));
  expect(lapse).toMatchObject({ reviews: 3, lapses: 1 });
});

test("any progress that a backup may hold can be studied, also after the clock moves back", () => {
  const amount = fc.double({ min: 0, max: 1e9, noNaN: true });
  const time = fc.integer({ min: -4000, max: 4000 }).map((days) => inDays(days).toISOString());
  const progress = fc.record({
    dueAt: time,
    reviewedAt: time,
    stability: amount,
    difficulty: amount,
    reviews: amount,
    lapses: amount,
  });
  fc.assert(
    fc.property(progress, fc.boolean(), (before, remembered) => {
      const after = studyProgressSchema.parse(reschedule(before, remembered, now));
      expect(wait(after)).toBeGreaterThanOrEqual(1);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test("a round has the longest overdue first, then the oldest unseen, ten at most", () => {
  const cases = Array.from({ length: 14 }, (_, index) => studiable(String(index)));
  const progress = new Map([
    [cases[0].id, dueIn(0.2)],
    [cases[1].id, dueIn(-5)],
    [cases[2].id, dueIn(3)],
  ]);
  const plan = planStudy(cases, progress, now.getTime());
  expect(plan).toMatchObject({ due: 2, unseen: 11, later: 1 });
  expect(plan.round.map(({ title }) => Number(title))).toEqual([1, 0, 13, 12, 11, 10, 9, 8, 7, 6]);
});

test("with nothing due, a round practises what returns soonest", () => {
  const cases = [studiable("late"), studiable("soon")];
  const progress = new Map([
    [cases[0].id, dueIn(9)],
    [cases[1].id, dueIn(2)],
  ]);
  expect(planStudy(cases, progress, now.getTime()).round).toEqual([cases[1], cases[0]]);
});

test("a case with no diagnosis, or nothing to recall it from, is not studied", () => {
  const cases = [makeCase({ complaint: "Rolling" }), makeCase({ diagnoses: ["Colic"] })];
  expect(planStudy(cases, new Map(), now.getTime()).round).toEqual([]);
});

test("lessons go by the day seen or, without one, the day logged", () => {
  const old = makeCase({ lessonsLearned: "a", dateSeen: "2020-01-01" });
  const undated = makeCase({ lessonsLearned: "b", createdAt: "2024-01-01T12:00:00.000Z" });
  const recent = makeCase({ lessonsLearned: "c", dateSeen: "2025-01-01" });
  const none = makeCase({ lessonsLearned: " " });
  expect(casesWithLessons([old, none, recent, undated])).toEqual([recent, undated, old]);
});
