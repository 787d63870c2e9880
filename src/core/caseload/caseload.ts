import type { Case } from "../case/case";
import type { Day } from "../case/day";
import { filterCases } from "../library/filter";
import { countBySpecies, tally, type Tally } from "../library/tally";
import type { DayRange } from "./period";
import { timelineOf, type Timeline } from "./timeline";

export interface Caseload {
  total: number;
  /** In the whole notebook. They belong to no period but all time. */
  undated: number;
  timeline: Timeline;
  /** Named as the filter parts that open their cases. */
  rankings: Record<"species" | "diagnosis" | "tag", readonly Tally[]>;
}

export function caseloadOf(all: readonly Case[], range: DayRange, today: Day): Caseload {
  const cases = filterCases(all, range);
  return {
    total: cases.length,
    undated: all.filter((record) => record.dateSeen === null).length,
    timeline: timelineOf(cases, range, today),
    rankings: {
      species: countBySpecies(cases),
      diagnosis: tally(cases, "diagnoses"),
      tag: tally(cases, "tags"),
    },
  };
}
