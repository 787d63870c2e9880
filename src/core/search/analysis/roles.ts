import { ROLE, STOP_WORD_BIT } from "./token";
import { wordList } from "./wordList";

const STOP_WORDS = `a about after also an and any are as at be been being but by did do does for from had has have he
  her him his i if in into is it its no non nor not of on or our she so than that the their them
  then there these they this those to was we were what when which who will with without would`;

const WORDS_BY_ROLE: Record<Exclude<keyof typeof ROLE, "content">, string> = {
  // Passed over between a cue and its subject: "no obvious signs of", "FeLV test was negative".
  filler: `aware a an the any all other more further new recent current currently longer really yet ever
    even much very too obvious obviously obv overt apparent real true significant known visible
    audible palpable sign signs symptoms evidence history hx episode episodes bout bouts be been
    being he she it they there his her their test tests snap elisa pcr antigen serology result
    results both weight wt incl including include eg like possible poss potential`,
  or: "or nor etc",
  and: "and",
  // These end a denial once it has a subject: "no blood in the diarrhoea".
  preposition: `in on at to of for from with by after before during over around under since when
    while until is are was were has have had does did`,
  turn: `but however although though except apart besides otherwise just only still so as because
    now then than which that therefore despite again also will would should please stop recheck
    resee advise advised adv plan suspect likely probably started mild moderate slight slightly
    occasional occasionally intermittent some`,
  normal: `normal normally nad wnl unremarkable fine ok okay aok good great clear clean healthy
    bright bar comfortable comfy regular pink moist stable satis`,
  // What a well or recovering patient does, so that its absence is news: "not eating".
  expected: `eat eats eating eaten drink drinks drinking drunk appetite urinate urinating urinated
    defecate defecating defecated defaecate defaecating defaecated pass passing passed bear bearing
    baring weightbearing walk walking stand standing ambulatory move moving use using jump jumping
    sleep sleeping grooming suckling nursing laying ruminating cudding keeping gaining growing able
    heal healing healed respond responding responded response responsive improve improving improved
    improvement better resolve resolving resolved settle settling settled stopped change changed
    well himself herself happy interested menace plr`,
  observed:
    "seen noted noticed observed reported detected found heard felt palpated present evident",
  no: "no nil none without neither denies denied absence",
  not: "not never",
  non: "non",
  negative: "negative neg absent excluded",
  positive: "positive pos",
  if: "if unless prevent incase warn warned warning",
  // Cues only with the word that follows: "monitor for", "risk of", "in case of", "ruled out".
  watch: "monitor watch observe obs risk risks chance case side ruled look lookout free",
};

/** The role and stop-word bits of each word that has any. */
export function grammarBits(): Map<string, number> {
  const bits = new Map(wordList(STOP_WORDS).map((word) => [word, STOP_WORD_BIT]));
  for (const [role, words] of Object.entries(WORDS_BY_ROLE)) {
    for (const word of wordList(words)) {
      bits.set(word, (bits.get(word) ?? 0) | ROLE[role as keyof typeof ROLE]);
    }
  }
  return bits;
}
