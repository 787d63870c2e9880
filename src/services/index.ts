import type { Services } from "@/stores/services";

import { clearCache } from "./cache";
import { DatePicker } from "./DatePicker";
import { createFileGateway } from "./files";
import { createPdfPrinter } from "./printer";
import { createShare } from "./share";
import { openStore } from "./store";

export function createPhoneServices(): Services {
  const { store, eraseStore } = openStore();
  const share = createShare();
  return {
    store,
    files: createFileGateway(share),
    eraser: { eraseStore, clearCache },
    printer: createPdfPrinter(share),
    DatePicker,
  };
}
