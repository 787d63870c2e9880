import { fold } from "./fold";
import { readShorthand, type Piece } from "./shorthand";
import { GAP, STANCE } from "./token";

// Ranges, because \p{L} is many times slower on Hermes.
const LETTER =
  "[A-Za-z\\u00ad\\u00b5\\u00c0-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u1fff\\uac00-\\ud7af\\ufb00-\\ufdff]";
const NUMBER = "\\d+(?:(?:st|nd|rd|th)\\b|(?:[.,/]\\d+)*)";
/** Keeps the digits of "T4" and "SpO₂", but not the readings in "T38.5" and "HR120". */
const WORD = `${LETTER}+(?:['’‘\`´]${LETTER}+)?(?:[\\d₀-₉]{1,2}(?![.,]?\\d))?`;
/** Arrows, emoji, and the characters of scripts that use no spaces, each stand alone. */
const SYMBOL = "[↑↓\\u2600-\\u27bf\\u3040-\\u9fff]|[\\ud800-\\udbff][\\udc00-\\udfff]";
const PIECE = new RegExp(`(${WORD}|${NUMBER}|${SYMBOL})`);

const CONTRACTED_NOT =
  /^(?:(?:is|was|are|were|has|have|had|do|does|did|wo|would|ca|could)nt|cannot)$/;
/** After these a hyphen is a minus. After most words it is a dash: "Exam- bright". */
const TAKES_A_MINUS = /^(?:pupd|pu|pd|felv|fiv|fip|fcov|parvo|bvd|tb|fluo|fluor)$/;

export interface ScannedWord {
  /** Folded. Empty for punctuation that belongs to the word before the chunk. */
  word: string;
  start: number;
  end: number;
  /** Its gap and stance bits. */
  marks: number;
}

function gapIn(punctuation: string, joinsWords: boolean): number {
  if (punctuation === "") return GAP.none;
  if (/[.;!?\n\r…•。]/.test(punctuation)) return GAP.sentence;
  if (/[,()[\]、，]/.test(punctuation)) return GAP.comma;
  if (/[/\\&+]/.test(punctuation)) return GAP.link;
  return (joinsWords ? /[:=—]/ : /[-:=–—]/).test(punctuation) ? GAP.label : GAP.none;
}

function stanceIn({ word, after }: Piece): number {
  if (after === "") return STANCE.stated;
  if (/^\(?\+(?!\/-)/.test(after)) return STANCE.positive;
  if (!/^\(?[-−–]/.test(after)) return STANCE.stated;
  const isMinus = /^\(?.[,.;/)]/.test(after) || word.endsWith("+") || TAKES_A_MINUS.test(word);
  return isMinus ? STANCE.denied : STANCE.stated;
}

/** Splits a run of text without spaces into words, and reads the punctuation around them. */
export function scan(chunk: string): ScannedWord[] {
  const parts = chunk.split(PIECE);
  const pieces: Piece[] = [{ word: "", start: 0, end: 0, after: parts[0]! }];
  for (let i = 1, start = parts[0]!.length; i < parts.length; i += 2) {
    const word = fold(parts[i]!);
    const end = start + parts[i]!.length;
    const after = parts[i + 1]!;
    pieces.push({ word: CONTRACTED_NOT.test(word) ? "not" : word, start, end, after });
    start = end + after.length;
  }
  return readShorthand(pieces).map((piece, i, all) => {
    const { word, start, end, after } = piece;
    const joinsWords = i > 0 && i < all.length - 1;
    const isJoiner = joinsWords && after.length === 1 && !word.endsWith("+");
    const stance = isJoiner || (i === 0 && after[0] !== "(") ? STANCE.stated : stanceIn(piece);
    return { word, start, end, marks: gapIn(after, joinsWords) | stance };
  });
}
