import type { Case } from "../../case/case";
import type { Term } from "../analysis/token";
import { withRoom, type TokenBuffer } from "../analysis/tokenBuffer";
import { FIELDS, itemsOf } from "../fields";
import type { Language } from "../language";
import { FieldStatistics } from "./fieldStatistics";
import { pack, termAt, type PackedText, type Phrase } from "./packedText";
import { findPhrase, phraseTest } from "./phrases";
import { slotOf, type PostingList } from "./posting";
import { PostingLists } from "./postingLists";

/** Which cases use which words. Each case has a small number, which is used again once it is free. */
export class CaseIndex {
  readonly fields = new FieldStatistics();
  private readonly lists = new PostingLists();
  private readonly numbers = new Map<string, number>();
  private readonly freeNumbers: number[] = [];
  private readonly records: (Case | undefined)[] = [];
  private snapshot: (Case | undefined)[] | undefined;
  private readonly texts: (PackedText | undefined)[] = [];
  /** By slot: where the field begins in its case's text. The slot after the last marks the end. */
  private starts: Int32Array = new Int32Array(0);
  private readonly buffer: TokenBuffer = { tokens: new Int32Array(0), length: 0 };

  constructor(readonly language: Language) {}

  get size(): number {
    return this.numbers.size;
  }

  get termsInUse(): number {
    return this.lists.termsInUse;
  }

  get byteLength(): number {
    const { spellings } = this.language.vocabulary;
    const parts = [this.lists, spellings, this.fields, this.starts, this.buffer.tokens];
    const inTexts = this.texts.reduce((sum, text) => sum + (text?.marks.byteLength ?? 0), 0);
    return parts.reduce((sum, part) => sum + part.byteLength, inTexts);
  }

  has(id: string): boolean {
    return this.numbers.has(id);
  }

  /** The cases by number, as they are now: later changes leave the array alone. */
  cases(): readonly (Case | undefined)[] {
    return (this.snapshot ??= this.records.slice());
  }

  casesWith(term: Term): number {
    return this.lists.casesWith(term);
  }

  /** The case must not be in the index already. */
  add(record: Case): void {
    const { buffer, lists } = this;
    const { reader, vocabulary } = this.language;
    const number = this.freeNumbers.pop() ?? this.records.length;
    const starts = (this.starts = withRoom(this.starts, slotOf(number + 1, 0)));
    const first = slotOf(number, 0);
    const end = first + FIELDS.length;
    buffer.length = 0;
    for (let slot = first; slot < end; slot++) {
      const items = itemsOf(record, FIELDS[slot - first]!.name);
      for (let i = 0; i < items.length; i++) if (items[i]) reader.append(items[i]!, buffer);
      starts[slot + 1] = buffer.length;
    }
    lists.beginCase(vocabulary.size);
    for (let slot = first; slot < end; slot++) {
      if (starts[slot] === starts[slot + 1]) continue;
      this.fields.fill(slot, lists.add(slot, buffer.tokens, starts[slot]!, starts[slot + 1]!));
    }
    this.texts[number] = pack(buffer, vocabulary.size);
    this.records[number] = record;
    this.numbers.set(record.id, number);
    this.snapshot = undefined;
  }

  remove(id: string): void {
    const number = this.numbers.get(id);
    if (number === undefined) return;
    const text = this.texts[number]!;
    for (let at = 0; at < text.terms.length; at++) {
      this.lists.remove(termAt(text, at), number);
    }
    FIELDS.forEach((_, field) => this.fields.clear(slotOf(number, field)));
    this.texts[number] = this.records[number] = this.snapshot = undefined;
    this.numbers.delete(id);
    this.freeNumbers.push(number);
  }

  /** Where a word or phrase occurs. Stop words have no postings, so it needs one other word. */
  find(phrase: Phrase): PostingList {
    let rarest = 0;
    for (const term of phrase.terms) {
      if (this.language.vocabulary.isStopTerm(term)) continue;
      if (rarest === 0 || this.casesWith(term) < this.casesWith(rarest)) rarest = term;
    }
    const list = this.lists.listOf(rarest);
    return phrase.terms.length === 1
      ? list
      : findPhrase(phrase, list.postings, this.texts, this.starts);
  }

  /** A test, by case number, of whether a case holds the phrase. */
  holding(phrase: Phrase): (number: number) => boolean {
    const isIn = phraseTest(phrase);
    return (number) => {
      const text = this.texts[number];
      return text !== undefined && isIn(text);
    };
  }
}
