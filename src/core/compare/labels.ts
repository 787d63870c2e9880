import { keyOf, type DiagnosticTest } from "../case/case";
import { isStopWord, STANCE, stanceOf, termOf } from "../search/analysis/token";
import { essentialNamesIn, namesIn, type Name } from "../search/findings/names";
import type { Language } from "../search/language";
import { meaningOf, meetsAnyOf, type Meaning } from "./meaning";

export interface ComparedChip {
  text: string;
  shared: boolean;
}

/** A side is missing where that case had no such test, and empty where it has no result yet. */
export interface ComparedTest {
  name: string;
  left?: string;
  right?: string;
}

/** A chip or the name of a test. */
interface Label {
  text: string;
  present: Meaning[];
  absent: Meaning[];
  /** Whether this label says all that the other does. */
  covers(other: Label): boolean;
}

function readLabel(text: string, language: Language, pick: (tokens: Int32Array) => Name[]): Label {
  const passage = language.reader.passageOf(text);
  const present: Meaning[] = [];
  const absent: Meaning[] = [];
  for (const name of pick(passage.tokens)) {
    const isPresent = stanceOf(passage.tokens[name.start]!) < STANCE.lacking;
    (isPresent ? present : absent).push(meaningOf(passage, name, language));
  }
  const affirms = meetsAnyOf(present);
  const denies = meetsAnyOf(absent);
  const covers = (other: Label): boolean =>
    other.present.length + other.absent.length === 0
      ? keyOf(other.text) === keyOf(text)
      : other.present.every(affirms) && other.absent.every(denies);
  return { text, present, absent, covers };
}

/** A chip is shared when one on the other side says the same, perhaps in more or less detail. */
export function compareChips(
  left: readonly string[],
  right: readonly string[],
  language: Language,
): { left: ComparedChip[]; right: ComparedChip[]; inCommon: number } {
  const read = (text: string): Label =>
    readLabel(text, language, (tokens) => essentialNamesIn(tokens, language));
  const mark = (labels: Label[], others: Label[]): ComparedChip[] =>
    labels.map((label) => ({
      text: label.text,
      shared: others.some((other) => other.covers(label) || label.covers(other)),
    }));
  const [a, b] = [left.map(read), right.map(read)];
  const sides = { left: mark(a, b), right: mark(b, a) };
  const counts = Object.values(sides).map((chips) => chips.filter(({ shared }) => shared).length);
  return { ...sides, inCommon: Math.min(...counts) };
}

/** The left case's tests in order, each beside the same test on the right, then the rest. */
export function lineUpTests(
  left: readonly DiagnosticTest[],
  right: readonly DiagnosticTest[],
  language: Language,
): ComparedTest[] {
  // Qualifiers count here: the left stifle's radiograph is not the right one's.
  const pick = (tokens: Int32Array): Name[] =>
    namesIn(tokens, language).filter(
      ({ start, end }) =>
        end - start > 1 || !(isStopWord(tokens[start]!) || termOf(tokens[start]!) === test),
    );
  const test = language.vocabulary.termOfWord("test");
  const lefts = left.map((row) => ({ row, label: readLabel(row.name, language, pick) }));
  const unpaired = right.map((row) => ({ row, label: readLabel(row.name, language, pick) }));

  const paired = lefts.map(({ row, label }): ComparedTest => {
    const at = unpaired.findIndex(
      (other) => other.label.covers(label) && label.covers(other.label),
    );
    const own = { name: row.name, left: row.result };
    return at < 0 ? own : { ...own, right: unpaired.splice(at, 1)[0]!.row.result };
  });
  return paired.concat(unpaired.map(({ row }) => ({ name: row.name, right: row.result })));
}
