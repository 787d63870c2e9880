export interface PrintablePage {
  /** The PDF's file name. */
  name: string;
  html: string;
  orientation: "portrait" | "landscape";
}

export interface PdfPrinter {
  printAndShare(page: PrintablePage): Promise<void>;
}
