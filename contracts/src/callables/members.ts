import { z } from "zod";
import { cardNumberSchema } from "../fields/barcode";
import { requestIdSchema } from "../fields/ids";
import { mobileSchema } from "../fields/mobile";
import { formatMoney, moneySchema } from "../fields/money";
import { emailSchema, personNameSchema } from "../fields/person";
import { newPinSchema } from "../fields/pin";
import { createRequiredTextSchema, createTextSchema } from "../fields/text";
import { typedAmountSchema } from "../fields/typed-amount";
import { memberSchema } from "./account";

export const MEMBER_REFUSAL_CODES = [
  "PAYMENT_EXCEEDS_BALANCE",
  "CARD_TAKEN",
  "DUPLICATE_MEMBER",
] as const;

export const MEMBER_QUERY_MAX_LENGTH = 50;
export const MEMBER_PAGE_SIZE = 20;

const paymentAmountSchema = z
  .int("Enter a valid amount.")
  .positive("Enter an amount that is more than zero.");
const paymentNoteSchema = createTextSchema("note", 200);

export const paymentFormSchema = z.object({
  amount: typedAmountSchema.pipe(paymentAmountSchema),
  note: paymentNoteSchema,
});

/** The message for a payment that exceeds `balance`. */
export function describeOverpayment(balance: number, currency: string): string {
  if (balance <= 0) return "This member owes nothing.";
  return `That is more than the ${formatMoney(balance, currency)} that this member owes.`;
}

export const facultyFormSchema = z.object({
  name: personNameSchema,
  card: cardNumberSchema,
  mobile: mobileSchema,
  email: z
    .string()
    .optional()
    .transform((text) => text?.trim() || undefined)
    .pipe(emailSchema.optional()),
});

export const memberCallables = {
  searchMembers: {
    request: z.object({
      query: createRequiredTextSchema("name or card number", MEMBER_QUERY_MAX_LENGTH),
      page: z.int().min(1).max(10_000).default(1),
    }),
    response: z.object({ total: z.int(), members: z.array(memberSchema) }),
  },
  recordPayment: {
    request: z.object({
      card: cardNumberSchema,
      /** Minor units. */
      amount: paymentAmountSchema,
      note: paymentNoteSchema.default(""),
      requestId: requestIdSchema,
    }),
    /** The balance that the library system reports after the payment. */
    response: z.object({ finesTotal: moneySchema }),
  },
  addFacultyMember: {
    request: facultyFormSchema.extend({ requestId: requestIdSchema }),
    response: z.object({ memberId: z.string(), cardNumber: z.string() }),
  },
  resetMemberPin: {
    request: z.object({ card: cardNumberSchema, newPin: newPinSchema, requestId: requestIdSchema }),
    response: z.object({}),
  },
};
