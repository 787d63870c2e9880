import { readDecimal } from "../../case/decimal";
import { wordsOf } from "./text";

export const DECIMAL_MARKS = ["point", "comma"] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export const WEIGHT_UNITS = ["kg", "lb", "g", "oz"] as const;
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

const UNITS: Record<WeightUnit, { kg: number; spelling: RegExp }> = {
  kg: { kg: 1, spelling: /\b(?:kgs?|kilos?|kilogram(?:me)?s?)\b/ },
  lb: { kg: 0.45359237, spelling: /\b(?:lbs?|pounds?)\b|^#$/ },
  g: { kg: 0.001, spelling: /\b(?:g|gms?|gram(?:me)?s?)\b/ },
  oz: { kg: 0.028349523125, spelling: /\b(?:oz|ounces?)\b/ },
};

const LONGEST_WEIGHT = 40;
const AMOUNT_AND_UNIT = /^([\d.,][\d., ]*(?:e[+-]?\d+)?) *([a-z]+|#)\.?$/;
const POUNDS_AND_OUNCES = /^(\d+) *lbs?[., ]*(\d+(?:\.\d+)?) *oz\.?$/;
const EXPONENT = /^\d+(?:[.,]\d+)?e/;
const OTHER_MARK = { point: /,\d*(?:e.*)?$/, comma: /\.\d*(?:e.*)?$/ };
const THOUSANDS = { point: /^[1-9]\d{0,2},\d{3}$/, comma: /^[1-9]\d{0,2}\.\d{3}$/ };

const unitSpelled = (words: string): WeightUnit | undefined =>
  WEIGHT_UNITS.find((unit) => UNITS[unit].spelling.test(words));

/** The unit that a heading such as "Wt (lbs)" names. */
export function unitIn(text: string): WeightUnit | undefined {
  return unitSpelled(wordsOf(text.replace(/([a-z])([A-Z])/g, "$1 $2")));
}

function readAmount(text: string, mark: DecimalMark): number | undefined {
  if (THOUSANDS[mark].test(text)) return Number(text.replace(/[.,]/, ""));
  if (OTHER_MARK[mark].test(text)) return undefined;
  if (EXPONENT.test(text)) return Number(text.replace(",", "."));
  const decimal = readDecimal(text);
  if (decimal.kind === "unreadable") return undefined;
  return decimal.kind === "number" ? decimal.value : decimal.asDecimal;
}

const inKg = (amount: number, unit: WeightUnit): number =>
  unit === "kg" ? amount : Number((amount * UNITS[unit].kg).toPrecision(5));

/**
 * A weight with its unit, in kilograms. Gives nothing for a number written with the other decimal
 * mark, which is how a column shows its mark.
 */
export function readKg(cell: string, mark: DecimalMark): number | undefined {
  if (cell.length > LONGEST_WEIGHT) return undefined;
  const text = cell.toLowerCase();
  const single = AMOUNT_AND_UNIT.exec(text);
  if (!single?.[1] || !single[2]) {
    const mixed = POUNDS_AND_OUNCES.exec(text);
    return mixed ? inKg(Number(mixed[1]) + Number(mixed[2]) / 16, "lb") : undefined;
  }
  const amount = readAmount(single[1].trim(), mark);
  const unit = unitSpelled(single[2]);
  return amount === undefined || !unit ? undefined : inKg(amount, unit);
}
