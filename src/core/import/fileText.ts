import { MAX_FILE_BYTES, type FileGateway, type PickedFile } from "../platform/fileGateway";
import type { Job } from "../work/job";

export type RefusalCode =
  | "tooLarge"
  | "unreadable"
  | "notUtf8"
  | "cutOff"
  | "empty"
  | "notJson"
  | "wrongFormat"
  | "incomplete"
  | "newerVersion";

/** A file that cannot be imported at all. Nothing has changed. */
export class FileRefusal extends Error {
  override name = "FileRefusal";
  readonly code: RefusalCode;

  constructor(code: RefusalCode) {
    super(code);
    this.code = code;
  }
}

const BYTES_PER_STEP = 32 * 1024;

/** Refuses as `tooLarge`, before reading, or as `unreadable`. */
export async function readBytes(
  files: Pick<FileGateway, "read">,
  file: PickedFile,
): Promise<Uint8Array> {
  if (file.size > MAX_FILE_BYTES) throw new FileRefusal("tooLarge");
  const bytes = await files.read(file).catch(() => undefined);
  if (!bytes) throw new FileRefusal("unreadable");
  // A file that is streamed from the cloud may have no size until it has been read.
  if (bytes.length > MAX_FILE_BYTES) throw new FileRefusal("tooLarge");
  return bytes;
}

/** Drops a BOM. Refuses as `notUtf8`, as `cutOff` inside the last character, or as `empty`. */
export function* decodeText(bytes: Uint8Array): Job<string> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let text = "";
  let done = 0;
  try {
    for (; done < bytes.length; done += BYTES_PER_STEP) {
      text += decoder.decode(bytes.subarray(done, done + BYTES_PER_STEP), { stream: true });
      yield done / bytes.length;
    }
    decoder.decode();
  } catch {
    throw new FileRefusal(done < bytes.length ? "notUtf8" : "cutOff");
  }
  if (!/\S/.test(text)) throw new FileRefusal("empty");
  return text;
}
