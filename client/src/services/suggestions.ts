import {
  NEXT_SUGGESTION_STATUSES,
  SUGGESTION_PAGE_SIZE,
  type SuggestionDocument,
  type SuggestionStatus,
  type SuggestionText,
} from "@lamplight/contracts";
import {
  collection,
  doc,
  documentId,
  getCount,
  getDocs,
  limit,
  orderBy,
  query,
  runTransaction,
  startAfter,
  where,
  type CollectionReference,
  type Firestore,
  type OrderByDirection,
  type QueryConstraint,
  type Timestamp,
} from "firebase/firestore/lite";
import { AppError } from "@/src/utils/app-error";
import { runFirestore } from "./firestore";

type StoredSuggestion = SuggestionDocument<Timestamp>;

/** `createdAt` is an ISO timestamp. */
export type Suggestion = SuggestionDocument<string> & { id: string };
export type SuggestionCursor = Pick<Suggestion, "createdAt" | "id">;

function getSuggestions(firestore: Firestore) {
  return collection(firestore, "suggestions") as CollectionReference<StoredSuggestion>;
}

function fetchPage(
  filter: QueryConstraint,
  direction: OrderByDirection,
  cursor: SuggestionCursor | undefined
) {
  const constraints = [
    filter,
    orderBy("createdAt", direction),
    orderBy(documentId(), direction),
    ...(cursor ? [startAfter(new Date(cursor.createdAt), cursor.id)] : []),
    // One extra document shows whether there is a next page.
    limit(SUGGESTION_PAGE_SIZE + 1),
  ];
  return runFirestore(async (firestore) => {
    const { docs } = await getDocs(query(getSuggestions(firestore), ...constraints));
    const items = docs.slice(0, SUGGESTION_PAGE_SIZE).map((snapshot): Suggestion => {
      const stored = snapshot.data();
      return { ...stored, id: snapshot.id, createdAt: stored.createdAt.toDate().toISOString() };
    });
    const lastItem = docs.length > SUGGESTION_PAGE_SIZE ? items.at(-1) : undefined;
    return {
      items,
      nextCursor: lastItem ? { createdAt: lastItem.createdAt, id: lastItem.id } : null,
    };
  });
}

export function fetchMemberSuggestions(memberId: string, cursor?: SuggestionCursor) {
  return fetchPage(where("memberId", "==", memberId), "desc", cursor);
}

/** A status that still needs staff action is listed oldest first, and a final one newest first. */
export function fetchSuggestionsByStatus(status: SuggestionStatus, cursor?: SuggestionCursor) {
  const isFinal = NEXT_SUGGESTION_STATUSES[status].length === 0;
  return fetchPage(where("status", "==", status), isFinal ? "desc" : "asc", cursor);
}

export function countPendingSuggestions(memberId: string): Promise<number> {
  const filters = [where("memberId", "==", memberId), where("status", "==", "pending")];
  return runFirestore(async (firestore) => {
    const snapshot = await getCount(query(getSuggestions(firestore), ...filters));
    return snapshot.data().count;
  });
}

/** The security rules enforce this too, but their denial gives the member no reason. */
function assertPending({ status }: StoredSuggestion): void {
  if (status === "pending") return;
  throw new AppError({
    code: "SUGGESTION_NOT_PENDING",
    message: `The library has marked this suggestion ${status}, so it can no longer be changed.`,
  });
}

export function updateSuggestion(id: string, text: SuggestionText): Promise<void> {
  return runFirestore((firestore) =>
    runTransaction(firestore, async (transaction) => {
      const reference = doc(getSuggestions(firestore), id);
      const stored = (await transaction.get(reference)).data();
      if (!stored) {
        const message = "This suggestion has been deleted.";
        throw new AppError({ code: "SUGGESTION_NOT_FOUND", message });
      }
      assertPending(stored);
      transaction.update(reference, text);
    })
  );
}

/** Succeeds if the suggestion is already deleted, so a retry after a lost reply is safe. */
export function deleteSuggestion(id: string): Promise<void> {
  return runFirestore((firestore) =>
    runTransaction(firestore, async (transaction) => {
      const reference = doc(getSuggestions(firestore), id);
      const stored = (await transaction.get(reference)).data();
      if (!stored) return;
      assertPending(stored);
      transaction.delete(reference);
    })
  );
}
