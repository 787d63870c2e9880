import { BUILT_IN_SYNONYMS } from "@/core/synonyms/builtIn";
import { checkTerms } from "@/core/synonyms/group";

import { makeCase } from "../../support/cases";
import { engineWith, found } from "../search/support";

const groups = Object.values(BUILT_IN_SYNONYMS).flat();

test("there are hundreds of groups, each within the rules for a user's own", () => {
  expect(groups.length).toBeGreaterThanOrEqual(300);
  for (const terms of groups) expect(checkTerms(terms)).toEqual({ ok: true, value: terms });
});

test("a group's first term finds each of the others", () => {
  const engine = engineWith(groups.flat().map((history) => makeCase({ history })));
  const missed = groups.flatMap(([first, ...others]) =>
    others.filter((term) => engine.search(first, ({ history }) => history === term).total === 0),
  );
  expect(missed).toEqual([]);
});

test.each([
  ["vomiting", "gastroenteritis, pancreatitis, maropitant"],
  ["polyuria", "diabetes, kidney disease, insulin"],
  ["seizure", "epilepsy, phenobarbital"],
  ["pruritus", "atopy, fleas, oclacitinib"],
  ["lameness", "arthritis, laminitis, meloxicam"],
  ["murmur", "mitral valve disease, pimobendan"],
  ["heaving", "equine asthma"],
])("the sign %s leads to no disease or drug", (sign, note) => {
  expect(found(sign, note)).toEqual([]);
});
