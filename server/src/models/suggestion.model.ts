import { MAX_PENDING_SUGGESTIONS, type SuggestionDocument } from "@lamplight/contracts";
import { Timestamp } from "firebase-admin/firestore";
import type { Services } from "../services";
import { getCollection } from "./collection";

export type Suggestion = SuggestionDocument<Timestamp>;

type NewSuggestion = Omit<Suggestion, "status" | "staffNote" | "createdAt">;
type Review = Pick<Suggestion, "status" | "staffNote">;

function getSuggestions(services: Services) {
  return getCollection<Suggestion>(services, "suggestions");
}

/** Returns false when the member is at the pending limit. Repeating an `id` changes nothing. */
export function tryCreateSuggestion(
  services: Services,
  id: string,
  suggestion: NewSuggestion
): Promise<boolean> {
  const reference = getSuggestions(services).doc(id);
  const pendingQuery = getSuggestions(services)
    .where("memberId", "==", suggestion.memberId)
    .where("status", "==", "pending")
    .limit(MAX_PENDING_SUGGESTIONS);

  return services.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).exists) return true;
    if ((await transaction.get(pendingQuery)).size >= MAX_PENDING_SUGGESTIONS) return false;

    const createdAt = Timestamp.fromDate(services.clock.now());
    transaction.create(reference, { ...suggestion, status: "pending", staffNote: "", createdAt });
    return true;
  });
}

/** `getReview` runs inside a transaction, so it may run again. It throws to cancel the update. */
export function updateSuggestionReview(
  services: Services,
  id: string,
  getReview: (current: Suggestion | undefined) => Review
): Promise<void> {
  const reference = getSuggestions(services).doc(id);
  return services.firestore.runTransaction(async (transaction) => {
    const current = (await transaction.get(reference)).data();
    transaction.update(reference, getReview(current));
  });
}

/** Deletes the member's suggestions in every status. */
export async function deleteMemberSuggestions(services: Services, memberId: string): Promise<void> {
  const suggestions = await getSuggestions(services).where("memberId", "==", memberId).get();
  await Promise.all(suggestions.docs.map((suggestion) => suggestion.ref.delete()));
}
