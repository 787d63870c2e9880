import { keyOf, SEXES, STATUSES, type Case } from "@/core/case/case";
import { dayOf } from "@/core/case/day";

import { capitalised, createProse } from "./generated/prose";
import { byZipf, seededRandom } from "./generated/random";
import { DIAGNOSES, PATIENT_NAMES, SPECIES, SYMPTOMS, TAGS, TEST_NAMES } from "./generated/terms";

const DAY_MS = 24 * 60 * 60 * 1000;
const FOUR_YEARS_MS = 1461 * DAY_MS;

const inBase36 = (value: number, width: number): string => value.toString(36).padStart(width, "0");

/**
 * Valid cases of about 200 words each, for measuring and for filling a notebook. The same seed
 * and `now` give the same cases, and a longer run starts with the cases of a shorter one.
 */
export function generateCases(count: number, seed = 1, now = new Date()): Case[] {
  const random = seededRandom(seed);
  const prose = createProse(random);
  const allSpecies = byZipf(SPECIES);

  const chooser = (ranked: string[]): ((least: number, most: number) => string[]) => {
    const table = byZipf(ranked);
    return (least, most) => {
      const chosen = new Set<string>();
      for (let left = random.between(least, most); left > 0; left--) chosen.add(random.pick(table));
      return Array.from(chosen);
    };
  };
  const someSymptoms = chooser(SYMPTOMS);
  const someDiagnoses = chooser(DIAGNOSES);
  const someTests = chooser(TEST_NAMES);
  const someTags = chooser(TAGS);
  const text = (least: number, most: number): string =>
    prose.sentences(random.between(least, most));

  return Array.from({ length: count }, (_, index): Case => {
    const id = `gen${inBase36(seed >>> 0, 9)}${inBase36(index, 9)}`;
    const species = random.pick(allSpecies);
    const symptoms = someSymptoms(1, 6);
    const diagnoses = random.chance(0.9) ? someDiagnoses(1, 2) : [];
    const created = new Date(now.getTime() - random.between(0, FOUR_YEARS_MS));
    const editWindow = Math.min(30 * DAY_MS, now.getTime() - created.getTime());
    return {
      id,
      title: `${capitalised(diagnoses[0] ?? symptoms[0]!)}, ${prose.words(random.between(1, 5))}`,
      dateSeen: random.chance(0.92) ? dayOf(created) : null,
      status: random.pick(STATUSES),
      patientName: random.chance(0.85) ? random.pick(PATIENT_NAMES) : "",
      species: species.name,
      speciesKey: keyOf(species.name),
      breed: random.pick(species.breeds),
      age: `${random.between(2, 14)} ${random.chance(0.8) ? "years" : "months"}`,
      sex: random.pick(SEXES),
      weightKg: random.chance(0.85)
        ? Math.round(random.between(...species.grams) / 100) / 10
        : null,
      complaint: `${capitalised(symptoms[0]!)} ${prose.words(random.between(3, 9))}`,
      symptoms,
      history: text(20, 70),
      examFindings: text(20, 70),
      diagnostics: someTests(0, 5).map((name, row) => ({
        id: `${id}-${row}`,
        name,
        result: text(3, 12),
      })),
      diagnoses,
      differentials: someDiagnoses(0, 4).filter((name) => !diagnoses.includes(name)),
      treatmentPlan: text(15, 45),
      outcome: random.chance(0.8) ? text(8, 30) : "",
      lessonsLearned: random.chance(0.7) ? text(10, 35) : "",
      tags: someTags(0, 4),
      createdAt: created.toISOString(),
      updatedAt: new Date(created.getTime() + random.between(0, editWindow)).toISOString(),
    };
  });
}
