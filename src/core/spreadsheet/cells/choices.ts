import type { Sex, Status } from "../../case/case";
import { wordsOf } from "./text";

/** Word order carries no meaning here: "neutered male" is "male, neutered", and "M/N" is "N/M". */
const spellingKey = (text: string): string => wordsOf(text).split(" ").sort().join(" ");

function readerOf<Choice extends string>(
  spellings: Record<Choice, string>,
): (cell: string) => Choice | undefined {
  const choices = new Map<string, Choice>();
  for (const choice of Object.keys(spellings) as Choice[]) {
    for (const spelling of spellings[choice].split(",")) choices.set(spellingKey(spelling), choice);
  }
  return (cell) => choices.get(spellingKey(cell));
}

export const readSex = readerOf<Sex>({
  unknown: "unknown, u, unk, not known, undetermined, unsexed",
  male: `male, m, ♂, me, em, mi, im, m e, m i, male entire, male intact, m entire, m intact, boy,
    stallion, colt, bull, ram, tup, boar, buck, billy, tom, hob, jack, cock, cockerel, rooster`,
  female: `female, f, ♀, fe, ef, fi, if, f e, f i, female entire, female intact, f entire, f intact,
    girl, bitch, queen, mare, filly, cow, heifer, ewe, sow, gilt, doe, nanny, jill, jenny, hen`,
  male_neutered: `male neutered, male castrated, male desexed, male altered, m neutered, m castrated,
    male n, male c, mn, nm, mc, cm, m n, m c, castrated, gelding, gelded, steer, bullock, wether,
    barrow, capon`,
  female_spayed: `female spayed, female speyed, female neutered, female desexed, female altered,
    f spayed, f neutered, female s, female n, fs, sf, fn, nf, f s, f n, spayed, speyed,
    spayed bitch`,
});

export const readStatus = readerOf<Status>({
  open: "open, opened, active, ongoing, in progress, new, pending, current",
  follow_up: "follow up, followup, f u, fu, recheck, re check, revisit, review, monitoring",
  closed: "closed, close, resolved, complete, completed, done, finished",
});

const NEUTERED: Partial<Record<Sex, Sex>> = { male: "male_neutered", female: "female_spayed" };
const SAYS_NEUTERED = /^(?:y|yes|true|1|x|neutered|spayed|castrated|desexed)$/i;

/** Many sheets keep neutering in a column of its own. */
export function withNeutering(sex: Sex, neutering = ""): Sex {
  return (SAYS_NEUTERED.test(neutering) && NEUTERED[sex]) || sex;
}
