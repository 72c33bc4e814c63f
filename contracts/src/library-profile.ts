import { z } from "zod";

export const FUNCTIONS_REGION = "asia-south1";
export const BARCODE_SYMBOLOGIES = ["code128", "code39", "codabar"] as const;

/** The server's settings that the app needs in order to display the library's data. */
export const libraryProfileSchema = z.object({
  collegeName: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  barcodeSymbology: z.enum(BARCODE_SYMBOLOGIES),
});

export type LibraryProfile = z.output<typeof libraryProfileSchema>;
export type BarcodeSymbology = LibraryProfile["barcodeSymbology"];
