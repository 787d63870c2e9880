import type { Case } from "../../case/case";
import { uniqueChips } from "../../case/chips";
import { GAP, phraseAt, ROLE, roleOf } from "../analysis/token";
import type { CaseIndex } from "../index/caseIndex";
import type { Language } from "../language";
import { QUOTE_MARKS } from "../query/plan";
import { keyTermsOf } from "./keyTerms";
import { namesIn } from "./names";

/** With no diagnosis or symptom to lead the search, lesser findings only blur it. */
const SHARE_WITHOUT_CHIPS = 0.4;
/** The "112" of "Consultation 112" says nothing about the case. */
const BARE_NUMBER = / #?\d+(?= |$)/g;

/** "Diarrhoea" for "D+", so that cases which use the usual name count in full. */
function usualNamesFor(terms: readonly string[], language: Language): string[] {
  const tokens = language.reader.tokensOf(terms.join("\n"));
  return namesIn(tokens, language)
    .flatMap(({ concepts }) => concepts.slice(0, 1))
    .filter(
      ({ wordings }) => !tokens.some((_, at) => phraseAt(tokens, at, wordings[0]!, GAP.label)),
    )
    .map(({ usualName }) => usualName);
}

/** The case's diagnoses, symptoms and key exam findings, or for want of them what else it has. */
export function similarQuery(record: Case, index: CaseIndex): string {
  const chips = [...record.diagnoses, ...record.symptoms];
  const share = chips.length > 0 ? 0 : SHARE_WITHOUT_CHIPS;
  const terms = [...chips, ...keyTermsOf(record.examFindings, chips, index, share)];
  if (chips.length === 0) {
    terms.push(...usualNamesFor(terms, index.language));
    terms.unshift(...keyTermsOf(`${record.title}\n${record.complaint}`, terms, index, 0));
  }
  if (terms.length === 0) terms.push(...keyTermsOf(record.history, [], index, share));
  if (terms.length === 0) terms.push(record.title.replace(BARE_NUMBER, ""), record.complaint);

  // A quote would make a phrase compulsory, and a "no" would run on over commas.
  const plain = uniqueChips(terms.map((term) => term.replace(QUOTE_MARKS, "").trim())).filter(
    Boolean,
  );
  const tokens = index.language.reader.tokensOf(plain.join(" "));
  return plain.join(tokens.some((token) => roleOf(token) >= ROLE.no) ? "; " : ", ");
}
