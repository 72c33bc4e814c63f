import type { RefusalCode, RefusalDetails } from "@lamplight/contracts";

export type AppErrorCode = RefusalCode | "TIMEOUT" | "OFFLINE";

const DEFAULT_MESSAGES = {
  TIMEOUT: "The library took too long to answer.",
  OFFLINE: "The library cannot be reached. Check your connection.",
  FORBIDDEN: "This is no longer available to your account.",
  INTERNAL: "Something went wrong. Please try again.",
};

/** The one error type that services throw. `message` is the text to show to the user. */
export class AppError extends Error {
  override readonly name = "AppError";
  readonly code: AppErrorCode;
  readonly field?: string;
  readonly retryAt?: string;

  constructor(details: Omit<RefusalDetails, "code"> & { code: AppErrorCode }, cause?: unknown) {
    super(details.message, { cause });
    this.code = details.code;
    this.field = details.field;
    this.retryAt = details.retryAt;
  }

  /** True when a write that failed with this error may still have been applied. */
  get isUnconfirmed(): boolean {
    return ["TIMEOUT", "OFFLINE", "NOT_CONFIRMED", "INTERNAL"].includes(this.code);
  }

  /** True when the same request may succeed if it is sent again. */
  get isRetryable(): boolean {
    return this.isUnconfirmed || this.code === "LIBRARY_UNAVAILABLE" || this.code === "BUSY";
  }
}

export function createAppError(code: keyof typeof DEFAULT_MESSAGES, cause?: unknown): AppError {
  return new AppError({ code, message: DEFAULT_MESSAGES[code] }, cause);
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : createAppError("INTERNAL", error);
}

/** Returns a rejection handler for an optional operation whose failure must not interrupt the user. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed.`, error);
}
