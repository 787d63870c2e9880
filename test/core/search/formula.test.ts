import * as fc from "fast-check";

import { createSearchEngine } from "@/core/search/engine";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";

const WEIGHTS = {
  title: 3,
  diagnoses: 3,
  complaint: 2.5,
  symptoms: 2.5,
  tags: 2.5,
  examFindings: 2,
  diagnostics: 2,
  differentials: 2,
  treatmentPlan: 1.5,
  lessonsLearned: 1.5,
  outcome: 1.5,
  history: 1.5,
  patientName: 1,
  species: 1,
  breed: 1,
};
const WORDS = ["amber", "birch", "cobalt", "delta", "fjord", "granite", "the", "of"];
const GROUP = ["amber", "birch", "fjord"];

const sum = (numbers) => numbers.reduce((a, b) => a + b, 0);
const wordsOf = (text) => text.split(" ").filter((word) => !["", "the", "of"].includes(word));
const itemsOf = (record, field) =>
  [record[field]]
    .flat()
    .map((item) => (field === "diagnostics" ? `${item.name} ${item.result}` : item));
const fieldWords = (record, field) => itemsOf(record, field).flatMap(wordsOf);
const inAnyField = (holds) => Object.keys(WEIGHTS).some(holds);

/** BM25 as it is written down, with no index. */
function plainScore(record, cases, query) {
  const wordScores = [...new Set(wordsOf(query))].map((typed) => {
    const forms = GROUP.includes(typed) ? GROUP : [typed];
    const holding = (form) =>
      cases.filter((other) => inAnyField((field) => fieldWords(other, field).includes(form)));
    const holders = Math.max(...forms.map((form) => holding(form).length));
    const idf = Math.log(1 + (cases.length - holders + 0.5) / (holders + 0.5));
    const fieldScores = Object.entries(WEIGHTS).map(([field, weight]) => {
      const words = fieldWords(record, field);
      if (words.length === 0) return 0;
      const lengths = cases.map((other) => fieldWords(other, field).length).filter(Boolean);
      const norm = 1.2 * (1 - 0.75 + (0.75 * words.length) / (sum(lengths) / lengths.length));
      const formScores = forms.map((form) => {
        const count = words.filter((word) => word === form).length;
        return ((form === typed ? 1 : 0.5) * count * (1.2 + 1)) / (count + norm);
      });
      return weight * Math.max(...formScores);
    });
    return idf * sum(fieldScores);
  });
  const occursAsTyped = inAnyField((field) =>
    itemsOf(record, field).some((item) => ` ${item} `.includes(` ${query} `)),
  );
  return sum(wordScores) * (query.includes(" ") && occursAsTyped ? 1.5 : 1);
}

const text = (maxLength, minLength = 0) =>
  fc.array(fc.constantFrom(...WORDS), { minLength, maxLength }).map((words) => words.join(" "));
const chips = fc.array(text(2, 1), { maxLength: 2 });
const content = fc.record(
  {
    ...Object.fromEntries(Object.keys(WEIGHTS).map((field) => [field, text(3)])),
    diagnoses: chips,
    symptoms: chips,
    tags: chips,
    differentials: chips,
    diagnostics: fc.array(fc.record({ name: text(2, 1), result: text(3) }), { maxLength: 2 }),
  },
  { requiredKeys: [] },
);
const sparseContent = fc
  .tuple(content, fc.subarray(Object.keys(WEIGHTS)))
  .map(([fields, kept]) =>
    Object.fromEntries(Object.entries(fields).filter(([field]) => kept.includes(field))),
  );
const change = fc.record({
  id: fc.nat(11).map(String),
  saved: fc.option(sparseContent, { freq: 4 }),
  indexedAtOnce: fc.boolean(),
});

test("after any saves and deletes, cases rank as the plain formula says", () => {
  const changes = fc.array(change, { maxLength: 40, size: "max" });
  const property = fc.property(
    changes,
    fc.array(text(3, 1), { minLength: 3 }),
    (steps, queries) => {
      const engine = createSearchEngine();
      engine.setUserSynonyms([{ id: "g", terms: GROUP, builtIn: false }]);
      const stored = new Map();
      for (const { id, saved, indexedAtOnce } of steps) {
        if (saved) engine.put(stored.set(id, makeCase({ ...saved, id })).get(id));
        else {
          stored.delete(id);
          engine.remove(id);
        }
        if (indexedAtOnce) runAtOnce(engine.catchUp());
      }

      const cases = [...stored.values()];
      for (const query of queries) {
        const plain = new Map(cases.map((record) => [record, plainScore(record, cases, query)]));
        const best = Math.max(...plain.values());
        const shown = cases
          .filter((record) => plain.get(record) > 0 && plain.get(record) >= 0.05 * best)
          .sort(
            (a, b) =>
              Math.round(1e9 * (plain.get(b) - plain.get(a))) ||
              b.updatedAt.localeCompare(a.updatedAt),
          );
        expect(engine.search(query).top(Infinity)).toEqual(
          shown.map((record) => ({
            record,
            score: expect.closeTo((100 * plain.get(record)) / best, 2),
          })),
        );
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
