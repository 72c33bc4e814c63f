import type { RefusalCode } from "@lamplight/contracts";
import { HttpsError, type FunctionsErrorCode } from "firebase-functions/https";
import { LibraryUnavailableError } from "../connectors/library-system/errors";
import type { Logger } from "../logger";
import { hasFirestoreStatus } from "../models/firestore-status";
import { Refusal } from "../refusal";

const STATUS_BY_REFUSAL_CODE: Partial<Record<RefusalCode, FunctionsErrorCode>> = {
  INVALID_INPUT: "invalid-argument",
  SESSION_ENDED: "unauthenticated",
  FORBIDDEN: "permission-denied",
  SIGN_IN_FAILED: "permission-denied",
  SIGN_IN_LOCKED: "resource-exhausted",
  ADDRESS_BLOCKED: "resource-exhausted",
  RATE_LIMITED: "resource-exhausted",
  LIBRARY_UNAVAILABLE: "unavailable",
  NOT_CONFIRMED: "unavailable",
  BUSY: "aborted",
  INTERNAL: "internal",
};

function toRefusal(error: unknown, callable: string, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof LibraryUnavailableError) {
    logger.warn("Library system request failed.", { callable, reason: error.message });
    return new Refusal(
      "LIBRARY_UNAVAILABLE",
      "The library system is not answering. Try again in a moment."
    );
  }
  if (hasFirestoreStatus(error, "ABORTED")) {
    return new Refusal("BUSY", "The library is busy. Try again in a moment.");
  }
  const stack = error instanceof Error ? error.stack : String(error);
  logger.error("Unhandled error in callable.", { callable, stack });
  return new Refusal("INTERNAL", "Something went wrong on our side. Try again.");
}

/** The Firebase SDK alters an error's message, so the text for the user travels in `details`. */
export function toHttpsError(error: unknown, callable: string, logger: Logger): HttpsError {
  const { details } = toRefusal(error, callable, logger);
  const status = STATUS_BY_REFUSAL_CODE[details.code] ?? "failed-precondition";
  return new HttpsError(status, details.message, details);
}
