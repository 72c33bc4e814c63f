import { randomInt } from "node:crypto";
import {
  RESET_CODE_LENGTH,
  RESET_CODE_LIFETIME_MINUTES,
  RESET_CODE_MAX_ATTEMPTS,
} from "@lamplight/contracts";
import { addMinutes } from "date-fns/addMinutes";
import { Timestamp } from "firebase-admin/firestore";
import { createKeyedHash } from "../crypto/keyed-hash";
import type { Services } from "../services";
import { getCollection } from "./collection";
import { ignoreConflict } from "./write-conflict";

export interface CodeProof {
  mobile: string;
  code: string;
}

/** The latest code of one mobile number. */
export interface ResetCodeDocument {
  codeHash: string;
  /** Wrong attempts, and those in progress. */
  attemptCount: number;
  expiresAt: Timestamp;
}

function getResetCode(services: Services, mobile: string) {
  const documentId = createKeyedHash(services.settings, "resetCode", mobile);
  return getCollection<ResetCodeDocument>(services, "resetCodes").doc(documentId);
}

function hashCode(services: Services, { mobile, code }: CodeProof): string {
  return createKeyedHash(services.settings, "resetCode", mobile, code);
}

/** Returns a new code, which replaces the number's earlier one. */
export async function createResetCode(services: Services, mobile: string): Promise<string> {
  const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
  await getResetCode(services, mobile).set({
    codeHash: hashCode(services, { mobile, code }),
    attemptCount: 0,
    expiresAt: Timestamp.fromDate(addMinutes(services.clock.now(), RESET_CODE_LIFETIME_MINUTES)),
  });
  return code;
}

/** Returns the hash to compare with, or null if the number has no code with an attempt left. */
function consumeCodeAttempt(services: Services, mobile: string): Promise<string | null> {
  const reference = getResetCode(services, mobile);
  return services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.expiresAt.toDate() <= services.clock.now()) return null;
    if (stored.attemptCount >= RESET_CODE_MAX_ATTEMPTS) return null;

    transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    return stored.codeHash;
  });
}

async function refundCodeAttempt(services: Services, proof: CodeProof): Promise<void> {
  const reference = getResetCode(services, proof.mobile);
  await services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.codeHash !== hashCode(services, proof)) return;
    transaction.update(reference, { attemptCount: stored.attemptCount - 1 });
  });
}

/** Counts the attempt before it compares, so parallel guesses share the limit. A match is free. */
export async function verifyResetCode(services: Services, proof: CodeProof): Promise<boolean> {
  const codeHash = await consumeCodeAttempt(services, proof.mobile);
  if (codeHash !== hashCode(services, proof)) return false;

  await refundCodeAttempt(services, proof);
  return true;
}

/** Deletes a verified code and returns it. Returns null if another request used it first. */
export function consumeResetCode(
  services: Services,
  proof: CodeProof
): Promise<ResetCodeDocument | null> {
  const reference = getResetCode(services, proof.mobile);
  return services.firestore.runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (stored?.codeHash !== hashCode(services, proof)) return null;

    transaction.delete(reference);
    return stored;
  });
}

/** Reverses `consumeResetCode`, unless the number has a newer code. */
export async function restoreResetCode(
  services: Services,
  mobile: string,
  resetCode: ResetCodeDocument
): Promise<void> {
  await ignoreConflict(getResetCode(services, mobile).create(resetCode));
}
