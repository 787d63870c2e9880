import { grammarBits } from "./roles";
import { respell } from "./spelling";
import { SpellingIndex } from "./spellingIndex";
import { stem } from "./stem";
import { STOP_WORD_BIT, TERM_SHIFT, termOf, type Term, type Token } from "./token";

/** Every word read so far. Spelling and stemming run once for each. */
export class Vocabulary {
  readonly spellings = new SpellingIndex();
  private readonly grammar = grammarBits();
  private readonly tokens = new Map<string, Token>();
  private readonly terms = new Map<string, Term>();
  private readonly stems = [""];

  /** One more than the highest term. */
  get size(): number {
    return this.stems.length;
  }

  /** The token for a folded word, which is learnt if it is new. */
  learn(word: string): Token {
    const known = this.tokens.get(word);
    if (known !== undefined) return known;
    const bits = this.grammar.get(word) ?? 0;
    const spelling = respell(word);
    const key = bits & STOP_WORD_BIT ? word : stem(spelling);
    let term = this.terms.get(key);
    if (term === undefined) {
      term = this.stems.length;
      this.stems[term] = key;
      this.terms.set(key, term);
    }
    if (!(bits & STOP_WORD_BIT)) this.spellings.add(spelling, term);
    const token = (term << TERM_SHIFT) | bits;
    this.tokens.set(word, token);
    return token;
  }

  /** The term of a word that has been read in just this form, unless it is a stop word. */
  termOfForm(word: string): Term | undefined {
    const token = this.tokens.get(word);
    return token === undefined || token & STOP_WORD_BIT ? undefined : termOf(token);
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
