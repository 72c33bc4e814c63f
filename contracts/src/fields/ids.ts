import { z } from "zod";

function createIdSchema(name: string) {
  const message = `${name} must be 1 to 128 letters, digits or any of "-_.:", and start with a letter or digit.`;
  return z.string(message).regex(/^[A-Za-z0-9][\w.:-]{0,127}$/, message);
}

/** Identifies one write to the library system. A retry sends the same value. */
export const requestIdSchema = createIdSchema("requestId");
/** The library system's permanent id for a person. It outlives a replaced card. */
export const memberIdSchema = createIdSchema("memberId");
export const documentIdSchema = createIdSchema("id");
