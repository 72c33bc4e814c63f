import { refusalSchema } from "@lamplight/contracts";
import { AppError, createAppError, toAppError } from "@/src/utils/app-error";

const UNREACHABLE_CODES = [
  "auth/network-request-failed",
  "auth/timeout",
  // The Functions SDK reports a network failure as "internal". The server's errors have details.
  "functions/internal",
  "functions/unavailable",
  // Firestore's codes have no prefix. Its Lite SDK reports a network failure as "unknown".
  "unavailable",
  "unknown",
];

const REVOKED_USER_CODES = [
  "auth/invalid-refresh-token",
  "auth/invalid-user-token",
  "auth/user-disabled",
  "auth/user-not-found",
  "auth/user-token-expired",
];

function getErrorCode(error: unknown): string {
  return error instanceof Error && "code" in error ? String(error.code) : "";
}

function getErrorDetails(error: unknown): unknown {
  return error instanceof Error && "details" in error ? error.details : undefined;
}

export function isRevokedUserError(error: unknown): boolean {
  return REVOKED_USER_CODES.includes(getErrorCode(error));
}

/** True when Cloud Functions rejected the ID token before the callable's handler ran. */
export function isRejectedTokenError(error: unknown): boolean {
  return getErrorCode(error) === "functions/unauthenticated" && !getErrorDetails(error);
}

export function mapFirebaseError(error: unknown): AppError {
  // A newer server may send a code that this build does not know. Its message is still shown.
  const refusal = refusalSchema
    .extend({ code: refusalSchema.shape.code.catch("INTERNAL") })
    .safeParse(getErrorDetails(error));
  if (refusal.success) return new AppError(refusal.data, error);

  const code = getErrorCode(error);
  if (UNREACHABLE_CODES.includes(code)) return createAppError("OFFLINE", error);
  if (code.endsWith("deadline-exceeded")) return createAppError("TIMEOUT", error);
  if (code === "permission-denied") return createAppError("FORBIDDEN", error);
  return toAppError(error);
}
