import { FileRefusal } from "../import/fileText";

export const SHEET_LIMITS = { rows: 250_000, columns: 200, rowLength: 1_000_000 } as const;

type SheetRefusalCode =
  | "workbook"
  | "json"
  | "document"
  | "quote"
  | "noRows"
  | "rowTooLong"
  | "tooManyRows"
  | "tooManyColumns";

/** A file that cannot be read as a table at all. Nothing has changed. */
export class SheetRefusal extends Error {
  override name = "SheetRefusal";
  readonly code: SheetRefusalCode;
  /** 0 when no one row is at fault. */
  readonly row: number;

  constructor(code: SheetRefusalCode, row = 0) {
    super(code);
    this.code = code;
    this.row = row;
  }
}

/** .xlsx, .ods and .numbers are ZIP files, and .xls is a compound file or, from websites, markup. */
const WORKBOOK = /^(?:PK\x03\x04|\xd0\xcf\x11\xe0|<(?:\?xml|!doctype|html|table))/i;
const DOCUMENT = /^(?:%PDF-|\{\\rtf|\x89PNG|\xff\xd8\xff)/;
/** Without a BOM, English in UTF-16 passes for UTF-8 with a NUL beside each letter. */
const UTF_16 = /^\0?(?:[^\0]\0){3}/;
const JSON_TEXT = /^(?:\{\s*["}]|\[\s*[[{\]])/;

/** Goes by the first bytes, since a renamed file's extension says nothing. */
export function refuseOtherFormats(bytes: Uint8Array): void {
  const start = String.fromCharCode(...bytes.subarray(0, 64)).replace(/^(?:\xef\xbb\xbf)?\s*/, "");
  if (WORKBOOK.test(start)) throw new SheetRefusal("workbook");
  if (DOCUMENT.test(start)) throw new SheetRefusal("document");
  if (UTF_16.test(start)) throw new FileRefusal("notUtf8");
  if (JSON_TEXT.test(start)) throw new SheetRefusal("json");
}
