import { z } from "zod";
import { cardNumberSchema } from "../fields/barcode";
import { libraryDateSchema, timestampSchema } from "../fields/date";
import { memberIdSchema } from "../fields/ids";
import { moneySchema } from "../fields/money";
import { photoSchema } from "../fields/photo";
import { libraryProfileSchema } from "../library-profile";
import { ACCOUNT_ROLES } from "../roles";

export const ACCOUNT_REFUSAL_CODES = ["MEMBER_NOT_FOUND"] as const;

export const memberSchema = z.object({
  memberId: z.string(),
  cardNumber: z.string(),
  name: z.string(),
  /** "other" is a library-system category with no role in the app. It can borrow at the desk. */
  category: z.enum([...ACCOUNT_ROLES, "other"]),
  /** The last valid day. Null never expires. */
  expiry: libraryDateSchema.nullable(),
  status: z.enum(["active", "expired", "blocked"]),
  blockReason: z.enum(["restricted", "cardLost"]).nullable(),
  finesTotal: moneySchema,
  loanCount: z.int(),
  overdueCount: z.int(),
});

const loanSchema = z.object({
  loanId: z.int(),
  biblioId: z.int(),
  barcode: z.string(),
  title: z.string(),
  author: z.string(),
  issueDate: libraryDateSchema,
  dueDate: libraryDateSchema,
  /** The unpaid fine on this loan. */
  fine: moneySchema,
});

/** A part of the balance that belongs to no current loan. A credit has a negative amount. */
const chargeSchema = z.object({
  chargeId: z.string(),
  kind: z.enum(["overdueFine", "otherCharge", "credit"]),
  description: z.string(),
  date: libraryDateSchema.nullable(),
  amount: moneySchema,
});

export type Member = z.output<typeof memberSchema>;
export type Loan = z.output<typeof loanSchema>;
export type Charge = z.output<typeof chargeSchema>;

/** Members send nothing and get their own data. Staff send the member's card. */
const accountRequestSchema = z.object({ card: cardNumberSchema.optional() });

export const accountCallables = {
  getMember: {
    request: accountRequestSchema,
    response: memberSchema.extend({
      mobile: z.string().nullable(),
      email: z.string().nullable(),
      /** Changes whenever the photo does. Null when there is no photo. */
      photoVersion: z.string().nullable(),
      library: libraryProfileSchema,
    }),
  },
  getLoans: {
    request: accountRequestSchema,
    response: z.object({
      /** The library system's balance: the sum of every loan's fine and every charge. */
      finesTotal: moneySchema,
      /** Soonest due first. */
      loans: z.array(loanSchema),
      charges: z.array(chargeSchema),
      checkedAt: timestampSchema,
    }),
  },
  getMemberPhoto: {
    request: z.object({ memberId: memberIdSchema }),
    response: z.object({ photo: z.object({ jpeg: z.string(), version: z.string() }).nullable() }),
  },
  setMemberPhoto: {
    request: z.object({ card: cardNumberSchema, photo: photoSchema }),
    response: z.object({ photoVersion: z.string() }),
  },
  deleteMyData: { request: z.object({}), response: z.object({}) },
};
