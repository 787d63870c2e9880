import type { FileGateway } from "@/core/platform/fileGateway";

interface BrowserFiles extends FileGateway {
  forgetPicked(): void;
}

/** The browser's file chooser in place of the picker, and a download in place of the share sheet. */
export function createBrowserFiles(): BrowserFiles {
  const picked = new Map<string, File>();
  return {
    pick: () =>
      new Promise((resolve) => {
        const chooser = Object.assign(document.createElement("input"), { type: "file" });
        chooser.oncancel = () => resolve(null);
        chooser.onchange = () => {
          const file = chooser.files?.[0];
          if (!file) return resolve(null);
          const uri = `picked:${picked.size}`;
          picked.set(uri, file);
          resolve({ uri, name: file.name, size: file.size });
        };
        chooser.click();
      }),

    async read({ uri }) {
      const file = picked.get(uri);
      if (!file) throw new Error(`No file was picked as ${uri}`);
      return new Uint8Array(await file.arrayBuffer());
    },

    async writeAndShare({ name, mimeType, chunks }) {
      const href = URL.createObjectURL(new Blob([...chunks], { type: mimeType }));
      Object.assign(document.createElement("a"), { href, download: name }).click();
      // The app says nothing when an export ends, so the benchmark looks for this.
      document.body.dataset.shared = name;
      URL.revokeObjectURL(href);
    },

    forgetPicked: () => picked.clear(),
  };
}
