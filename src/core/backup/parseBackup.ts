import { FileRefusal } from "../import/fileText";
import { isObject, parseJson } from "../notebook/json";
import type { Job } from "../work/job";

const CHARS_PER_STEP = 32 * 1024;
const CUTS_TO_TRY = 100;

const CASES_OPEN = /[{,]\s*"cases"\s*:\s*\[/;

/** Whether the text ends inside a string, list or object. */
function* endsEarly(text: string): Job<boolean> {
  const marks = /\\.|["[\]{}]/g;
  let [depth, seen, inString] = [0, 0, false];
  for (let found; (found = marks.exec(text)); seen += 1) {
    if (found[0] === '"') inString = !inString;
    else if (!inString) depth += "[{".includes(found[0]) ? 1 : -1;
    if (seen % 1000 === 0) yield 1;
  }
  return depth > 0;
}

/**
 * Gives what `JSON.parse` would, without its one long pause. The list of cases is cut where a case
 * seems to end. A piece parses only if the cut really is between two cases, so a wrong guess costs
 * time and nothing else.
 */
export function* parseBackup(text: string): Job<unknown> {
  const opening = CASES_OPEN.exec(text);
  const head = opening ? text.slice(0, opening.index + opening[0].length) : "";
  const pieces: unknown[][] = [];
  let done = head.length;

  if (parseJson(`${head}]}`) !== undefined) {
    // Between two objects, unless the second starts like a diagnostic row.
    const cuts = /\}\s*,(?=\s*\{(?!\s*"id":\s*"[\w-]*",\s*"name"))/g;
    cuts.lastIndex = done + CHARS_PER_STEP;
    for (let misses = 0; misses < CUTS_TO_TRY && cuts.test(text); misses += 1) {
      const piece = parseJson(`[${text.slice(done, cuts.lastIndex - 1)}]`);
      if (Array.isArray(piece)) {
        pieces.push(piece);
        [done, misses] = [cuts.lastIndex, 0];
        cuts.lastIndex += CHARS_PER_STEP;
      }
      yield done / text.length;
    }
  }

  const rest = head + text.slice(done);
  const parsed = parseJson(rest);
  if (parsed === undefined) {
    const cutOff = /^\s*\{\s*("|$)/.test(rest) && (yield* endsEarly(rest));
    throw new FileRefusal(cutOff ? "cutOff" : "notJson");
  }
  if (!isObject(parsed) || !Array.isArray(parsed.cases)) return parsed;
  return { ...parsed, cases: [...pieces, parsed.cases].flat() };
}
