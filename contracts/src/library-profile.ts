import { z } from "zod";
import { timestampSchema } from "./fields/date";

export const FUNCTIONS_REGION = "asia-south1";
export const BARCODE_SYMBOLOGIES = ["code128", "code39", "codabar"] as const;

const utcOffsetSchema = z.object({ startsAt: timestampSchema, minutes: z.int() });

/** The server's settings that the app needs in order to display the library's data. */
export const libraryProfileSchema = z.object({
  collegeName: z.string(),
  /** The library's time zone, oldest offset first. Hermes cannot reliably resolve an IANA name. */
  utcOffsets: z.array(utcOffsetSchema),
  currency: z.string(),
  barcodeSymbology: z.enum(BARCODE_SYMBOLOGIES),
});

export type UtcOffset = z.output<typeof utcOffsetSchema>;
export type LibraryProfile = z.output<typeof libraryProfileSchema>;
export type BarcodeSymbology = LibraryProfile["barcodeSymbology"];
