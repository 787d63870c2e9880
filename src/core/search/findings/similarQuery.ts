import type { Case } from "../../case/case";
import { uniqueChips } from "../../case/chips";
import { ROLE, roleOf, termOf } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import { textOf } from "../snippets/runs";
import { findingsIn } from "./findings";

const MOST_KEY_TERMS = 8;
const FEWEST_TERMS = 2;

function keyTermsOf(text: string, index: CaseIndex): string[] {
  const passage = index.language.reader.passageOf(text);
  return findingsIn(passage, index.language)
    .map((finding) => {
      const uses = index.casesWith(termOf(passage.tokens[finding.end - 1]!));
      const weight = Math.log(1 + index.size / (uses + 1)) * (finding.concepts.length ? 3 : 1);
      return { text: textOf(passage, finding), weight };
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_KEY_TERMS)
    .map((term) => term.text);
}

export function similarQuery(record: Case, index: CaseIndex): string {
  const terms = [
    ...record.diagnoses,
    ...record.symptoms,
    ...keyTermsOf(record.examFindings, index),
  ];
  if (terms.length < FEWEST_TERMS) terms.push(record.title, ...keyTermsOf(record.complaint, index));
  const plain = uniqueChips(terms.map((term) => term.replace(/["“”„«»]/g, "")));
  const tokens = index.language.reader.tokensOf(plain.join(" "));
  return plain.join(tokens.some((token) => roleOf(token) >= ROLE.no) ? "; " : ", ");
}
