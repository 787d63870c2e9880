/** In ems, rounded up from Helvetica, Arial and Roboto. */
const WIDTHS: readonly [characters: string, width: number][] = [
  ["ijl'|", 0.25],
  [" .,:;!I[]", 0.28],
  ["ftr-()", 0.34],
  ['/"*\\', 0.42],
  ["cksvxyz", 0.52],
  ["abdeghnopqu0123456789?_$JL", 0.57],
  ["mwMW%&", 0.92],
  ["@", 1.02],
];
const OTHER_LETTER = 0.73;
const IDEOGRAPH = 1.02;
const FIRST_WIDE_CODE = 0x1100;

const WIDTH_BY_CODE = Array.from({ length: 128 }, (_, code) => {
  const character = String.fromCharCode(code);
  return WIDTHS.find(([characters]) => characters.includes(character))?.[1] ?? OTHER_LETTER;
});

const SPACE = 32;
const NEWLINE = 10;

/** The lines that text is likely to take in a box so many ems wide. Joined, they give it back. */
export function wrap(text: string, ems: number): string[] {
  if (text.length * IDEOGRAPH <= ems && !text.includes("\n")) return [text];
  const lines: string[] = [];
  let lineStart = 0;
  let lineWidth = 0;
  let wordStart = 0;
  let wordWidth = 0;
  for (let at = 0; at < text.length; at++) {
    const code = text.charCodeAt(at);
    const width = WIDTH_BY_CODE[code] ?? (code < FIRST_WIDE_CODE ? OTHER_LETTER : IDEOGRAPH);
    lineWidth += width;
    wordWidth += width;
    if (code === SPACE || code === NEWLINE) {
      wordStart = at + 1;
      wordWidth = 0;
    }
    if (code === NEWLINE || (lineWidth > ems && code !== SPACE)) {
      const breaksWord = wordStart <= lineStart;
      // The second half of an emoji stays with the first.
      const end = breaksWord ? at + Number((code & 0xfc00) === 0xdc00) : wordStart;
      lines.push(text.slice(lineStart, end));
      lineStart = end;
      lineWidth = wordWidth = breaksWord ? width : wordWidth;
    }
  }
  if (lineStart < text.length) lines.push(text.slice(lineStart));
  return lines;
}
