import type { Firestore } from "firebase/firestore/lite";
import { getSessionUser } from "@/src/stores/session-store";
import { toAppError } from "@/src/utils/app-error";
import { probeServer } from "./call-function";
import { sendRequest } from "./request";

/**
 * Runs reads or a transaction with the same timeout and errors as a callable. The Lite SDK has no
 * local cache, so nothing is queued while offline.
 */
export async function runFirestore<Result>(
  operation: (firestore: Firestore) => Promise<Result>
): Promise<Result> {
  try {
    return await sendRequest((backend) => backend.runFirestore(operation));
  } catch (error) {
    // Security rules give no reason for a denial. A callable tells whether the session has ended.
    if (toAppError(error).code === "FORBIDDEN" && getSessionUser()) void probeServer();
    throw error;
  }
}
