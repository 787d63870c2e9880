import { splitChips } from "../../case/chips";

export interface ListStyle {
  /** Whether the column has semicolons or line breaks between items, so that commas are text. */
  keepsCommas: boolean;
  /** Off for tags, where "chronic" stands alone. */
  joinsQualifiers: boolean;
}

const QUALIFIERS = `left, right, bilateral, unilateral, mild, moderate, severe, marked, acute, chronic,
  recurrent, intermittent, early, advanced, generali[sz]ed, locali[sz]ed, idiopathic, suspect(?:ed)?,
  presumed, presumptive, probable, possible, (?:un)?likely, (?:un)?confirmed, ruled out,
  (?:un)?resolved, resolving, improving, healed, ongoing, stable, (?:un)?controlled,
  (?:grade|stage|type|iris|iris stage) ?[a-d]?[\\div/-]{0,7}[a-d]?`;
const QUALIFIER = `(?:${QUALIFIERS.split(/,\s+/).join("|")})`;
const BEFORE_QUALIFIER = new RegExp(
  `[,;\\n]\\s{0,3}(?=${QUALIFIER}(?:(?: to | on |[ /-])${QUALIFIER}){0,3}[ .?]*(?:[,;\\n]|$))`,
  "gi",
);
/** "Left femur" only says where, but "left displaced abomasum" is an item of its own. */
const CONDITION =
  "itis|osis|oma\\b|pathy|plasia|displac|failure|disease|fractur|ruptur|luxat|ulcer|abscess|cataract|lame|pain|swell|discharge";
const BEFORE_SITE = new RegExp(
  `,(?= *(?:left|right|bilateral)\\b(?![^,;\\n]*(?:${CONDITION})))`,
  "gi",
);
/** Stands in for a comma that must not split. */
const KEPT_COMMA = "\0";

/** Whether a semicolon or line break, outside brackets, has more text after it. */
export function hasItemBreak(cell: string): boolean {
  return /[;\n]/.test(cell) && /[;\n](?!$)/.test(cell.replace(/\([^()\n]*\)/g, "()"));
}

export function splitItems(cell: string, { keepsCommas, joinsQualifiers }: ListStyle): string[] {
  let text = cell;
  if (joinsQualifiers) {
    text = text.replace(BEFORE_QUALIFIER, `${KEPT_COMMA} `).replace(BEFORE_SITE, KEPT_COMMA);
  }
  if (keepsCommas || hasItemBreak(text)) text = text.replace(/,(?! *$)/gm, KEPT_COMMA);
  return splitChips(text).map((item) => item.replaceAll(KEPT_COMMA, ","));
}
