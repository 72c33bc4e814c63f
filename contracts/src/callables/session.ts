import { z } from "zod";
import { createIdentifierSchema } from "../fields/barcode";
import { pinSchema } from "../fields/pin";
import { libraryProfileSchema } from "../library-profile";
import { ACCOUNT_ROLES } from "../roles";
import { memberSchema } from "./account";

export const SESSION_REFUSAL_CODES = [
  "SIGN_IN_FAILED",
  "SIGN_IN_LOCKED",
  "PIN_RESET_REQUIRED",
  "ADDRESS_BLOCKED",
] as const;

const sessionUserSchema = z.object({
  /** The Firebase uid, which is the library system's member id. */
  userId: z.string(),
  role: z.enum(ACCOUNT_ROLES),
  name: z.string(),
});

export type SessionUser = z.output<typeof sessionUserSchema>;

export const sessionCallables = {
  signIn: {
    request: z.object({
      role: z.enum(ACCOUNT_ROLES, "Choose Student, Faculty or Staff."),
      identifier: createIdentifierSchema("card number or username"),
      pin: pinSchema,
    }),
    response: z.object({
      token: z.string(),
      user: sessionUserSchema,
      library: libraryProfileSchema,
      /** The member's card, so that the first screen needs no further request. Null for staff. */
      member: memberSchema.nullable(),
    }),
  },
  signOut: { request: z.object({}), response: z.object({}) },
};
