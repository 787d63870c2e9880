/** An in-memory `FileGateway`. `offer` sets what the next pick returns; exports land in `shared`. */
export function createMemoryFiles() {
  const contents = new Map();
  let offered = null;
  const files = {
    shared: [],
    reads: 0,
    offer(name, content, size = undefined) {
      const bytes = Uint8Array.from(Buffer.from(content));
      offered = { uri: `memory:${contents.size}`, name, size: size ?? bytes.length };
      contents.set(offered.uri, bytes);
      return offered;
    },
    async pick() {
      const picked = offered;
      offered = null;
      return picked;
    },
    async read(file) {
      files.reads += 1;
      if (!contents.has(file.uri)) throw new Error("No such file");
      return contents.get(file.uri);
    },
    async writeAndShare({ name, mimeType, chunks }) {
      files.shared.push({ name, mimeType, text: chunks.join("") });
    },
  };
  return files;
}
