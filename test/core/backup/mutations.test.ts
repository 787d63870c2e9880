import { readFileSync } from "node:fs";

import * as fc from "fast-check";

import { parseBackup } from "@/core/backup/parseBackup";
import { checkContent } from "@/core/case/rules";
import { FileRefusal } from "@/core/import/fileText";
import { parseJson } from "@/core/notebook/json";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { storeWithCases } from "../../support/memoryStore";
import { backupText, importInto, launch } from "../../support/notebooks";

const original = readFileSync(require.resolve("../../fixtures/backup-v1.json"));
const place = fc.noBias(fc.nat());
const splinter = fc.oneof(
  fc.constantFrom("", ...'"\\{}[],:0', "},{", "null", '"cases":['),
  fc.uint8Array({ maxLength: 2 }),
);

const withBytesChanged = (bytes) =>
  fc.tuple(place, fc.constantFrom(0, 1, 1, 9, Infinity), splinter).map(([n, cut, added]) => {
    const at = n % bytes.length;
    return Buffer.concat([bytes.subarray(0, at), Buffer.from(added), bytes.subarray(at + cut)]);
  });

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, "ids", "x".repeat(5001), "9999-12-31T23:59:59.999Z", { toString: 1 }),
);

const withValuesChanged = fc
  .array(fc.tuple(place, oddValue), { minLength: 1, maxLength: 3 })
  .map((changes) => {
    const file = JSON.parse(original);
    const slots = [];
    JSON.stringify(file, function collect(key, value) {
      slots.push([this, key]);
      return value;
    });
    for (const [n, value] of changes) {
      const [holder, key] = slots[n % slots.length];
      holder[key] = value;
    }
    return Buffer.from(JSON.stringify(file));
  });

test("10,000 mutated backups are each refused with no change, or imported whole", () => {
  const mine = makeCase({ id: JSON.parse(original).cases[0].id, title: "Mine" });
  const tally = { refused: 0, imported: 0 };
  const holds = (bytes) => {
    const store = storeWithCases([mine]);
    const notebook = launch(store);
    let writes = 0;
    store.beforeWrite = () => void (writes += 1);
    let counts;
    try {
      ({ counts } = importInto(notebook, bytes));
    } catch (error) {
      tally.refused += 1;
      return error instanceof FileRefusal && writes === 0;
    }
    tally.imported += 1;
    const { cases, damaged } = launch(store).getState();
    const accountedFor = Object.values(counts).reduce((sum, count) => sum + count);
    return (
      accountedFor === JSON.parse(bytes).cases.length &&
      cases.length === 1 + counts.added &&
      damaged.length === 0 &&
      cases.every((record) => checkContent(record).ok) &&
      JSON.stringify(cases) === JSON.stringify(notebook.getState().cases)
    );
  };
  const mutated = fc.oneof(withBytesChanged(original), withValuesChanged);
  fc.assert(fc.property(mutated, holds), { seed: 4, numRuns: 10_000 });
  expect(Math.min(tally.refused, tally.imported)).toBeGreaterThan(2000);
});

test("a large file read in pieces gives just what reading it at once would", () => {
  const diagnostics = [
    { name: "}, {", id: "a" },
    { name: '"},{"', id: "b" },
  ];
  const cases = Array.from({ length: 300 }, () => makeCase({ history: "}],{},{", diagnostics }));
  const large = backupText(cases, { more: [{}, {}] });
  expect([...parseBackup(large)].length).toBeGreaterThan(2);

  const nested = Buffer.from(`{"old":${large},"cases":[{},{}]}`);
  const agrees = fc.property(withBytesChanged(Buffer.from(large)), (bytes) => {
    const text = bytes.toString();
    let inPieces;
    try {
      inPieces = runAtOnce(parseBackup(text));
    } catch (error) {
      if (!(error instanceof FileRefusal)) throw error;
    }
    return JSON.stringify(inPieces) === JSON.stringify(parseJson(text));
  });
  fc.assert(agrees, { seed: 4, numRuns: 300, examples: [[nested]] });
});
