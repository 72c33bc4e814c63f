import { z } from "zod";
import { barcodeSchema, cardNumberSchema } from "../fields/barcode";
import { libraryDateSchema } from "../fields/date";
import { requestIdSchema } from "../fields/ids";
import { moneySchema } from "../fields/money";
import { memberSchema } from "./account";

export const CIRCULATION_REFUSAL_CODES = [
  "MEMBER_EXPIRED",
  "MEMBER_BLOCKED",
  "MEMBER_CARD_LOST",
  "FINES_OVER_LIMIT",
  "LOAN_LIMIT_REACHED",
  "ITEM_NOT_FOUND",
  /** On loan to another member. */
  "ITEM_ON_LOAN",
  /** On loan to the same member, who may be able to renew it. */
  "ITEM_ALREADY_ISSUED",
  "ITEM_LOST",
  "ITEM_WITHDRAWN",
  "ITEM_NOT_FOR_LOAN",
  "ITEM_RESERVED",
  "ITEM_NOT_ON_LOAN",
  /** These three cover every other reason of the library system. The message names it. */
  "ISSUE_REFUSED",
  "RETURN_REFUSED",
  "RENEWAL_REFUSED",
] as const;

const circulationRefusalSchema = z.object({
  code: z.enum(CIRCULATION_REFUSAL_CODES),
  message: z.string(),
});

const memberNameSchema = memberSchema.pick({ name: true, cardNumber: true });
const deskMemberSchema = memberSchema.extend({ photoVersion: z.string().nullable() });

const scannedItemSchema = z.object({
  /** As the library system spells it. */
  barcode: z.string(),
  title: z.string(),
  isLost: z.boolean(),
  isWithdrawn: z.boolean(),
  /** Why Confirm would be refused as of this scan. */
  refusal: circulationRefusalSchema.nullable(),
  /** The loan that a return would end. Always null in issue mode. */
  loan: z
    .object({ loanId: z.int(), dueDate: libraryDateSchema, borrower: memberNameSchema })
    .nullable(),
});

const deskModeSchema = z.enum(["issue", "return"]);

export type CirculationRefusal = z.output<typeof circulationRefusalSchema>;
export type MemberName = z.output<typeof memberNameSchema>;
export type DeskMember = z.output<typeof deskMemberSchema>;
export type ScannedItem = z.output<typeof scannedItemSchema>;
export type DeskMode = z.output<typeof deskModeSchema>;

const loanWrite = {
  request: z.object({ card: cardNumberSchema, barcode: barcodeSchema, requestId: requestIdSchema }),
  response: z.object({ dueDate: libraryDateSchema }),
};

export const circulationCallables = {
  /** Reads `code` both as a card number and as a barcode. It changes nothing. */
  checkScan: {
    request: z.object({
      mode: deskModeSchema,
      code: barcodeSchema,
      /** The member at the desk. In issue mode, a copy is checked only if this is given. */
      card: cardNumberSchema.optional(),
    }),
    response: z.object({ member: deskMemberSchema.nullable(), item: scannedItemSchema.nullable() }),
  },
  issueItem: loanWrite,
  renewItem: loanWrite,
  returnItem: {
    request: z.object({
      barcode: barcodeSchema,
      requestId: requestIdSchema,
      /** The loan that staff saw. If given, a later loan of the same copy is not ended. */
      loanId: z.int().positive().optional(),
    }),
    response: z.object({
      /** What the library system charged for this return, whether or not it is paid. */
      fine: moneySchema,
      /** The return has cleared the copy's lost mark. */
      wasLost: z.boolean(),
      reservedFor: memberNameSchema.nullable(),
      /** The code of another branch that the copy must go to. */
      transferTo: z.string().nullable(),
    }),
  },
};
