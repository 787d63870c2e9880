import { makeCase } from "../../support/cases";
import { engineWith, found, notebookOf, scores } from "./support";

function markOn(query, note) {
  const results = notebookOf(note).search(query);
  return results.snippets(results.top(1)[0].record)[0].runs.find((run) => run.mark).mark;
}

test.each([
  ["vomiting", "no v/d/c/s"],
  ["sneezing", "no v/d/c/s"],
  ["cough", "No vomiting, diarrhoea or cough"],
  ["cough", "no vomiting/diarrhoea, cough/sneeze. Keen on food"],
  ["lameness", "No heat, swelling, crepitus and lameness."],
  ["polyuria", "PUPD-"],
  ["vomiting", "v/d-, keen on food"],
  ["vomiting", "stop if any vomiting"],
  ["seizure", "monitor for tremors or seizures"],
  ["dehiscence", "warned of the risk of dehiscence"],
  ["murmur", "no obvious left apical heart murmur"],
  ["fracture", "without any evidence of a fracture"],
  ["pruritus", "doesn't seem itchy"],
  ["pain", "abdomen non-painful"],
  ["vomiting", "Vomiting: none"],
  ["cough", "Cough: no"],
  ["fleas", "fleas not seen"],
  ["murmur", "murmur not heard today"],
  ["seizure", "Seizure-free for a year"],
  ["pain", "pain free"],
  ["seizure", "free of seizures"],
  ["giardia", "negative for Giardia"],
  ["FeLV", "FeLV/FIV -ve"],
  ["FeLV", "FeLV and FIV tests were negative"],
  ["pancreatitis", "pancreatitis was ruled out"],
])("%s is denied or supposed in: %s", (query, note) => {
  expect(markOn(query, note)).toBe("denied");
});

test.each([
  ["diarrhoea", "no vomiting but diarrhoea"],
  ["diarrhoea", "No vomiting. Diarrhoea"],
  ["diarrhoea", "No vomiting\nDiarrhoea"],
  ["diarrhoea", "no vomiting, diarrhoea for three days"],
  ["diarrhoea", "no blood in the diarrhoea"],
  ["cough", "no better and coughing all night"],
  ["cough", "no improvement in cough"],
  ["cough", "non-productive cough"],
  ["vomiting", "not eating and vomiting"],
  ["vomiting", "hasn't stopped vomiting"],
  ["vomiting", "Vomiting - no blood"],
  ["vomiting", "vomiting- mostly bile"],
  ["lymphoma", "cannot rule out lymphoma"],
  ["eating", "not eating"],
  ["inappetence", "not eating"],
  ["weight bearing", "non-weight-bearing"],
  ["lame", "non-weight-bearing lame"],
  ["urine", "urine free catch"],
  ["rods", "gram negative rods"],
])("%s is a finding in: %s", (query, note) => {
  expect(markOn(query, note)).toBe("match");
});

test("a denial ranks well below real mentions, even by a synonym, and is still shown", () => {
  const [real, synonym, denied] = scores("vomiting", "vomiting", "V+", "no vomiting");
  expect(real).toBe(100);
  expect(denied).toBeGreaterThan(0);
  expect(denied).toBeLessThan(synonym / 2);
});

test("a denial does not reach the next chip", () => {
  const record = makeCase({ symptoms: ["no cough", "sneezing"] });
  const [{ runs }] = engineWith([record]).search("sneezing").snippets(record);
  expect(runs).toContainEqual({ text: "sneezing", mark: "match" });
});

test.each([
  ["no murmur", "no audible murmur", "loud murmur"],
  ["not eating", "inappetent", "eating well"],
  ["non-weight-bearing", "not weight bearing", "weight bearing"],
  ["FeLV+", "FeLV positive", "FeLV negative"],
  ["FeLV+", "FeLV+", "FeLV-"],
  ["FeLV+", "FeLV +ve", "FeLV booster"],
  ["FeLV-", "FeLV neg", "FeLV+"],
])("%s ranks %s above %s", (query, wanted, other) => {
  expect(found(query, wanted, other)[0]).toBe(wanted);
});

test("FeLV+ reads a test's result", () => {
  const cat = (result) =>
    makeCase({ title: result, diagnostics: [{ id: "r", name: "FeLV SNAP", result }] });
  const hits = engineWith([cat("Positive"), cat("Negative")])
    .search("FeLV+")
    .top(2);
  expect(hits.map((hit) => hit.record.title)).toEqual(["Positive", "Negative"]);
});
