/** A folded word, where it stands in its chunk, and the punctuation that follows it. */
export interface Piece {
  word: string;
  start: number;
  end: number;
  after: string;
}

/** The initials of vomiting, diarrhoea, coughing and sneezing. */
const INITIAL = /^(?:[vdcs]|sn)$/;
const ALL_FOUR_INITIALS = /^(?!.*(.).*\1)[vdcs]{4}$/;
const NUMERALS = ["i", "ii", "iii", "iv", "v", "vi"];
const JOINER = /^[-+/\\&,]+$/;
const SIGN_AT_END = /[-−–+]$/;

/** "+ve" and "-ve" become words. */
function readResults(pieces: Piece[]): void {
  pieces.forEach((piece, i) => {
    const before = pieces[i - 1];
    if (piece.word !== "ve" || !before || !SIGN_AT_END.test(before.after)) return;
    piece.word = before.after.endsWith("+") ? "positive" : "negative";
    piece.start -= 1;
    before.after = before.after.slice(0, -1);
  });
}

/** The grade "III/VI" becomes "3/6". "I/V" is intravenous. */
function readGrades(pieces: Piece[]): void {
  for (let i = 1; i + 1 < pieces.length; i++) {
    if (pieces[i]!.after !== "/") continue;
    const grade = NUMERALS.indexOf(pieces[i]!.word) + 1;
    const scale = NUMERALS.indexOf(pieces[i + 1]!.word) + 1;
    if (grade === 0 || scale < grade || (grade === 1 && scale === 5)) continue;
    pieces.splice(i, 2, { ...pieces[i + 1]!, word: `${grade}/${scale}`, start: pieces[i]!.start });
  }
}

/** "VDCS" and "VD+" are lists of initials. A bare "VD" is a radiographic view. */
function splitInitials(piece: Piece): Piece[] {
  const { word, start, after } = piece;
  const isSignedPair = (word === "vd" || word === "dv") && /^[-+]/.test(after);
  if (!isSignedPair && !(word.length === 4 && ALL_FOUR_INITIALS.test(word))) return [piece];
  return word.split("").map((letter, i) => ({
    word: letter,
    start: start + i,
    end: start + i + 1,
    after: i === word.length - 1 ? after : "/",
  }));
}

function areSigns(run: Piece[], endsChunk: boolean): boolean {
  const letters = run.map((piece) => piece.word).join("");
  const { after } = run[run.length - 1]!;
  // Discharge and subcutaneous.
  if ((letters === "dc" || letters === "sc") && run[0]!.after === "/") return false;
  if (run.length > 2 || (run.length === 2 && letters.includes("v"))) return true;
  // In "D-dimer" the hyphen only joins.
  return after.startsWith("+") || (after.startsWith("-") && (endsChunk || after.length > 1));
}

/** Gives each sign one form, "v+", however it was written. A minus at the end is for them all. */
function rewriteAsSigns(run: Piece[]): void {
  const last = run[run.length - 1]!;
  const isDenied = last.after.startsWith("-");
  for (const piece of run) {
    const rest = piece.after.replace(/^\++/, "");
    const pluses = piece.after.length - rest.length;
    piece.word = `${piece.word[0]}+`;
    piece.end += pluses;
    // After a plus, a hyphen is a dash.
    if (piece === last) piece.after = pluses > 0 ? rest.replace(/^-/, ":") : rest;
    else piece.after = pluses === 0 && (isDenied || rest.startsWith("-")) ? "-/" : "/";
  }
}

function readSigns(pieces: Piece[]): void {
  for (let first = 1; first < pieces.length; first++) {
    const before = pieces[first - 1]!;
    const isUnit = /^\d/.test(before.word) && /^[°º]?$/.test(before.after);
    if (!INITIAL.test(pieces[first]!.word) || isUnit) continue;
    let last = first;
    while (JOINER.test(pieces[last]!.after) && INITIAL.test(pieces[last + 1]?.word ?? "")) last++;
    const run = pieces.slice(first, last + 1);
    if (areSigns(run, last === pieces.length - 1)) rewriteAsSigns(run);
    first = last;
  }
}

/** Rewrites the shorthand whose meaning lies in its punctuation. */
export function readShorthand(pieces: Piece[]): Piece[] {
  readResults(pieces);
  readGrades(pieces);
  const split = pieces.flatMap(splitInitials);
  readSigns(split);
  return split;
}
