import { maskDiagnoses } from "@/core/study/mask";

import { makeCase } from "../../support/cases";
import { written } from "../search/support";

const masked = (diagnosis, text, groups = []) =>
  written(maskDiagnoses(makeCase({ diagnoses: [diagnosis] }), groups)(text));

test.each([
  ["Pyometra", "Referred as a [pyo]; her sister had [pyometra]."],
  ["Acute pancreatitis", "Acute onset, as with her last [pancreatits]."],
  ["Hypoadrenocorticism", "Looks [Addisonian]. No history of [Addison’s disease]."],
  ["Hypothyroidism", "Recheck if [hypothyroid], though the cat at home is hyperthyroid."],
  ["Left aural haematoma", "Left ear swollen, like the [hematoma] last year."],
  ["Chronic kidney disease", "Chronic weight loss, small kidneys, known [CKD]."],
  ["Kennel cough", "A harsh cough. Not vaccinated against [kennel cough]."],
  ["Gastric foreign body", "Body condition good. Owner fears an [FB]."],
  ["GDV", "🐕 Café dog, query [gastric dilatation-volvulus]"],
  ["Sudden acquired retinal degeneration", "Referred as [SARD]."],
  ["Cat bite abscess", "[Abscess] on the face from a cat [bite]."],
  ["GDV", "Suspected [gastric dilatation and volvulus]."],
  ["Diabetes mellitus", "A known [diabetic]."],
])("%s is hidden in: %s", (diagnosis, expected) => {
  expect(masked(diagnosis, expected.replace(/[[\]]/g, ""))).toBe(expected);
});

test("my own word for the diagnosis is hidden", () => {
  const groups = [{ id: "g", terms: ["splenic mass", "bad spleen"], builtIn: false }];
  expect(masked("Splenic mass", "Another bad spleen", groups)).toBe("Another [bad spleen]");
});

test("a diagnosis without words hides nothing", () => {
  expect(masked("???", "Off colour")).toBe("Off colour");
});
