import { File } from "expo-file-system";
import { printToFileAsync } from "expo-print";

import type { PdfPrinter, PrintablePage } from "@/core/platform/pdfPrinter";

import type { Share } from "./share";

/** In points. */
const A4 = {
  portrait: { width: 595, height: 842 },
  landscape: { width: 842, height: 595 },
};

/** For iOS, which ignores the `@page` margin that Android goes by. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

async function print({ html, orientation }: PrintablePage, destination: File): Promise<void> {
  // Without `textZoom`, Android scales the page's text by the phone's font size setting.
  const options = { html, ...A4[orientation], margins: MARGINS, textZoom: 100 };
  const { uri } = await printToFileAsync(options);
  await new File(uri).move(destination);
}

export function createPdfPrinter(share: Share): PdfPrinter {
  return {
    printAndShare: (page) =>
      share({ name: page.name, mimeType: "application/pdf", writeTo: (file) => print(page, file) }),
  };
}
