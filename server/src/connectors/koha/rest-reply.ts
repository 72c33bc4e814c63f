import type { z } from "zod";
import { LibraryUnavailableError } from "../library-system/errors";

export interface RestReply {
  /** The method and path, for error messages. The query is left out: it can hold personal data. */
  endpoint: string;
  status: number;
  headers: Headers;
  text: string;
}

export function assertStatus(reply: RestReply, expectedStatus: number): void {
  if (reply.status !== expectedStatus) {
    throw new LibraryUnavailableError(
      `Koha ${reply.endpoint} returned status ${reply.status}, expected ${expectedStatus}.`
    );
  }
}

function parseJson(reply: RestReply): unknown {
  try {
    return JSON.parse(reply.text);
  } catch {
    throw new LibraryUnavailableError(`Koha ${reply.endpoint} returned a body that is not JSON.`);
  }
}

/** Checks the status, then parses the JSON body. Fields that `schema` does not list are dropped. */
export function parseReply<Body>(
  reply: RestReply,
  schema: z.ZodType<Body>,
  expectedStatus = 200
): Body {
  assertStatus(reply, expectedStatus);
  const result = schema.safeParse(parseJson(reply));
  if (result.success) return result.data;

  const path = result.error.issues[0]?.path.join(".");
  throw new LibraryUnavailableError(
    `Koha ${reply.endpoint} returned an unexpected value at "${path}".`
  );
}

export function getTotalCount(reply: RestReply): number {
  const totalCount = reply.headers.get("X-Total-Count");
  if (totalCount === null) {
    throw new LibraryUnavailableError(`Koha ${reply.endpoint} returned no X-Total-Count header.`);
  }
  return Number(totalCount);
}
