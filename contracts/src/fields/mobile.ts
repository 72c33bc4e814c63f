import { z } from "zod";
import { normalizeCode } from "./characters";

const MOBILE_MESSAGE = "Enter a 10-digit mobile number.";
const SEPARATORS = /[\s().\p{Pd}]/gu;
const MOBILE_PATTERN = /^(?:\+91|0091|091|91)?0?([1-9]\d{9})$/;

/** Returns the 10 national digits, or null when `text` is not one Indian number. */
export function normalizeMobile(text: string): string | null {
  return MOBILE_PATTERN.exec(normalizeCode(text).replace(SEPARATORS, ""))?.[1] ?? null;
}

export const mobileSchema = z
  .string(MOBILE_MESSAGE)
  .max(32, MOBILE_MESSAGE)
  .transform(normalizeMobile)
  .pipe(z.string(MOBILE_MESSAGE));
