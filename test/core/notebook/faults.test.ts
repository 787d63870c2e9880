import * as fc from "fast-check";

import { STATUSES } from "@/core/case/case";
import { applyImport } from "@/core/import/apply";
import { planImport } from "@/core/import/plan";
import { runAtOnce } from "@/core/work/job";

import { makeCase } from "../../support/cases";
import { createMemoryStore, storeWithCases } from "../../support/memoryStore";
import { content, launch } from "../../support/notebooks";

// The model is a set of lines, one for each case. No title is ever used for two cases.
const lineOf = ({ title, status }) => `${title}: ${status}`;
const shown = (notebook) => notebook.getState().cases.map(lineOf).sort().join();
const swap = (model, out, ...added) =>
  [...model.filter((line) => !out || line !== lineOf(out)), ...added.map(lineOf)].sort();

const importing =
  (rule) =>
  (model, { target, title, n }) => {
    const newer = n % 2 === 0;
    const fresh = Array.from({ length: n === 0 ? 17 : 1 }, (_, i) =>
      makeCase({ title: title + i }),
    );
    const updatedAt = new Date(Date.parse(target.updatedAt) + (newer ? 5 : -5)).toISOString();
    const rival = { ...target, title, updatedAt };
    const candidates = [rival, ...fresh].map((record, position) => ({ position, record }));
    const run = (notebook) => {
      const plan = runAtOnce(planImport(notebook, { candidates, skipped: [] }));
      runAtOnce(applyImport(notebook, plan, rule));
    };
    if (rule === "keepBoth") {
      return {
        run,
        after: swap(model, null, { ...rival, title: `${title} (imported)` }, ...fresh),
      };
    }
    if (!newer) return { run, after: swap(model, null, ...fresh) };
    return { run, after: swap(model, target, rival, ...fresh), kept: target };
  };

const ACTIONS = {
  create: (model, { title }) => ({
    run: (notebook) => notebook.saveCase(null, content({ title })),
    after: swap(model, null, content({ title })),
  }),
  edit: (model, { target, title }) => ({
    run: (notebook) => notebook.saveCase(target.id, { ...target, title }),
    after: swap(model, target, { ...target, title }),
    kept: target,
  }),
  changeStatus(model, { target }) {
    const status = STATUSES[(STATUSES.indexOf(target.status) + 1) % STATUSES.length];
    const after = swap(model, target, { ...target, status });
    return { run: (notebook) => notebook.setStatus(target.id, status), after, kept: target };
  },
  delete: (model, { target }) => ({
    run: (notebook) => notebook.deleteCase(target.id),
    after: swap(model, target),
    kept: target,
  }),
  restore(model, choices) {
    const { past, present } = choices;
    if (!past) return ACTIONS.edit(model, choices);
    const after = swap(model, present, past.record);
    const kept = present && lineOf(present) !== lineOf(past.record) && present;
    return { run: (notebook) => notebook.restore(past), after, kept };
  },
  importNewer: importing("keepNewer"),
  importBoth: importing("keepBoth"),
};

const FAULTS = {
  oneWriteFails: (write, at) => write === at,
  storageFills: (write, at, text) => write >= at && text !== undefined,
  appIsKilled: (write, at) => write >= at,
};

function same(actual, lines, what) {
  if (actual !== lines.join()) throw new Error(`${what}: ${actual} instead of ${lines.join()}`);
}

/** Does one action under one fault, relaunches, and returns the model as it then must be. */
function suffer(store, notebook, model, action, fault, at) {
  let writes = 0;
  store.beforeWrite = (_key, text) => {
    if (FAULTS[fault](writes++, at, text)) throw "refused";
  };
  let acknowledged = true;
  try {
    action.run(notebook);
  } catch (error) {
    if (error !== "refused") throw error;
    acknowledged = false;
  }
  store.beforeWrite = () => {};
  const expected = acknowledged ? action.after : model;
  same(shown(notebook), expected, "Memory holds");

  const disk = Object.assign(createMemoryStore(store.data), { full: fault === "storageFills" });
  const relaunched = launch(disk);
  same(shown(relaunched), expected, "A relaunch finds");
  same(relaunched.getState().damaged.join(), [], "Damaged");
  if (acknowledged && action.kept) {
    const [last] = relaunched.versionsOf(action.kept.id);
    same(lineOf(last.record), [lineOf(action.kept)], "History starts with");
  }
  return { writes, model: expected };
}

const step = fc.record({
  kind: fc.constantFrom(...Object.keys(ACTIONS)),
  n: fc.noBias(fc.nat(40)),
  fault: fc.constantFrom(...Object.keys(FAULTS)),
  at: fc.noBias(fc.nat(14)),
});

test("no acknowledged change is lost, whichever write fails or is the app's last", () => {
  let injected = 0;
  const holds = (steps) => {
    const first = makeCase({ title: "First" });
    const store = storeWithCases([first]);
    let notebook = launch(store);
    let model = [lineOf(first)];

    steps.forEach(({ kind, n, fault, at }, index) => {
      const { cases, deleted } = notebook.getState();
      const target = cases[n % cases.length];
      const versions = [...deleted, ...cases.flatMap(({ id }) => notebook.versionsOf(id))];
      const past = versions[n % versions.length];
      const present = past && notebook.getCase(past.record.id);
      const choices = { target, past, present, n, title: `Step ${index}.` };
      const action = ACTIONS[target ? kind : "create"](model, choices);

      const onACopy = (tried, write) => {
        const copy = createMemoryStore(store.data);
        return suffer(copy, launch(copy), model, action, tried, write);
      };
      const { writes } = onACopy(fault, Infinity);
      for (const tried of Object.keys(FAULTS)) {
        for (let write = 0; write < writes; write += 1) onACopy(tried, write);
        injected += writes;
      }
      // The sequence itself meets one of them, and carries on from whatever that leaves behind.
      model = suffer(store, notebook, model, action, fault, at).model;
      if (fault === "appIsKilled") notebook = launch(store);
    });
  };
  fc.assert(fc.property(fc.array(step, { minLength: 4, maxLength: 6 }), holds), {
    seed: 4,
    numRuns: 1000,
  });
  expect(injected).toBeGreaterThan(50_000);
}, 300_000);
