import { keyOf, type Case, type Status } from "../case/case";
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

export function filterCases(cases: readonly Case[], filter: CaseFilter): Case[] {
  return cases.filter(matcherFor(filter));
}
