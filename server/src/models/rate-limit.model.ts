import { Timestamp } from "firebase-admin/firestore";
import { createKeyedHash } from "../crypto/keyed-hash";
import type { Services } from "../services";
import { getCollection } from "./collection";

export interface RateLimit {
  /** What is counted, such as `lookup:${memberId}`. Only a keyed hash of it is stored. */
  key: string;
  maxCount: number;
  /** The window opens at the first use. */
  windowMs: number;
}

interface RateLimitDocument {
  count: number;
  expiresAt: Timestamp;
}

/**
 * Counts one use against every limit, or against none if one is exhausted.
 * Returns when the exhausted limit resets, or null if the use is allowed.
 */
export function consumeRateLimits(services: Services, limits: RateLimit[]): Promise<Date | null> {
  const collection = getCollection<RateLimitDocument>(services, "rateLimits");
  return services.firestore.runTransaction(async (transaction) => {
    const nowMs = services.clock.now().getTime();
    const counters = [];
    for (const { key, maxCount, windowMs } of limits) {
      const reference = collection.doc(createKeyedHash(services.settings, key, windowMs));
      const stored = (await transaction.get(reference)).data();
      const { count, expiresAt } =
        stored && stored.expiresAt.toMillis() > nowMs
          ? stored
          : { count: 0, expiresAt: Timestamp.fromMillis(nowMs + windowMs) };
      if (count >= maxCount) return expiresAt.toDate();
      counters.push({ reference, count, expiresAt });
    }
    for (const { reference, count, expiresAt } of counters) {
      transaction.set(reference, { count: count + 1, expiresAt });
    }
    return null;
  });
}
