import type { RefusalCode, RefusalDetails } from "@lamplight/contracts";

/** An expected failure. The app shows `message` to the user as it is. */
export class Refusal extends Error {
  readonly details: RefusalDetails;

  constructor(code: RefusalCode, message: string, extra: { field?: string; retryAt?: Date } = {}) {
    super(message);
    // The callable protocol encodes undefined as null, so absent fields are left out.
    this.details = {
      code,
      message,
      ...(extra.field && { field: extra.field }),
      ...(extra.retryAt && { retryAt: extra.retryAt.toISOString() }),
    };
  }
}
