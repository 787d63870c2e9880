import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { engineWith } from "./support";

const many = (count, fields) => Array.from({ length: count }, (_, n) => makeCase(fields(n)));
/** A different made-up word for each number. */
const word = (n) => `q${String(n).replace(/\d/g, (digit) => "bfhjkmpqwx"[digit])}`;

test("saves and deletes during the build count", () => {
  const cases = many(100, () => ({ title: "Colic" }));
  const engine = engineWith(cases);
  const job = engine.catchUp();
  while (job.next().value < 0.5);
  for (const at of [0, 99]) engine.put({ ...cases[at], title: "Laminitis" });
  for (const at of [1, 98]) engine.remove(cases[at].id);
  engine.put(makeCase({ title: "Laminitis" }));
  runAtOnce(job);
  expect(engine.search("colic").total).toBe(96);
  expect(engine.search("laminitis").total).toBe(3);
});

test("a search during the build misses nothing", () => {
  const engine = engineWith(many(100, () => ({ title: "Colic" })));
  engine.catchUp().next();
  expect(engine.search("colic").total).toBe(100);
});

test("a save indexes that case alone", () => {
  const cases = many(1000, () => ({ title: "Colic" }));
  const engine = engineWith(cases);
  runAtOnce(engine.catchUp());
  engine.put({ ...cases[500], title: "Choke" });
  expect([...engine.catchUp()]).toEqual([1]);
});

test("results on screen stay whole when their cases change", () => {
  const cases = many(30, () => ({ title: "Colic" }));
  const engine = engineWith(cases);
  const results = engine.search("colic");
  cases.forEach((record) => engine.remove(record.id));
  expect(engine.search("colic").total).toBe(0);
  expect(results.top(30).map((hit) => hit.record)).toEqual([...cases].reverse());
});

test("changing most cases at once keeps the rest, and my synonyms", () => {
  const cases = many(1000, () => ({ tags: ["ward"] }));
  const engine = engineWith(cases);
  engine.setUserSynonyms([{ id: "g", terms: ["ward", "kennels"], builtIn: false }]);
  runAtOnce(engine.catchUp());
  cases.slice(0, 600).forEach((record) => engine.put({ ...record, tags: ["yard"] }));
  cases.slice(600, 700).forEach((record) => engine.remove(record.id));
  expect([engine.search("yard").total, engine.search("kennels").total]).toEqual([600, 300]);
});

test("10,000 edits, each with new words, do not leave the index growing", () => {
  const cases = many(200, () => ({ title: "Colic" }));
  const engine = engineWith(cases);
  const sizes = Array.from({ length: 10_000 }, (_, n) => {
    const history = [0, 1, 2].map((i) => word(3 * n + i)).join(" ");
    engine.put({ ...cases[n % cases.length], history });
    runAtOnce(engine.catchUp());
    return engine.indexBytes();
  });
  expect(Math.max(...sizes.slice(5000))).toBeLessThan(1.2 * Math.max(...sizes.slice(0, 5000)));
  expect(engine.search("colic").total).toBe(200);
});

test("phrases stay exact past 65,536 different words", () => {
  const texts = Array.from({ length: 140 }, (_, n) =>
    Array.from({ length: 500 }, (_, i) => word(500 * n + i)),
  );
  const cases = texts.map((words) => makeCase({ history: words.join(" ") }));
  const engine = engineWith([...cases, makeCase({ history: `${word(7)} ${word(65_536 + 8)}` })]);
  expect(
    engine
      .search(`"${word(7)} ${word(8)}"`)
      .top(9)
      .map((hit) => hit.record),
  ).toEqual([cases[0]]);
  engine.remove(cases[139].id);
  expect(engine.search(`"${word(69_999)}"`).total).toBe(0);
});
