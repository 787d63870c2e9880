import * as fc from "fast-check";

import { languageFor } from "@/core/search/language";

import { makeCase } from "../../support/cases";
import { engineWith, notebookOf, written } from "./support";

function snippets(query, fields) {
  const record = makeCase(fields);
  const found = engineWith([record]).search(query).snippets(record);
  return found.map(({ field, runs }) => `${field}: ${written(runs)}`);
}

test("a synonym is highlighted in its field", () => {
  expect(snippets("vomiting", { examFindings: "emesis twice daily" })).toEqual([
    "examFindings: [emesis] twice daily",
  ]);
});

test("highlights land on the right letters after accents and emoji", () => {
  expect(snippets("edema V+", { history: "🐶 İnci, cafe\u0301 dog: œdema,\nthen V++." })).toEqual([
    "history: 🐶 İnci, cafe\u0301 dog: [œdema], then [V++].",
  ]);
});

test("two snippets show as much of the query as they can", () => {
  const fields = {
    title: "Vomiting cat",
    complaint: "Vomiting",
    symptoms: ["Vomiting"],
    history: "Lethargic",
  };
  expect(snippets("vomiting lethargy", fields)).toEqual([
    "complaint: [Vomiting]",
    "history: [Lethargic]",
  ]);
});

test("the title is quoted when nothing else matches", () => {
  expect(snippets("colic", { title: "Spasmodic colic" })).toEqual(["title: Spasmodic [colic]"]);
});

test("matching chips come first", () => {
  expect(snippets("vomiting lethargy", { symptoms: ["Lethargy", "PU/PD", "Vomiting"] })).toEqual([
    "symptoms: [Lethargy] · [Vomiting] · PU/PD",
  ]);
});

test("a long note is cut around the match, and keeps the denial", () => {
  const padding = "Walked in by himself. ".repeat(10);
  const history = `${padding}No regurgitation, haematochezia, polydipsia or cough. ${padding}`;
  const [snippet] = snippets("cough", { history });
  expect(snippet).toMatch(/^history: …No regurgitation.* or \{cough\}\. .*…$/);
  expect(snippet.length).toBeLessThan(120);
});

test("a real mention is shown rather than a denial", () => {
  const history = `No cough at first. ${"Walked in by himself. ".repeat(10)}Now coughing.`;
  expect(snippets("cough", { history })[0]).toMatch(/Now \[coughing\]\.$/);
});

test("says which other words matched", () => {
  const engine = notebookOf("vomited", "V+ twice", "emesis", "v/d again", "no vom");
  expect(engine.search("vomiting").alsoMatched()).toEqual(["emesis", "V+"]);
});

test("every word of any text has its own place in it", () => {
  const { reader } = languageFor([]);
  const bits =
    "v d c s vd vdcs no not if or and ve neg non isn't İ é ﬁ 犬 🐶 3 K + - / , . : ( ' \n \u00ad \u0301 \u212a";
  const text = fc.array(fc.constantFrom(" ", " ", " ", ...bits.split(" ")), { size: "medium" });
  fc.assert(
    fc.property(text, (parts) => {
      const { tokens, words } = reader.passageOf(parts.join(""));
      expect(tokens).toHaveLength(words.length);
      expect(
        words.filter((word, i) => word.end <= word.start || word.start < words[i - 1]?.end),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
