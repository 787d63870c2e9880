import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, type FileHandle } from "expo-file-system";
import { Platform } from "react-native";

import { MAX_FILE_BYTES, type FileGateway, type PickedFile } from "@/core/platform/fileGateway";

import { pickedCopy } from "./cache";
import type { Share } from "./share";

function whileOpen<Result>(
  file: File,
  mode: FileMode,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

/** iOS always hands over a copy, in a temporary folder that `clearCache` doesn't cover. */
async function takeOverCopy(copy: File, size: number): Promise<void> {
  if (size > MAX_FILE_BYTES) copy.delete();
  else await copy.move(pickedCopy(), { overwrite: true });
}

async function pick(): Promise<PickedFile | null> {
  // The picker's own copy would be made before the size is known.
  const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  const file = new File(asset.uri);
  // `File.size` would ask the provider that just gave none. A handle asks the file itself.
  const size = asset.size || whileOpen(file, FileMode.ReadOnly, (handle) => handle.size ?? 0);
  if (Platform.OS === "ios") await takeOverCopy(file, size);
  return { uri: file.uri, name: asset.name, size };
}

// A handle throws when the disk is full. On iOS, appending with `File.write` would crash instead.
function writeChunks(file: File, chunks: readonly string[]): void {
  const encoder = new TextEncoder();
  file.create({ overwrite: true });
  whileOpen(file, FileMode.WriteOnly, (handle) => {
    for (const chunk of chunks) handle.writeBytes(encoder.encode(chunk));
  });
}

export function createFileGateway(share: Share): FileGateway {
  return {
    pick,
    read: ({ uri }) => new File(uri).bytes(),
    writeAndShare: ({ name, mimeType, chunks }) =>
      share({ name, mimeType, writeTo: (file) => writeChunks(file, chunks) }),
  };
}
