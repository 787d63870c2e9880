import type { PdfPrinter } from "@/core/platform/pdfPrinter";

const FRAME_ID = "printed-page";

/** Opens the browser's print dialog, which can save the page as a PDF. */
export const browserPrinter: PdfPrinter = {
  printAndShare: ({ name, html }) =>
    new Promise((resolve) => {
      document.getElementById(FRAME_ID)?.remove();
      const frame = document.createElement("iframe");
      Object.assign(frame, { id: FRAME_ID, title: name, hidden: true, srcdoc: html });
      frame.onload = () => {
        frame.contentWindow?.print();
        resolve();
      };
      document.body.append(frame);
    }),
};
