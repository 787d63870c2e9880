import { subHours } from "date-fns/subHours";

import { blankContent, keyOf, type Case } from "@/core/case/case";
import { dayOf } from "@/core/case/day";
import { derivedCaseId } from "@/core/case/ids";

import { CAT_CONSULTS } from "./notes/catConsults";
import { CAT_EMERGENCIES } from "./notes/catEmergencies";
import { DOG_CONSULTS } from "./notes/dogConsults";
import { DOG_EMERGENCIES } from "./notes/dogEmergencies";
import { EXOTICS } from "./notes/exotics";
import { FARM_ANIMALS } from "./notes/farmAnimals";
import { HORSES } from "./notes/horses";
import type { Note } from "./notes/note";

const NOTES = [
  DOG_EMERGENCIES,
  DOG_CONSULTS,
  CAT_EMERGENCIES,
  CAT_CONSULTS,
  HORSES,
  FARM_ANIMALS,
  EXOTICS,
].flat();

function caseOf({ daysAgo, tests = {}, ...content }: Note, now: Date): Case {
  const id = derivedCaseId(["sample", content.title]);
  const seen = subHours(now, 24 * daysAgo + 2);
  return {
    ...blankContent(),
    ...content,
    id,
    dateSeen: dayOf(seen),
    speciesKey: keyOf(content.species),
    diagnostics: Object.entries(tests).map(([name, result], row) => ({
      id: `${id}-${row}`,
      name,
      result,
    })),
    createdAt: seen.toISOString(),
    updatedAt: seen.toISOString(),
  };
}

/** A year in mixed practice, newest first. The cases are model-written and are not advice. */
export function writtenCases(now: Date): Case[] {
  return [...NOTES].sort((a, b) => a.daysAgo - b.daysAgo).map((note) => caseOf(note, now));
}
