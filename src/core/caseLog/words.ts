import type { CaseContent, CaseField, Sex, Status } from "../case/case";
import type { Day } from "../case/day";
import { testLines } from "../spreadsheet/cells/lists";

/** What an export calls the parts of a case, in the interface language. */
export interface CaseWords {
  field: Record<CaseField, string>;
  status: Record<Status, string>;
  sex: Record<Sex, string>;
  day(day: Day): string;
}

/** A field as a person reads it on paper. Empty when nothing is recorded. */
export function printedText(content: CaseContent, field: CaseField, words: CaseWords): string {
  switch (field) {
    case "dateSeen":
      return content.dateSeen ? words.day(content.dateSeen) : "";
    case "status":
      return words.status[content.status];
    case "sex":
      return content.sex === "unknown" ? "" : words.sex[content.sex];
    case "weightKg":
      return String(content.weightKg ?? "");
    case "diagnostics":
      return testLines(content.diagnostics);
    default: {
      const value = content[field];
      return Array.isArray(value) ? value.join("; ") : value;
    }
  }
}
