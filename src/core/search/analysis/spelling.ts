const RULES: readonly (readonly [RegExp, string])[] = [
  [/ae(?=.)/g, "e"], // anaemia, but not larvae
  [/(?<!^t|^sh)oe(?!s?$)/g, "e"], // oedema, but not toenail
  [/([aeiou][^aeiou]+i?)our/, "$1or"], // tumour, but not scours
  [/([tbv])re(s?)$/, "$1er$2"], // goitre
  [/(...[iy])z(?=[eai])/, "$1s"], // catheterize
  [/sulph/, "sulf"],
  [/leuc(?=[eo])/, "leuk"],
  [/^cephal(?=ex|os)/, "cefal"],
  [/moul(?=[dt])/, "mol"],
  [/^grey/, "gray"],
  [/logue/, "log"],
  [/gramme(s?)$/, "gram$1"],
  [/^(lic|def)enc/, "$1ens"],
];

/** One test spares most words all of the rules. */
const MAY_DIFFER = /[ao]e|ou[rl]|res?$|z|ulph|leuc|^ceph|^grey|ogue|mme|[cf]enc/;

/** The one spelling that a word's UK and US forms share. It is a key, never shown. */
export function respell(word: string): string {
  if (word.length < 4 || !MAY_DIFFER.test(word)) return word;
  return RULES.reduce((spelt, rule) => spelt.replace(rule[0], rule[1]), word);
}
