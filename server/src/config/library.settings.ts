import { BARCODE_SYMBOLOGIES } from "@lamplight/contracts";
import { z } from "zod";

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

export const librarySettingsSchema = z.object({
  COLLEGE_NAME: z.string(),
  LIBRARY_TIME_ZONE: z
    .string()
    .refine(isTimeZone, "must be an IANA time zone such as Asia/Kolkata")
    .default("Asia/Kolkata"),
  LIBRARY_CURRENCY: z
    .string()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/, "must be an ISO 4217 code such as INR")
    .default("INR"),
  CARD_SYMBOLOGY: z
    .string()
    .transform((name) => name.toLowerCase().replace(/[\s_-]/g, ""))
    .pipe(z.enum(BARCODE_SYMBOLOGIES, `must be one of ${BARCODE_SYMBOLOGIES.join(", ")}`))
    .default("code128"),
});
