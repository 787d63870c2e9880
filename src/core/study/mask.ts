import type { Case } from "../case/case";
import type { Passage } from "../search/analysis/reader";
import { isStopWord, phraseAt, termOf } from "../search/analysis/token";
import { essentialNamesIn, isAbout, namesIn, type Name } from "../search/findings/names";
import { languageFor, type Language } from "../search/language";
import { expand, patternFor } from "../search/query/expand";
import { WEIGHT, type Pattern } from "../search/query/pattern";
import { runsOf, wordingOf } from "../search/snippets/runs";
import type { TextRun } from "../search/types";
import type { SynonymGroup } from "../synonyms/group";

/** Inside a longer name, a lesion or a technical word tells, but not the "cough" of a kennel. */
const SHORTEST_TECHNICAL_WORD = 8;
const FEWEST_INITIALS = 3;

function isHarmless(diagnosis: Passage, name: Name, language: Language): boolean {
  if (isAbout(name, "anatomy", "species", "notes")) return true;
  if (name.concepts.length > 0) return false;
  const { word } = diagnosis.words[name.start]!;
  return /^(?:\d|[a-z]$)/.test(word) || language.isRoutine(termOf(diagnosis.tokens[name.start]!));
}

/** The words of a diagnosis that would each give it away, and its initials. */
function tellingWords(diagnosis: Passage, names: Name[], language: Language): string[] {
  const { tokens, words } = diagnosis;
  const initials = words.filter((_, at) => !isStopWord(tokens[at]!)).map(({ word }) => word[0]);
  const telling = names.flatMap((name) => {
    if (name.end - name.start === 1) return [wordingOf(diagnosis, name)];
    return words
      .slice(name.start, name.end)
      .map(({ word }) => language.reader.passageOf(word))
      .filter((part) => {
        const [alone] = namesIn(part.tokens, language);
        if (!alone || isAbout(alone, "general") || isHarmless(part, alone, language)) return false;
        return (
          part.text.length >= SHORTEST_TECHNICAL_WORD ||
          isAbout(alone, "injuries", "tumours", "infections")
        );
      })
      .map((part) => part.text);
  });
  const acronym = initials.join("");
  const known = language.vocabulary.termOfWord(acronym);
  const meansElse = known !== undefined && (language.isListed(known) || language.isRoutine(known));
  return initials.length < FEWEST_INITIALS || meansElse ? telling : [...telling, acronym];
}

function giveaways(text: string, language: Language): Pattern[] {
  const diagnosis = language.reader.passageOf(text);
  const { tokens } = diagnosis;
  const names = essentialNamesIn(tokens, language).filter(
    (name) => !isHarmless(diagnosis, name, language),
  );
  const wordings =
    names.length > 0
      ? names.flatMap(({ concepts }) => concepts).flatMap((concept) => concept.wordings)
      : [Array.from(tokens, termOf)].filter((whole) => whole.length > 0);
  const usage = { language, casesWith: () => 1 };
  return tellingWords(diagnosis, names, language)
    .flatMap((word) => expand(language.reader.passageOf(word), usage).flat())
    .concat(wordings.map((wording) => patternFor(0, wording, WEIGHT.typed)));
}

/**
 * Marks the places where a text gives away one of the case's diagnoses, in any wording that search
 * would match. A denial names it just as well, so that is marked too.
 */
export function maskDiagnoses(
  record: Case,
  userGroups: readonly SynonymGroup[],
): (text: string) => TextRun[] {
  const language = languageFor(userGroups);
  return (text) => {
    // Read first, so that the text's own misspellings are among the words that can match.
    const passage = language.reader.passageOf(text);
    const patterns = record.diagnoses.flatMap((diagnosis) => giveaways(diagnosis, language));
    const firstTerms = new Set(patterns.map(({ terms }) => terms[0]));
    const spans = Array.from(passage.tokens).flatMap((token, start) =>
      (firstTerms.has(termOf(token)) ? patterns : [])
        .filter(({ terms, widestGap }) => phraseAt(passage.tokens, start, terms, widestGap))
        .map(({ terms }) => ({ start, end: start + terms.length })),
    );
    return runsOf(passage, spans);
  };
}
