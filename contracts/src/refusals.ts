import { z } from "zod";
import { ACCOUNT_REFUSAL_CODES } from "./callables/account";
import { APPLICATION_REFUSAL_CODES } from "./callables/applications";
import { CATALOGUE_REFUSAL_CODES } from "./callables/catalogue";
import { CIRCULATION_REFUSAL_CODES } from "./callables/circulation";
import { MEMBER_REFUSAL_CODES } from "./callables/members";
import { PIN_RESET_REFUSAL_CODES } from "./callables/pin-reset";
import { SESSION_REFUSAL_CODES } from "./callables/session";
import { SUGGESTION_REFUSAL_CODES } from "./callables/suggestions";
import { VISIT_REFUSAL_CODES } from "./callables/visits";
import { timestampSchema } from "./fields/date";

const COMMON_REFUSAL_CODES = [
  "INVALID_INPUT",
  "SESSION_ENDED",
  "FORBIDDEN",
  "RATE_LIMITED",
  /** The library system did not answer, or answered with an error. Nothing was changed. */
  "LIBRARY_UNAVAILABLE",
  /** A write may have been applied. A retry with the same requestId finds out. */
  "NOT_CONFIRMED",
  /** The library system refuses this write until its administrator changes a setting. */
  "WRITE_REJECTED",
  /** Another write to the same record is in progress. Nothing was changed. */
  "BUSY",
  "INTERNAL",
] as const;

/** The `details` of every callable error. */
export const refusalSchema = z.object({
  code: z.enum([
    ...COMMON_REFUSAL_CODES,
    ...SESSION_REFUSAL_CODES,
    ...ACCOUNT_REFUSAL_CODES,
    ...CATALOGUE_REFUSAL_CODES,
    ...CIRCULATION_REFUSAL_CODES,
    ...APPLICATION_REFUSAL_CODES,
    ...PIN_RESET_REFUSAL_CODES,
    ...MEMBER_REFUSAL_CODES,
    ...VISIT_REFUSAL_CODES,
    ...SUGGESTION_REFUSAL_CODES,
  ]),
  /** The text to show to the user. */
  message: z.string(),
  /** The dotted path of the request field at fault. */
  field: z.string().optional(),
  /** When a lock or a rate limit ends. */
  retryAt: timestampSchema.optional(),
});

export type RefusalDetails = z.output<typeof refusalSchema>;
export type RefusalCode = RefusalDetails["code"];
