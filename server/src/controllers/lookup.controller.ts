import type { ParsedRequest } from "@lamplight/contracts";
import { millisecondsInHour } from "date-fns/constants";
import { LookupUnavailableError } from "../connectors/scholarly/fetch-json";
import { describeWork } from "../domain/work-description";
import type { SessionContext } from "../middleware/context";
import { consumeRateLimits } from "../models/rate-limit.model";
import { Refusal } from "../refusal";

// The providers limit the server's address, which every member shares.
const MAX_LOOKUPS_PER_HOUR = 30;
const MANUAL_ENTRY_HINT = "You can type the title and author yourself.";

async function consumeLookupLimit(context: SessionContext): Promise<void> {
  const key = `lookup:${context.session.userId}`;
  const retryAt = await consumeRateLimits(context, [
    { key, maxCount: MAX_LOOKUPS_PER_HOUR, windowMs: millisecondsInHour },
  ]);
  if (retryAt) {
    const message = `You have used this hour's ${MAX_LOOKUPS_PER_HOUR} look-ups. ${MANUAL_ENTRY_HINT}`;
    throw new Refusal("RATE_LIMITED", message, { retryAt });
  }
}

async function findWork(isbnOrDoi: string, { scholarly, logger }: SessionContext) {
  try {
    return await scholarly.findWork(isbnOrDoi);
  } catch (error) {
    if (!(error instanceof LookupUnavailableError)) throw error;
    logger.warn("Scholarly lookup failed.", { reason: error.message });
    const message = `The look-up service is not answering. ${MANUAL_ENTRY_HINT}`;
    throw new Refusal("LOOKUP_UNAVAILABLE", message);
  }
}

export async function lookupIdentifier(
  { isbnOrDoi }: ParsedRequest<"lookupIdentifier">,
  context: SessionContext
) {
  await consumeLookupLimit(context);
  const work = await findWork(isbnOrDoi, context);
  if (!work?.title) {
    throw new Refusal("WORK_NOT_FOUND", `Nothing was found for ${isbnOrDoi}. ${MANUAL_ENTRY_HINT}`);
  }
  return { identifier: isbnOrDoi, ...describeWork(work) };
}
