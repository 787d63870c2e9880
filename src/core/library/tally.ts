import { keyOf, type Case, type Status } from "../case/case";
import { memoised } from "../work/memo";

const VALUES = {
  species: (record) => [record.species],
  breed: (record) => [record.breed],
  symptoms: (record) => record.symptoms,
  diagnostics: (record) => record.diagnostics.map((test) => test.name),
  diagnoses: (record) => record.diagnoses,
  tags: (record) => record.tags,
} satisfies Record<string, (record: Case) => readonly string[]>;

export type TallyField = keyof typeof VALUES;

export interface Tally {
  key: string;
  /** The spelling used most. */
  label: string;
  count: number;
}

function countValues(cases: readonly Case[], field: TallyField): readonly Tally[] {
  const valuesOf = VALUES[field];
  const bySpelling = new Map<string, number>();
  for (const record of cases) {
    for (const value of valuesOf(record)) bySpelling.set(value, (bySpelling.get(value) ?? 0) + 1);
  }

  const byKey = new Map<string, Tally>();
  for (const [spelling, count] of [...bySpelling].sort((a, b) => b[1] - a[1])) {
    const key = keyOf(spelling);
    const known = byKey.get(key);
    if (known) known.count += count;
    else if (key) byKey.set(key, { key, label: spelling.trim(), count });
  }
  return [...byKey.values()].sort((a, b) => b.count - a.count || (a.key < b.key ? -1 : 1));
}

/** The distinct values in use in one field, most used first. Blank values are left out. */
export const tally = memoised(countValues);

/** Every case under its species. Those with none come last, under an empty name. */
export function countBySpecies(cases: readonly Case[]): readonly Tally[] {
  const named = tally(cases, "species");
  const unnamed = named.reduce((rest, { count }) => rest - count, cases.length);
  return unnamed > 0 ? [...named, { key: "", label: "", count: unnamed }] : named;
}

export function countByStatus(cases: readonly Case[]): Record<Status, number> {
  const counts = { open: 0, follow_up: 0, closed: 0 };
  for (const record of cases) counts[record.status] += 1;
  return counts;
}
