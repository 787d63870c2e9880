const PLAIN = /^[a-z0-9./]*$/;
const ACCENTS = /[\u0300-\u036f\u00ad]/g;
const UNSPLIT_LETTERS = /[œæßøłđıς]/g;
const PLAIN_LETTERS: Record<string, string> = {
  œ: "oe",
  æ: "ae",
  ß: "ss",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};

/** Lower case without accents, possessive or apostrophes, and numbers written one way. */
export function fold(word: string): string {
  const lower = word.toLowerCase();
  if (PLAIN.test(lower)) return lower;
  return lower
    .replace(/['’‘`´ʼ](?:s$)?/g, "")
    .normalize("NFKD")
    .replace(ACCENTS, "")
    .replace(UNSPLIT_LETTERS, (letter) => PLAIN_LETTERS[letter] ?? letter)
    .replace(/,(?=\d{3})/g, "")
    .replace(/,/g, ".");
}
