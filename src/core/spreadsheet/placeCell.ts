import type { CaseContent, CaseField } from "../case/case";
import { uniqueChips } from "../case/chips";
import type { Day } from "../case/day";
import { fits, LIMITS } from "../case/limits";
import { readSex, readStatus } from "./cells/choices";
import { readChips, readTests, type TestEntry } from "./cells/lists";
import { isPlaceholder } from "./cells/text";
import type { Conventions } from "./conventions";
import { holdsResults, listsTests } from "./headings";
import type { Row } from "./rows";
import type { Column } from "./table";

/** A case being put together. Its tests get their ids at the end. */
export type Gathered = Omit<CaseContent, "diagnostics"> & { diagnostics: TestEntry[] };

/** The field's value with this cell in it, or nothing when the cell does not fit the field. */
type Placer = (cell: string, row: Row, sofar: Gathered) => Gathered[CaseField] | undefined;

const AGE_UNIT = /\b(?:y|yrs?|years?|mos?|mths|months?|wks?|weeks?|days?)\b/;

const within = (text: string, limit: number): string | undefined =>
  fits(text, limit) ? text : undefined;

function testPlacer({ heading }: Column): Placer {
  const isList = !heading || listsTests(heading);
  const isResult = holdsResults(heading);
  function withCell(tests: TestEntry[], cell: string): TestEntry[] | undefined {
    if (isList) {
      const listed = readTests(cell);
      return listed && tests.concat(listed);
    }
    if (isPlaceholder(cell)) return undefined;
    const only = tests.length === 1 ? tests[0] : undefined;
    if (isResult && only && !only.result) return [{ name: only.name, result: cell }];
    return tests.concat({ name: heading, result: cell });
  }
  const testFits = (test: TestEntry): boolean =>
    test.name.trim() !== "" && fits(test.name, LIMITS.text) && fits(test.result, LIMITS.text);
  return (cell, _row, sofar) => {
    const tests = withCell(sofar.diagnostics, cell);
    return tests && tests.length <= LIMITS.tests && tests.every(testFits) ? tests : undefined;
  };
}

const chipFits = (chip: string): boolean => chip.trim() !== "" && fits(chip, LIMITS.chip);

export function placerFor(
  field: CaseField,
  column: Column,
  { dates, weights }: Conventions,
  latestDay: Day,
): Placer {
  switch (field) {
    case "title":
      return (cell) => within(cell, LIMITS.title);
    case "status":
      return readStatus;
    case "sex":
      return readSex;
    case "dateSeen":
      return (_cell, row) => {
        const day = dates.valueIn(row);
        return day && day <= latestDay ? day : undefined;
      };
    case "weightKg":
      return (_cell, row) => {
        const kg = weights.valueIn(row);
        return kg !== undefined && kg <= LIMITS.weightKg ? kg : undefined;
      };
    case "age": {
      const unit = AGE_UNIT.exec(column.heading.toLowerCase().replace(/_/g, " "))?.[0];
      return (cell) =>
        within(unit && /^[\d.,]+$/.test(cell) ? `${cell} ${unit}` : cell, LIMITS.text);
    }
    case "diagnostics":
      return testPlacer(column);
    case "symptoms":
    case "diagnoses":
    case "differentials":
    case "tags": {
      const style = { keepsCommas: column.hasItemBreaks, joinsQualifiers: field !== "tags" };
      return (cell, _row, sofar) => {
        const listed = readChips(cell, style);
        if (!listed) return undefined;
        const chips = uniqueChips(sofar[field].concat(listed));
        return chips.length <= LIMITS.chips && chips.every(chipFits) ? chips : undefined;
      };
    }
    default: {
      const label = column.heading && `${column.heading}: `;
      return (cell, _row, sofar) =>
        within(sofar[field] ? `${sofar[field]}\n${label}${cell}` : cell, LIMITS.text);
    }
  }
}
