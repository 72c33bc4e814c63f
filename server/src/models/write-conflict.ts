import { hasFirestoreStatus } from "./firestore-status";

/** Returns null if a precondition of `write` failed because another writer came first. */
export async function ignoreConflict<Value>(write: Promise<Value>): Promise<Value | null> {
  try {
    return await write;
  } catch (error) {
    if (!hasFirestoreStatus(error, "ALREADY_EXISTS", "FAILED_PRECONDITION", "NOT_FOUND")) {
      throw error;
    }
    return null;
  }
}
