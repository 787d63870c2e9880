import { makeCase } from "../../support/cases";
import { engineWith } from "./support";

function similarQuery(fields) {
  const record = makeCase(fields);
  return engineWith([record]).similarQuery(record);
}

test("takes the diagnoses, the symptoms and the exam's findings, as readable words", () => {
  const query = similarQuery({
    diagnoses: ["Closed-cervix pyometra"],
    symptoms: ["Lethargy", "PU/PD"],
    examFindings:
      "Owner reports lethargic today. Chest clear, no murmur or crackles. Vulval discharge, " +
      "pyrexic. Recheck if vomiting.",
  });
  expect(query).toBe("Closed-cervix pyometra, Lethargy, PU/PD, Vulval discharge, pyrexic");
});

test("words that stood together stay together", () => {
  const query = similarQuery({
    symptoms: ["Quiet"],
    examFindings: "T 39.8, tacky gums, tense caudal abdomen",
  });
  expect(query).toBe("Quiet, tacky gums, tense caudal abdomen");
});

test("not eating is a finding, and shorthand is given whole", () => {
  expect(similarQuery({ symptoms: ["Quiet"], examFindings: "v/d, not eating" })).toBe(
    "Quiet; V+; D+; not eating",
  );
});

test("a case that is only a note is searched by its main findings and their usual names", () => {
  const examFindings = "D+ since Sunday. Gave wormer and clipped nails. D+ watery.";
  expect(similarQuery({ title: "Recheck", examFindings })).toBe("D+, diarrhoea");
});

test("a sparse case falls back to its title and complaint", () => {
  expect(
    similarQuery({ title: "Wobbly alpaca", complaint: "Head tilt", examFindings: "NAD" }),
  ).toBe("Wobbly, Head tilt");
  expect(similarQuery({ title: "Recheck" })).toBe("Recheck");
});

test("narrative words and a title's number are left out", () => {
  const examFindings = "Long talk about their holiday and moving abroad in the spring";
  expect(similarQuery({ title: "Consultation 112", examFindings })).toBe("Consultation");
});

test("a quote mark in a chip does not become a phrase", () => {
  expect(similarQuery({ symptoms: ['2" wound', '"Sad" face'] })).toBe("2 wound, Sad face");
});
