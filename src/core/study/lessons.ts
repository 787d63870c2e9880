import type { Case } from "../case/case";
import { dayOf, type Day } from "../case/day";
import { isFilled } from "../case/sections";
import { sortByKey } from "../library/sort";

/** The day a lesson belongs to: when the case was seen or, failing that, logged. */
export function lessonDay(record: Case): Day {
  return record.dateSeen ?? dayOf(new Date(record.createdAt));
}

/** The cases that have lessons learned, newest first. */
export function casesWithLessons(cases: readonly Case[]): Case[] {
  const learned = cases.filter((record) => isFilled(record, "lessonsLearned"));
  return sortByKey(learned, (record) => lessonDay(record) + record.createdAt).reverse();
}
