import * as z from "zod/mini";

import { keyOf, STATUSES, type Case, type Status } from "../case/case";
import type { Day } from "../case/day";

/** Species, tag and diagnosis match whatever their letter case. A missing part allows anything. */
export interface CaseFilter {
  /** The empty string selects cases with no species. */
  species?: string;
  status?: Status;
  tag?: string;
  diagnosis?: string;
  /** Both ends are included. Either one leaves out cases with no date seen. */
  from?: Day;
  to?: Day;
}

const text = z.catch(z.optional(z.string()), undefined);
const day = z.catch(z.optional(z.iso.date()), undefined);
const status = z.catch(z.optional(z.enum(STATUSES)), undefined);
const linkedFilter = z.object({
  species: text,
  status,
  tag: text,
  diagnosis: text,
  from: day,
  to: day,
});

/** Reads a filter from a link, leaving out any part that makes no sense. */
export function readFilter(params: object): CaseFilter {
  return linkedFilter.parse(params);
}

export function narrows(filter: CaseFilter): boolean {
  return Object.values(filter).some((part) => part !== undefined);
}

export function matcherFor(filter: CaseFilter): (record: Case) => boolean {
  const { status, from, to } = filter;
  const speciesKey = filter.species === undefined ? undefined : keyOf(filter.species);
  const tagKey = filter.tag && keyOf(filter.tag);
  const diagnosisKey = filter.diagnosis && keyOf(filter.diagnosis);
  return (record) =>
    (speciesKey === undefined || record.speciesKey === speciesKey) &&
    (!status || record.status === status) &&
    (!from || (record.dateSeen !== null && record.dateSeen >= from)) &&
    (!to || (record.dateSeen !== null && record.dateSeen <= to)) &&
    (!tagKey || record.tags.some((tag) => keyOf(tag) === tagKey)) &&
    (!diagnosisKey || record.diagnoses.some((name) => keyOf(name) === diagnosisKey));
}

export function filterCases(cases: readonly Case[], filter: CaseFilter): readonly Case[] {
  return narrows(filter) ? cases.filter(matcherFor(filter)) : cases;
}
