import { z } from "zod";
import { cardNumberSchema } from "../fields/barcode";
import { libraryDateSchema, timestampSchema } from "../fields/date";
import { documentIdSchema, memberIdSchema } from "../fields/ids";
import { memberSchema } from "./account";

export const VISIT_REFUSAL_CODES = ["VISIT_DELETE_WINDOW_CLOSED"] as const;

export const VISIT_DUPLICATE_WINDOW_MINUTES = 2;
export const VISIT_DELETE_WINDOW_MINUTES = 10;
export const VISIT_PAGE_SIZE = 25;

const visitSchema = z.object({
  visitId: z.string(),
  /** The member as at the time of the visit. Null once they have deleted their app data. */
  visitor: memberSchema.pick({ memberId: true, cardNumber: true, name: true }).nullable(),
  category: memberSchema.shape.category,
  at: timestampSchema,
  /** How much longer the caller may delete it, or 0. A duration needs no trust in their clock. */
  deletableForMs: z.int(),
});

export const visitCountsSchema = z.object({
  student: z.int(),
  faculty: z.int(),
  /** Staff, and library-system categories that have no role in the app. */
  other: z.int(),
  total: z.int(),
});

export type Visit = z.output<typeof visitSchema>;
export type VisitCounts = z.output<typeof visitCountsSchema>;

/** The previous page's `nextCursor`: the epoch milliseconds and the id of its last visit. */
const cursorSchema = z.string().regex(/^\d{1,14}_[A-Za-z0-9]{1,64}$/);

const visitPageSchema = z.object({
  /** Newest first. */
  visits: z.array(visitSchema),
  nextCursor: z.string().nullable(),
});

export type VisitPage = z.output<typeof visitPageSchema>;

export const visitCallables = {
  recordVisit: {
    request: z.object({ card: cardNumberSchema }),
    response: z.object({
      duplicate: z.boolean(),
      /** The new visit or, for a duplicate scan, the one already recorded. */
      visit: visitSchema,
      member: memberSchema,
    }),
  },
  deleteVisit: { request: z.object({ visitId: documentIdSchema }), response: z.object({}) },
  listTodayVisits: {
    request: z.object({ cursor: cursorSchema.optional() }),
    response: visitPageSchema.extend({ date: libraryDateSchema, counts: visitCountsSchema }),
  },
  listMemberVisits: {
    request: z.object({ memberId: memberIdSchema, cursor: cursorSchema.optional() }),
    response: visitPageSchema,
  },
};
