import { z } from "zod";
import { documentIdSchema, requestIdSchema } from "../fields/ids";
import {
  ISBN_OR_DOI_MAX_LENGTH,
  isbnOrDoiSchema,
  optionalIsbnOrDoiSchema,
} from "../fields/isbn-or-doi";
import { createRequiredTextSchema, createTextSchema } from "../fields/text";
import type { MemberCategory } from "../roles";

export const SUGGESTION_REFUSAL_CODES = [
  "SUGGESTION_LIMIT_REACHED",
  "SUGGESTION_NOT_FOUND",
  "SUGGESTION_NOT_PENDING",
  "SUGGESTION_EDITED",
  "SUGGESTION_TRANSITION_INVALID",
  "WORK_NOT_FOUND",
  "LOOKUP_UNAVAILABLE",
] as const;

export const MAX_PENDING_SUGGESTIONS = 5;
export const SUGGESTION_PAGE_SIZE = 20;
export const STAFF_NOTE_MAX_LENGTH = 300;
/** server/firestore.rules enforces the same limits on the owner's direct edits. */
export const SUGGESTION_MAX_LENGTHS = {
  title: 300,
  author: 200,
  identifier: ISBN_OR_DOI_MAX_LENGTH,
  reason: 300,
};

export const SUGGESTION_STATUSES = [
  "pending",
  "accepted",
  "ordered",
  "available",
  "rejected",
] as const;

export type SuggestionStatus = (typeof SUGGESTION_STATUSES)[number];

export const NEXT_SUGGESTION_STATUSES: Record<SuggestionStatus, SuggestionStatus[]> = {
  pending: ["accepted", "rejected"],
  accepted: ["ordered"],
  ordered: ["available"],
  available: [],
  rejected: [],
};

/** The fields that a member writes, and may edit while the suggestion is pending. */
export const suggestionTextSchema = z.object({
  identifier: optionalIsbnOrDoiSchema.default(""),
  title: createRequiredTextSchema("title", SUGGESTION_MAX_LENGTHS.title),
  author: createRequiredTextSchema("author", SUGGESTION_MAX_LENGTHS.author),
  reason: createTextSchema("reason", SUGGESTION_MAX_LENGTHS.reason).default(""),
});

export type SuggestionTextInput = z.input<typeof suggestionTextSchema>;
export type SuggestionText = z.output<typeof suggestionTextSchema>;

/** A document in `suggestions`. Each Firebase SDK has its own `Timestamp` class. */
export interface SuggestionDocument<Timestamp> extends SuggestionText {
  memberId: string;
  /** The card, name and category that the member had when the suggestion was created. */
  cardNumber: string;
  memberName: string;
  memberCategory: MemberCategory;
  status: SuggestionStatus;
  staffNote: string;
  createdAt: Timestamp;
}

export const suggestionCallables = {
  lookupIdentifier: {
    request: z.object({ isbnOrDoi: isbnOrDoiSchema }),
    /** `author` is empty when the provider names none. */
    response: z.object({ identifier: z.string(), title: z.string(), author: z.string() }),
  },
  createSuggestion: {
    request: suggestionTextSchema.extend({ requestId: requestIdSchema }),
    response: z.object({ id: z.string() }),
  },
  setSuggestionStatus: {
    request: z.object({
      id: documentIdSchema,
      status: z.enum(SUGGESTION_STATUSES),
      /** Replaces the current note, which is kept when this field is absent. */
      staffNote: createTextSchema("note", STAFF_NOTE_MAX_LENGTH).optional(),
      /** The title that the staff user saw. The call is refused if the member has changed it. */
      expectedTitle: z.string().optional(),
    }),
    response: z.object({}),
  },
};
