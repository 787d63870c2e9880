import { grammarBits } from "./roles";
import { respell } from "./spelling";
import { SpellingIndex } from "./spellingIndex";
import { stem } from "./stem";
import { STOP_WORD_BIT, TERM_SHIFT, type Term, type Token } from "./token";

/** Every word read so far. */
export class Vocabulary {
  readonly spellings = new SpellingIndex();
  private readonly grammar = grammarBits();
  private readonly stopTerms = new Map<string, Term>();
  private readonly longForms = new Set<string>();
  private readonly terms = new Map<string, Term>();
  private readonly stems = [""];
  private readonly lastStopTerm: Term;

  constructor() {
    this.grammar.forEach((bits, word) => {
      if (bits & STOP_WORD_BIT) this.stopTerms.set(word, this.stems.push(word) - 1);
    });
    this.lastStopTerm = this.stems.length - 1;
  }

  /** One more than the highest term. */
  get size(): number {
    return this.stems.length;
  }

  /** The token for a folded word, which is learnt if it is new. */
  learn(word: string): Token {
    const bits = this.grammar.get(word) ?? 0;
    if (bits & STOP_WORD_BIT) return (this.stopTerms.get(word)! << TERM_SHIFT) | bits;
    const spelling = respell(word);
    const key = stem(spelling);
    let term = this.terms.get(key);
    if (term === undefined) {
      term = this.stems.length;
      this.stems[term] = key;
      this.terms.set(key, term);
      this.spellings.add(key, term);
    }
    // A slip may lie in the ending: "vomitign" is near "vomiting", but far from "vomit".
    if (spelling.length > key.length + 1 && !this.longForms.has(spelling)) {
      this.longForms.add(spelling);
      this.spellings.add(spelling, term);
    }
    return (term << TERM_SHIFT) | bits;
  }

  isStopTerm(term: Term): boolean {
    return term <= this.lastStopTerm;
  }

  /** A quick look-up for a word without an ending, such as the first half of a compound. */
  termOfBareWord(word: string): Term | undefined {
    const stemLostItsE = word.length > 4 && word[word.length - 1] === "e";
    return this.terms.get(word) ?? (stemLostItsE ? this.terms.get(word.slice(0, -1)) : undefined);
  }

  /** The term of a word that has been read in any form. */
  termOfWord(word: string): Term | undefined {
    return this.terms.get(stem(respell(word)));
  }

  termOfStem(key: string): Term | undefined {
    return this.terms.get(key);
  }

  stemOf(term: Term): string {
    return this.stems[term] ?? "";
  }
}
