import { addDays } from "date-fns/addDays";
import { addMinutes } from "date-fns/addMinutes";
import { Timestamp } from "firebase-admin/firestore";
import { createKeyedHash } from "../crypto/keyed-hash";
import { foldIdentifier } from "../domain/identifier";
import type { Services } from "../services";
import { getCollection } from "./collection";

const FAILURES_PER_LOCK = 5;
const LOCK_MINUTES = 15;
const FAILURES_BEFORE_PIN_RESET = 50;
const RETENTION_DAYS = 365;

/** What a person signs in with: a member's card number or a staff user's username. */
export interface Login {
  kind: "member" | "staff";
  identifier: string;
}

export type AttemptDecision =
  /** `lockedUntil` is the lock that applies if this attempt fails. */
  | { status: "allowed"; lockedUntil: Date | null }
  | { status: "locked"; lockedUntil: Date }
  | { status: "pinResetRequired" };

interface LockoutDocument {
  /** Attempts since the last success, including those in progress. */
  failureCount: number;
  lockedUntil: Timestamp | null;
  expiresAt: Timestamp;
}

function getLockout(services: Services, { kind, identifier }: Login) {
  const lockoutId = createKeyedHash(services.settings, kind, foldIdentifier(identifier));
  return getCollection<LockoutDocument>(services, "lockouts").doc(lockoutId);
}

/** Counts an attempt as failed before its PIN is checked, so parallel guesses share the limit. */
export function consumeAttempt(services: Services, login: Login): Promise<AttemptDecision> {
  const reference = getLockout(services, login);
  return services.firestore.runTransaction(async (transaction) => {
    const lockout = (await transaction.get(reference)).data();
    const now = services.clock.now();
    const failureCount = (lockout?.failureCount ?? 0) + 1;
    const currentLock = lockout?.lockedUntil?.toDate();

    if (login.kind === "member" && failureCount > FAILURES_BEFORE_PIN_RESET) {
      return { status: "pinResetRequired" };
    }
    if (currentLock && currentLock > now) return { status: "locked", lockedUntil: currentLock };

    const lockedUntil =
      failureCount % FAILURES_PER_LOCK === 0 ? addMinutes(now, LOCK_MINUTES) : null;
    transaction.set(reference, {
      failureCount,
      lockedUntil: lockedUntil && Timestamp.fromDate(lockedUntil),
      expiresAt: Timestamp.fromDate(addDays(now, RETENTION_DAYS)),
    });
    return { status: "allowed", lockedUntil };
  });
}

/** Takes back an attempt whose PIN could not be checked. */
export async function refundAttempt(services: Services, login: Login): Promise<void> {
  const reference = getLockout(services, login);
  await services.firestore.runTransaction(async (transaction) => {
    const lockout = (await transaction.get(reference)).data();
    if (!lockout || lockout.failureCount === 0) return;
    transaction.update(reference, { failureCount: lockout.failureCount - 1, lockedUntil: null });
  });
}

export async function clearLockout(services: Services, login: Login): Promise<void> {
  await getLockout(services, login).delete();
}
