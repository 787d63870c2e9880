import { createContext, type ComponentType } from "react";

import type { Day } from "@/core/case/day";
import type { Eraser } from "@/core/platform/eraser";
import type { FileGateway } from "@/core/platform/fileGateway";
import type { KeyValueStore } from "@/core/platform/keyValueStore";
import type { PdfPrinter } from "@/core/platform/pdfPrinter";

import { useProvided } from "./provided";

/** The picker is mounted while the user is choosing. It may pick many times before it dismisses. */
export interface DatePickerProps {
  label: string;
  value: Day;
  latest: Day;
  onPick(day: Day): void;
  onDismiss(): void;
}

export interface Services {
  store: KeyValueStore;
  files: FileGateway;
  eraser: Eraser;
  printer: PdfPrinter;
  DatePicker: ComponentType<DatePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext);
}
