interface Rule {
  /** Letters that the word must hold. Looking for them is far quicker than trying the pattern. */
  hint: string;
  from: RegExp;
  to: string;
}

const RULES: readonly Rule[] = [
  { hint: "ae", from: /ae(?=.)/g, to: "e" }, // anaemia, but not larvae
  { hint: "oe", from: /(?<!^t|^sh)oe(?!s?$)/g, to: "e" }, // oedema, but not toenail
  { hint: "ou", from: /([aeiou][^aeiou]+i?o(?=ur)|mo(?=ul[dt]))u/, to: "$1" }, // tumour, moult
  { hint: "re", from: /([tbv])re(s?)$/, to: "$1er$2" }, // goitre
  { hint: "z", from: /(...[iy])z(?=[eai])/, to: "$1s" }, // catheterize
  { hint: "ph", from: /(sul|^ce(?=phal(?:ex|os)))ph/, to: "$1f" }, // sulphur, cephalexin
  { hint: "leuc", from: /leuc(?=[eo])/, to: "leuk" },
  { hint: "grey", from: /^grey/, to: "gray" },
  { hint: "logue", from: /logue/, to: "log" },
  { hint: "gramme", from: /gramme(s?)$/, to: "gram$1" },
  { hint: "ence", from: /^(lic|def)ence/, to: "$1ense" },
];

/** The one spelling that a word's UK and US forms share. It is a key, never shown. */
export function respell(word: string): string {
  if (word.length < 4) return word;
  let spelt = word;
  for (const { hint, from, to } of RULES)
    if (spelt.indexOf(hint) >= 0) spelt = spelt.replace(from, to);
  return spelt;
}
