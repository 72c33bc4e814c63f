import {
  MAX_PENDING_SUGGESTIONS,
  memberCategorySchema,
  NEXT_SUGGESTION_STATUSES,
  type ParsedRequest,
  type SuggestionStatus,
} from "@lamplight/contracts";
import { createKeyedHash } from "../crypto/keyed-hash";
import type { SessionContext } from "../middleware/context";
import { requireOwnRecord } from "../middleware/session.middleware";
import { recordAudit } from "../models/audit.model";
import { tryCreateSuggestion, updateSuggestionReview } from "../models/suggestion.model";
import { Refusal } from "../refusal";

export async function createSuggestion(
  { requestId, ...text }: ParsedRequest<"createSuggestion">,
  context: SessionContext
) {
  const { memberId, cardNumber, name, role } = await requireOwnRecord(context.session, context);
  // A retry derives the same id, so it cannot create a duplicate.
  const id = createKeyedHash(context.settings, "suggestion", memberId, requestId, text);
  const isSaved = await tryCreateSuggestion(context, id, {
    ...text,
    memberId,
    cardNumber,
    memberName: name,
    memberCategory: memberCategorySchema.parse(role),
  });
  if (!isSaved) {
    throw new Refusal(
      "SUGGESTION_LIMIT_REACHED",
      `You have reached the limit of ${MAX_PENDING_SUGGESTIONS} pending suggestions. ` +
        "Delete one, or wait until the library has reviewed one."
    );
  }
  return { id };
}

function assertTransition(currentStatus: SuggestionStatus, nextStatus: SuggestionStatus): void {
  if (NEXT_SUGGESTION_STATUSES[currentStatus].includes(nextStatus)) return;
  const message =
    currentStatus === nextStatus
      ? `This suggestion is already ${currentStatus}.`
      : `This suggestion is ${currentStatus}, so it cannot be marked ${nextStatus}.`;
  throw new Refusal("SUGGESTION_TRANSITION_INVALID", message);
}

export async function setSuggestionStatus(
  { id, status, staffNote, expectedTitle }: ParsedRequest<"setSuggestionStatus">,
  context: SessionContext
) {
  await updateSuggestionReview(context, id, (current) => {
    if (!current) {
      throw new Refusal("SUGGESTION_NOT_FOUND", "The member has deleted this suggestion.");
    }
    assertTransition(current.status, status);
    if (expectedTitle !== undefined && expectedTitle !== current.title) {
      const message = "The member has changed this suggestion. Open it again to see what it says.";
      throw new Refusal("SUGGESTION_EDITED", message);
    }
    return { status, staffNote: staffNote ?? current.staffNote };
  });
  await recordAudit(context, `${id}:${status}`, {
    action: "setSuggestionStatus",
    subject: { suggestionId: id, status },
  });
  return {};
}
