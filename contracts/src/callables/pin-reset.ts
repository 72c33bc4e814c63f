import { z } from "zod";
import { cardNumberSchema } from "../fields/barcode";
import { normalizeCode } from "../fields/characters";
import { mobileSchema } from "../fields/mobile";
import { newPinSchema } from "../fields/pin";

export const PIN_RESET_REFUSAL_CODES = [
  /** The code is wrong, expired, used or out of attempts, or the number is not registered. */
  "RESET_CODE_INVALID",
  /** Several members share the mobile number, and `card` names none of them. */
  "RESET_CARD_REQUIRED",
  /** The record is a staff record, or has permissions in the library system. */
  "PIN_CHANGE_FORBIDDEN",
  /** The library system's password policy refused the PIN. */
  "PIN_POLICY",
] as const;

export const RESET_CODE_LENGTH = 6;
export const RESET_CODE_LIFETIME_MINUTES = 10;
export const RESET_CODE_MAX_ATTEMPTS = 5;
export const RESET_REQUEST_INTERVAL_SECONDS = 60;
export const RESET_REQUESTS_PER_DAY = 5;

const CODE_MESSAGE = `Enter the ${RESET_CODE_LENGTH}-digit code from the SMS.`;

const resetCodeSchema = z
  .string(CODE_MESSAGE)
  .overwrite((text) => normalizeCode(text).replace(/[\s-]/g, ""))
  .length(RESET_CODE_LENGTH, CODE_MESSAGE)
  .regex(/^\d+$/, CODE_MESSAGE);

const codeProofSchema = z.object({ mobile: mobileSchema, code: resetCodeSchema });

export const pinResetCallables = {
  requestPinReset: {
    request: z.object({ mobile: mobileSchema }),
    response: z.object({ message: z.string() }),
  },
  /** Checks the code without using it up, so that a typing error shows before the PIN is chosen. */
  verifyPinResetCode: {
    request: codeProofSchema,
    response: z.object({ isCardRequired: z.boolean() }),
  },
  confirmPinReset: {
    request: codeProofSchema.extend({ newPin: newPinSchema, card: cardNumberSchema.optional() }),
    response: z.object({ cardNumber: z.string() }),
  },
};
