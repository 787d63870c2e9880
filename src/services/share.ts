import type { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { placeForExport } from "./cache";

interface Export {
  name: string;
  mimeType: string;
  writeTo(file: File): void | Promise<void>;
}

export type Share = (outgoing: Export) => Promise<void>;

async function writeAndShare({ name, mimeType, writeTo }: Export): Promise<void> {
  const file = placeForExport(name);
  try {
    await writeTo(file);
  } catch (error) {
    // Half a file would hold the room that the next save needs.
    file.parentDirectory.delete();
    throw error;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Opens one share sheet at a time: Android refuses a second while the first is pending. */
export function createShare(): Share {
  let previous: Promise<unknown> = Promise.resolve();
  return (outgoing) => {
    const shared = previous.then(() => writeAndShare(outgoing));
    previous = shared.catch(() => undefined);
    return shared;
  };
}
