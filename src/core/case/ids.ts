import { nanoid } from "nanoid";
import { NIL, v4, v5 } from "uuid";

const CASE_ID_LENGTH = 21;

export function newCaseId(): string {
  return nanoid(CASE_ID_LENGTH);
}

/** For diagnostic rows and synonym groups. */
export function newRowId(): string {
  return v4();
}

/** The same parts always give the same id, so a second import finds the first one's cases. */
export function derivedCaseId(parts: readonly (string | number)[]): string {
  return v5(JSON.stringify(parts), NIL).replace(/-/g, "").slice(0, CASE_ID_LENGTH);
}
