import { z } from "zod";

const MINOR_UNITS_PER_MAJOR = 100;

/** An amount in whole minor units, such as paise. Negative is credit. */
export const moneySchema = z.int();

export function toMinorUnits(majorAmount: number): number {
  // Adding 0 turns the -0 of a rounded float residue into 0.
  return Math.round(majorAmount * MINOR_UNITS_PER_MAJOR) + 0;
}

export function toMajorUnits(minorAmount: number): number {
  return minorAmount / MINOR_UNITS_PER_MAJOR;
}

/** Whole amounts have no decimals: "₹6", but "₹40.50". */
export function formatMoney(minorAmount: number, currency: string): string {
  const fractionDigits = minorAmount % MINOR_UNITS_PER_MAJOR === 0 ? 0 : 2;
  return new Intl.NumberFormat("en-IN", {
    style: "currency",
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(toMajorUnits(minorAmount));
}
