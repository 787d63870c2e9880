import type { Case } from "../case/case";
import type { Day } from "../case/day";
import { filterCases } from "../library/filter";
import { tally, type Tally } from "../library/tally";
import type { DayRange } from "./period";
import { timelineOf, type Timeline } from "./timeline";

export interface Caseload {
  total: number;
  /** In the whole notebook. They belong to no period but all time. */
  undated: number;
  timeline: Timeline;
  /** Named as the filter parts that open their cases. Cases with no species come last, unnamed. */
  rankings: Record<"species" | "diagnosis" | "tag", readonly Tally[]>;
}

export function caseloadOf(all: readonly Case[], range: DayRange, today: Day): Caseload {
  const cases = filterCases(all, range);
  const species = tally(cases, "species");
  const unnamed = species.reduce((rest, { count }) => rest - count, cases.length);
  return {
    total: cases.length,
    undated: all.filter((record) => record.dateSeen === null).length,
    timeline: timelineOf(cases, range, today),
    rankings: {
      species: unnamed > 0 ? [...species, { key: "", label: "", count: unnamed }] : species,
      diagnosis: tally(cases, "diagnoses"),
      tag: tally(cases, "tags"),
    },
  };
}
