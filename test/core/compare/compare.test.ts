import { compareCases } from "@/core/compare/compare";

import { makeCase } from "../../support/cases";
import { written } from "../search/support";

const compare = (a, b, groups = []) => compareCases(makeCase(a), makeCase(b), groups);
const sharedOf = (chips) => chips.filter((chip) => chip.shared).map((chip) => chip.text);
const rows = (...tests) => tests.map(([name, result]) => ({ id: name, name, result }));

function exams(left, right) {
  const [row] = compare({ examFindings: left }, { examFindings: right });
  return [written(row.left), written(row.right)];
}

test("shows the fields that either case fills, in the editor's order", () => {
  const compared = compare(
    { tags: ["night"], complaint: "Off colour", species: "Dog" },
    { lessonsLearned: "Look under the tongue", diagnoses: ["Linear foreign body"] },
  );
  expect(compared.map((row) => row.field)).toEqual([
    "complaint",
    "diagnoses",
    "lessonsLearned",
    "tags",
  ]);
  expect(compared[0].right).toEqual([]);
});

test("chips that say the same in other words are in common", () => {
  const [row] = compare(
    { symptoms: ["Lethargy", "Chronic vomiting", "PU/PD", "Pruritis", "Not eating"] },
    { symptoms: ["Lethargic", "Emesis", "Collapse", "Itchy", "Anorexia"] },
  );
  expect(sharedOf(row.left)).toEqual(["Lethargy", "Chronic vomiting", "Pruritis", "Not eating"]);
  expect(sharedOf(row.right)).toEqual(["Lethargic", "Emesis", "Itchy", "Anorexia"]);
  expect(row.inCommon).toBe(4);
});

test.each([
  ["Vomiting", "No vomiting"],
  ["Hypothyroidism", "Hyperthyroidism"],
  ["Heart murmur", "Heart failure"],
  ["Neck pain", "Abdominal pain"],
  ["Weight loss", "Weight gain"],
  ["Acute colitis", "Acute glaucoma"],
  ["Drinking", "Not drinking"],
])("%s and %s are not in common", (left, right) => {
  expect(compare({ symptoms: [left] }, { symptoms: [right] })[0].inCommon).toBe(0);
});

test("the same tag is in common, whatever its words", () => {
  expect(compare({ tags: ["Acute", "???"] }, { tags: ["acute", "???"] })[0].inCommon).toBe(2);
});

test("my own synonyms count", () => {
  const groups = [{ id: "g", terms: ["ADR", "off colour"], builtIn: false }];
  expect(compare({ symptoms: ["ADR"] }, { symptoms: ["Off colour"] }, groups)[0].inCommon).toBe(1);
});

test("shared findings are marked in text, but a body part alone is not one", () => {
  expect(
    exams("Tacky gums, tense abdomen, emesis.", "Abdomen doughy, V+ twice, tacky gums."),
  ).toEqual([
    "[Tacky gums], tense abdomen, [emesis].",
    "Abdomen doughy, [V+] twice, [tacky gums].",
  ]);
});

test("denied, normal and routine words are not findings", () => {
  const left = "Owner reports vomiting today. Hydration good.";
  const right = "Owner reports no vomiting today. Hydration good.";
  expect(exams(left, right)).toEqual([left, right]);
});

test("a value that is high in one case and low in the other is not shared", () => {
  expect(exams("ALT high, raised urea", "ALT low, urea elevated")[0]).toBe(
    "ALT high, [raised urea]",
  );
});

test("a finding in the history meets the other case's symptom", () => {
  const compared = compare({ history: "Threw up twice" }, { symptoms: ["Vomiting"] });
  expect(written(compared[1].left)).toBe("[Threw up] twice");
});

test("tests of the same name line up, however it is written", () => {
  const [row] = compare(
    {
      diagnostics: rows(
        ["CBC", "Neutrophilia"],
        ["Chest x-rays", ""],
        ["Left stifle tap", "Turbid"],
      ),
    },
    {
      diagnostics: rows(
        ["Right stifle tap", "Clear"],
        ["Thoracic radiographs", "Small heart"],
        ["Haematology", "Normal"],
      ),
    },
  );
  expect(row.tests).toStrictEqual([
    { name: "CBC", left: "Neutrophilia", right: "Normal" },
    { name: "Chest x-rays", left: "", right: "Small heart" },
    { name: "Left stifle tap", left: "Turbid" },
    { name: "Right stifle tap", right: "Clear" },
  ]);
});
