import { z } from "zod";
import { normalizeCode } from "./characters";

const PIN_FORMAT_MESSAGE = "A PIN has 4 to 6 digits.";
const ASCENDING_DIGITS = "01234567890";
const DESCENDING_DIGITS = "09876543210";

export const pinSchema = z
  .string(PIN_FORMAT_MESSAGE)
  .overwrite(normalizeCode)
  .regex(/^\d{4,6}$/, PIN_FORMAT_MESSAGE);

export const newPinSchema = pinSchema
  .refine((pin) => new Set(pin).size > 1, "Choose a PIN that is not one digit repeated.")
  .refine(
    (pin) => !ASCENDING_DIGITS.includes(pin) && !DESCENDING_DIGITS.includes(pin),
    "Choose a PIN whose digits do not count up or down."
  );
