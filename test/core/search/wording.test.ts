import { makeCase } from "../../support/cases";
import { engineWith, found, scores } from "./support";

test.each([
  ["vomiting", "V+ overnight"],
  ["diarrhoea", "d++ since Friday"],
  ["vomiting", "3 days of v/d"],
  ["diarrhea", "V+D+ again"],
  ["vomiting", "V and D after the barbecue"],
  ["V+", "vomited twice"],
  ["PU/PD", "pupd for a month"],
  ["pupd", "PU/PD for a month"],
  ["polydipsia", "PU/PD for a month"],
  ["x-ray", "xray booked"],
  ["xray", "x ray booked"],
  ["x ray", "X-rays booked"],
  ["T3-L3", "T3-L3 myelopathy"],
  ["3/6", "grade 3/6 murmur"],
  ["3/6", "grade III/VI murmur"],
  ["GDV", "gastric dilatation and volvulus"],
  ["39.5", "T39.5C"],
  ["T4", "low T4"],
  ["K", "K+ 7.9"],
  ["cushings", "Cushing’s suspected"],
  ["edema", "œdema of the sheath"],
  ["foreign body", "gastric FB"],
  ["FB", "linear foreign bodies"],
  ["anorexia", "isn't eating"],
  ["hindquarter", "hind quarter"],
  ["stenosis", "stenotic canals"],
  ["second", "2nd degree block"],
])("%s finds: %s", (query, note) => {
  expect(found(query, note, "routine booster")).toEqual([note]);
});

test.each([
  ["diarrhoea", "diarrhea"],
  ["haemorrhage", "hemorrhage"],
  ["oesophagus", "esophagus"],
  ["tumours", "tumor"],
  ["goitre", "goiter"],
  ["catheterised", "catheterized"],
  ["paralysed", "paralyzed"],
  ["sulphate", "sulfate"],
  ["leucocyte", "leukocytes"],
  ["moulting", "molt"],
  ["seizure", "seizures"],
  ["abscess", "abscesses"],
  ["calculus", "calculi"],
  ["vertebra", "vertebrae"],
  ["metastasis", "metastases"],
  ["biopsy", "biopsied"],
  ["bite", "biting"],
  ["hoof", "hooves"],
  ["Löwchen", "lowchen"],
])("%s and %s are one word", (a, b) => {
  expect(scores(a, a, b)).toEqual([100, 100]);
});

test.each([
  ["pus", "PU"],
  ["red", "ring"],
  ["rat", "rate"],
  ["cat", "cataract"],
  ["cough", "couch"],
  ["hypothyroidism", "hyperthyroidism"],
  ["hypokalaemia", "hypocalcaemia"],
  ["hypoechoic", "hyperechoic"],
  ["ileum", "ilium"],
  ["ileal", "ilial"],
  ["ureter", "urethra"],
  ["ureteral", "urethral"],
  ["abduction", "adduction"],
  ["gastrotomy", "gastrostomy"],
  ["microcytic", "macrocytic"],
  ["febrile", "afebrile"],
  ["39.5", "39.6"],
  ["3/6", "6/3"],
  ["T4", "T3"],
  ["ALT", "ALP"],
  ["diarrhoea", "purulent d/c"],
  ["diarrhoea", "D-dimer"],
  ["vomiting", "VD view"],
  ["x-ray", "x 3 days"],
  ["seizure", "fit and well"],
  ["abrasion", "grazing"],
])("%s and %s stay apart", (a, b) => {
  expect(found(a, a, b)).toEqual([a]);
  if (a.length > 3) expect(found(a, b)).toEqual([]);
});

test.each([
  ["pancrea", "pancreatitis"],
  ["pruritus", "pruritis"],
  ["pruritis", "pruritus"],
  ["vomiting", "vommited"],
  ["vomitign", "emesis"],
  ["diarhea", "diarrhoea"],
  ["diarrhoea", "diarr"],
  ["meloxicam", "meloxicom"],
])("%s finds %s, though unfinished or misspelt", (query, note) => {
  expect(found(query, note, "routine booster")).toEqual([note]);
});

test("a misspelling ranks below the word as typed", () => {
  expect(found("pruritus", "pruritus", "pruritis")).toEqual(["pruritus", "pruritis"]);
});

test.each([
  ["vomiting", 4, ["vomited", "emesis"]],
  ["diarrhoea", 4, ["diarrhea"]],
  ["haemorrhage", 4, ["hemorrhage"]],
  ["tumours", 3, ["tumor"]],
  ["chewing", 3, ["chewed"]],
  ["biopsies", 3, ["biopsy"]],
])("results never vanish while typing %s", (word, from, notes) => {
  for (let length = from; length <= word.length; length++) {
    const typed = word.slice(0, length);
    expect([typed, found(typed, ...notes)]).toEqual([typed, notes]);
  }
});

test("my own synonyms work at once, in both directions, until I remove them", () => {
  const engine = engineWith([
    makeCase({ history: "ADR" }),
    makeCase({ history: "ain't doing right" }),
  ]);
  expect(engine.search("ADR").total).toBe(1);
  engine.setUserSynonyms([{ id: "g", terms: ["ADR", "ain't doing right"], builtIn: false }]);
  expect(engine.search("ADR").total).toBe(2);
  expect(engine.search("ain’t doing right").total).toBe(2);
  engine.setUserSynonyms([]);
  expect(engine.search("ADR").total).toBe(1);
});
