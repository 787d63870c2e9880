import { distance } from "fastest-levenshtein";

import { wordList } from "../analysis/wordList";

/** Word parts that look alike and mean different things, in the shared UK and US spelling. */
const CONTRASTS = wordList(`hypo/hyper ile/ili ureter/urethr abduc/adduc abax/adax intra/inter
  micro/macro endo/ecto/exo entrop/ectrop ante/anti pre/peri/pro para/peri itis/osis
  ectom/otom/ostom kalem/calem/calcem phag/phas/phak plasi/plegi/plast blast/clast cyst/cyt
  myel/myc/myos/mios perine/perone/peritone/perian arter/arthr nephr/neur thym/thyr/thyro
  sacr/sarc spher/scler hydr/hidr colic/colit/colon pleur/plur pylor/pyel hemat/hepat
  melen/melan lactat/lactas/lactos/lactul ose/ase prednisol/prednison staph/strep
  carp/card tarsal/dorsal mucus/mucos uremi/uria lipom/lymphom trial/trail`).map((set) =>
  set.split("/"),
);

function hasOwnPart(word: string, other: string, parts: string[]): boolean {
  for (const part of parts) if (word.indexOf(part) >= 0 && other.indexOf(part) < 0) return true;
  return false;
}

function crossMeaning(a: string, b: string): boolean {
  return CONTRASTS.some((parts) => hasOwnPart(a, b, parts) && hasOwnPart(b, a, parts));
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, "$1");
const consonants = (word: string): string => undoubled(word.replace(/[aeiouyh]/g, ""));

function swapsNeighbours(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

/**
 * The stem length from which each kind of slip is allowed. Among short words nearly every change
 * makes another word: cough and couch, licking and lacking.
 */
export const ROOM_FOR = { swapOrDouble: 4, loseOrGain: 5, vowel: 6, anyLetter: 7, twoVowels: 8 };

function isSlip(a: string, b: string, room: number): boolean {
  // Two slips are rarely at both ends, and this spares most candidates the edit distance.
  if (room < ROOM_FOR.swapOrDouble || (a[1] !== b[1] && a[a.length - 1] !== b[b.length - 1]))
    return false;
  const edits = distance(a, b);
  if (edits > 2) return false;
  if (edits === 2) {
    return swapsNeighbours(a, b) || (room >= ROOM_FOR.twoVowels && consonants(a) === consonants(b));
  }
  if (room >= ROOM_FOR.anyLetter) return true;
  if (a.length === b.length) return room >= ROOM_FOR.vowel && consonants(a) === consonants(b);
  return room >= ROOM_FOR.loseOrGain || undoubled(a) === undoubled(b);
}

/** Whether one word can be taken for a mistyping of the other, given the length of their stem. */
export function isNearSpelling(a: string, b: string, room: number): boolean {
  return isSlip(a, b, room) && !/\d/.test(a + b) && !crossMeaning(a, b);
}
