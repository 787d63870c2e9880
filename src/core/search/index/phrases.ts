import { STANCE } from "../analysis/token";
import { withRoom } from "../analysis/tokenBuffer";
import { stanceOfPhrase, stringOf, type PackedText, type Phrase } from "./packedText";
import { FIELD_BITS, firstMention, SLOT_SHIFT, stanceIn, withAnotherMention } from "./posting";
import type { Posting, PostingList } from "./posting";

/** Postings for a phrase, found by searching the text of the fields that `candidates` name. */
export function findPhrase(
  phrase: Phrase,
  candidates: ArrayLike<Posting>,
  texts: readonly (PackedText | undefined)[],
  starts: Int32Array,
): PostingList {
  const needle = stringOf(phrase.terms);
  let postings: Uint32Array = new Uint32Array(candidates.length);
  let length = 0;
  let cases = 0;
  let affirming = 0;
  let lastCounted = -1;
  let lastAffirming = -1;
  let lastSearched = -1;
  let at = -1;
  for (let i = 0, count = candidates.length; i < count; i++) {
    const slot = candidates[i]! >>> SLOT_SHIFT;
    const number = slot >>> FIELD_BITS;
    const text = texts[number]!;
    if (number !== lastSearched) at = text.terms.indexOf(needle, starts[slot]);
    lastSearched = number;
    if (at < 0) continue;

    const firstOfSlot = length;
    for (; at >= 0 && at < starts[slot + 1]!; at = text.terms.indexOf(needle, at + 1)) {
      const stance = at >= starts[slot]! ? stanceOfPhrase(text, at, phrase) : undefined;
      if (stance === undefined) continue;
      let place = firstOfSlot;
      while (place < length && stanceIn(postings[place]!) !== stance) place++;
      if (place < length) {
        postings[place] = withAnotherMention(postings[place]!);
        continue;
      }
      if (length >= count) postings = withRoom(postings, length + 1);
      postings[length++] = firstMention(slot, stance);
      if (number !== lastCounted) cases++;
      lastCounted = number;
      if (stance >= STANCE.denied || number === lastAffirming) continue;
      affirming++;
      lastAffirming = number;
    }
  }
  return { postings: postings.subarray(0, length), cases, affirming };
}

export function phraseTest(phrase: Phrase): (text: PackedText) => boolean {
  const needle = stringOf(phrase.terms);
  return (text) => {
    let at = text.terms.indexOf(needle);
    while (at >= 0 && stanceOfPhrase(text, at, phrase) === undefined) {
      at = text.terms.indexOf(needle, at + 1);
    }
    return at >= 0;
  };
}
