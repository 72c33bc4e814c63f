import { z } from "zod";
import { normalizeCode } from "./characters";

const BARCODE_MAX_LENGTH = 32;

// SIP2 has no escaping: "|" ends a field and a carriage return ends a message.
const FORBIDDEN_CHARACTERS = /[|\p{Cc}\p{Cs}]/u;

/** An identifier that is scanned or typed. It stays text, so leading zeros survive. */
export function createIdentifierSchema(label: string) {
  return z
    .string(`Enter the ${label}.`)
    .overwrite(normalizeCode)
    .min(1, `Enter the ${label}.`)
    .max(BARCODE_MAX_LENGTH, `A ${label} has at most ${BARCODE_MAX_LENGTH} characters.`)
    .refine(
      (value) => !FORBIDDEN_CHARACTERS.test(value),
      `A ${label} cannot contain "|" or control characters.`
    );
}

export const barcodeSchema = createIdentifierSchema("barcode");
export const cardNumberSchema = createIdentifierSchema("card number");
