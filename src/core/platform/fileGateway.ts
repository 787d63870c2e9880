export const MAX_FILE_BYTES = 50 * 1024 * 1024;

export interface PickedFile {
  uri: string;
  name: string;
  /** In bytes. The gateway finds it out when the picker does not say. */
  size: number;
}

export interface OutgoingFile {
  name: string;
  mimeType: "application/json" | "text/csv";
  /** The text in pieces, written in order, so that a large file is never one string. */
  chunks: readonly string[];
}

export interface FileGateway {
  /** Resolves to null when the user cancels. */
  pick(): Promise<PickedFile | null>;
  read(file: PickedFile): Promise<Uint8Array>;
  /** Resolves the same way whether the user shares or cancels. */
  writeAndShare(file: OutgoingFile): Promise<void>;
}
