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

function crossMeaning(a: string, b: string): boolean {
  const onlyIn = (word: string, other: string, parts: string[]): boolean =>
    parts.some((part) => word.includes(part) && !other.includes(part));
  return CONTRASTS.some((parts) => onlyIn(a, b, parts) && onlyIn(b, a, parts));
}

const undoubled = (word: string): string => word.replace(/(.)\1/g, "$1");
const consonants = (word: string): string => undoubled(word.replace(/[aeiouyh]/g, ""));

function swapsNeighbours(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

function isSlip(a: string, b: string, room: number): boolean {
  const edits = distance(a, b);
  if (edits > 2) return false;
  if (edits === 2) return swapsNeighbours(a, b) || (room >= 8 && consonants(a) === consonants(b));
  if (room >= 7 || undoubled(a) === undoubled(b)) return true;
  return room >= 5 && (a.length !== b.length || (room >= 6 && consonants(a) === consonants(b)));
}

/**
 * Whether one word can be taken for a mistyping of the other. `room` is the length of the stem:
 * among short words nearly every change makes another word, so they may only swap or double a
 * letter, while long ones may also lose, gain or change one, or get two vowels wrong.
 */
export function isNearSpelling(a: string, b: string, room: number): boolean {
  return isSlip(a, b, room) && !/\d/.test(a + b) && !crossMeaning(a, b);
}
