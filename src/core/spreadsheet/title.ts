import { shorten } from "../case/limits";
import { isPlaceholder } from "./cells/text";
import type { Gathered } from "./placeCell";

const LONGEST = 70;
/** A shorter first sentence, such as "BAR.", says too little alone. */
const FIRST_SENTENCE = /^.{14,}?(?=[.!?](?:\s|$))|^.+/;
const PUNCTUATION = /^[\s!-/:-@[-`{-~–—]*$/;
/** A value from a practice system's list, such as `post_op`, was not written to be read. */
const CODE = /^\w+_\w+$/;

const hasWords = (cell: string): boolean => /[^\d\s!-/:-@]{3}/.test(cell);

function opening(text: string): string {
  const start = text.slice(0, 4 * LONGEST).replace(/^[\s"“.,;:*•·]+/, "");
  const sentence = FIRST_SENTENCE.exec(start)?.[0] ?? "";
  const words = sentence.replace(/\s+/g, " ").replace(/[ "”.,;:]+$/, "");
  return shorten(words, LONGEST).replace(/[ ,;:]+\S{0,15}…$/, "…");
}

/**
 * A title for a row that has none, from what says most about the case. Names and unmapped cells
 * come last, because a case log shows titles and leaves names out.
 */
export function makeTitle(content: Gathered, longTitle: string, cells: readonly string[]): string {
  const sources = [
    longTitle,
    content.diagnoses.join(", "),
    CODE.test(content.complaint) ? "" : content.complaint,
    content.symptoms.join(", "),
    content.history,
    content.examFindings,
    content.treatmentPlan,
    content.complaint,
    content.differentials.join(", "),
    content.outcome,
    content.lessonsLearned,
    `${content.species} ${content.breed}`,
    content.patientName,
  ].concat(cells.filter(hasWords), cells);
  for (const source of sources) {
    const title = source && opening(source);
    if (!PUNCTUATION.test(title) && !isPlaceholder(title)) {
      return title.replace(/^[a-z](?![A-Z])/, (letter) => letter.toUpperCase());
    }
  }
  return shorten(cells[0] ?? "", LONGEST);
}
