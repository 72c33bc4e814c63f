export interface Reply {
  status: number;
  /** Sent as JSON, unless `headers` gives an HTML content type. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Ends a request early with `reply`. Any other error becomes Koha's generic 500. */
export class ReplyError extends Error {
  constructor(readonly reply: Reply) {
    super(`HTTP ${reply.status}`);
  }
}

/** The error shape of Koha's controllers. */
export function buildErrorReply(status: number, error: string, details: object = {}): Reply {
  return { status, body: { error, ...details } };
}

/** The error shape of Koha's OpenAPI validator. */
export function buildValidationReply(
  status: number,
  errors: { message: string; path: string }[]
): Reply {
  return { status, body: { errors, status } };
}

export const INTERNAL_ERROR_REPLY = buildErrorReply(
  500,
  "Something went wrong, check Koha logs for details.",
  { error_code: "internal_server_error" }
);

export const UNKNOWN_ROUTE_REPLY: Reply = {
  status: 404,
  headers: { "Content-Type": "text/html" },
  body: "<!DOCTYPE html>\n<html><head><title>Page Not Found</title></head></html>\n",
};

export function requireFound<Row>(row: Row | undefined, resourceName: string): Row {
  if (row) return row;
  throw new ReplyError(
    buildErrorReply(404, `${resourceName} not found`, { error_code: "not_found" })
  );
}
