import { setTimeout as sleep } from "node:timers/promises";
import { addSeconds } from "date-fns/addSeconds";
import { WriteNotSentError } from "../connectors/library-system/circulation";
import { LibraryTimeoutError } from "../connectors/library-system/errors";
import { createKeyedHash } from "../crypto/keyed-hash";
import type { SessionContext } from "../middleware/context";
import {
  deleteLockIfExpired,
  discardAttempt,
  findAttempt,
  releaseLocks,
  saveResult,
  suspendAttempt,
  tryBeginAttempt,
  type Attempt,
  type StoredAttempt,
} from "../models/operation.model";
import { Refusal } from "../refusal";

const LOCK_TIMEOUT_MS = 8_000;
const FIRST_RETRY_DELAY_MS = 50;
const MAX_RETRY_DELAY_MS = 800;
// How long after a timeout the library system is assumed to be still processing the write.
const LATE_WRITE_SECONDS = 45;

export interface PreparedWrite<Subject, Result> {
  /** The records to lock, such as `item:42` and `member:7`. */
  lockKeys: string[];
  /** What the write acts on. It is stored for `recover` and in the audit log: no secrets. */
  subject: Subject;
  /** Checks and writes, with the locks held. A Refusal means that there is nothing to recover. */
  execute(): Promise<Result>;
}

export interface Operation<Subject, Result> {
  name: string;
  /** The callable's parsed request. Only a keyed hash of it is stored. */
  request: { requestId: string };
  /** Reads only. It runs before the locks are taken, and again after each wait for them. */
  prepare(): Promise<PreparedWrite<Subject, Result>>;
  /** Reads only. Returns the result of an earlier attempt, or null if that was not applied. */
  recover(subject: Subject): Promise<Result | null>;
}

function createNotConfirmedRefusal(): Refusal {
  return new Refusal(
    "NOT_CONFIRMED",
    "The library system has not confirmed this. Retry to find out what happened."
  );
}

/**
 * Applies a write to the library system at most once per requestId, and one at a time per lock key.
 * A repeat returns the first result. After a lost reply, `recover` runs before any new attempt.
 */
export async function runOperation<Subject extends object, Result extends object>(
  operation: Operation<Subject, Result>,
  context: SessionContext
): Promise<Result> {
  const deadline = performance.now() + LOCK_TIMEOUT_MS;
  for (let delayMs = FIRST_RETRY_DELAY_MS; performance.now() < deadline; delayMs *= 2) {
    const result = await tryOperation(operation, context);
    if (result) return result;
    // The jitter keeps requests that wait for one lock from retrying in step.
    await sleep(Math.min(delayMs, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2));
  }

  const stored = await findAttempt(context, operation.request.requestId);
  if (stored) throw createNotConfirmedRefusal();
  throw new Refusal("BUSY", "Another change to this record is in progress. Try again in a moment.");
}

/** Returns null if the caller must wait and try again. */
async function tryOperation<Subject extends object, Result extends object>(
  operation: Operation<Subject, Result>,
  context: SessionContext
): Promise<Result | null> {
  const { requestId } = operation.request;
  const fingerprint = createKeyedHash(context.settings, operation.name, operation.request);

  // A first attempt on unlocked records, the usual case, reads nothing from Firestore.
  const [preparation] = await Promise.allSettled([operation.prepare()]);
  if (preparation.status === "fulfilled") {
    const { lockKeys, subject } = preparation.value;
    const attempt = await tryBeginAttempt(context, { requestId, fingerprint, lockKeys, subject });
    if (attempt) return executeAttempt(operation.name, preparation.value, attempt, context);
  }

  // An earlier attempt takes precedence over a failed `prepare`, which its own write may have caused.
  const stored = await findAttempt<Subject, Result>(context, requestId);
  if (stored && stored.fingerprint !== fingerprint) {
    const message = "This requestId was already used for a different request.";
    throw new Refusal("INVALID_INPUT", message, { field: "requestId" });
  }
  if (stored) return stored.result ?? recoverAttempt(operation, stored, context);
  if (preparation.status === "rejected") throw preparation.reason;

  const { lockKeys } = preparation.value;
  await Promise.all(lockKeys.map((lockKey) => deleteLockIfExpired(context, lockKey)));
  return null;
}

async function executeAttempt<Subject, Result extends object>(
  name: string,
  write: PreparedWrite<Subject, Result>,
  attempt: Attempt<Subject>,
  context: SessionContext
): Promise<Result> {
  try {
    const result = await write.execute();
    await completeAttempt(name, attempt, result, context);
    return result;
  } catch (error) {
    if (error instanceof Refusal || error instanceof WriteNotSentError) {
      await discardAttempt(context, attempt);
      throw error;
    }
    logUnconfirmedWrite(name, attempt, error, context);
    const isTimeout = error instanceof LibraryTimeoutError;
    const mayRunUntil = isTimeout ? addSeconds(context.clock.now(), LATE_WRITE_SECONDS) : null;
    await suspendAttempt(context, attempt, mayRunUntil);
    throw createNotConfirmedRefusal();
  }
}

/** Returns null if the attempt is still running, or was not applied and has been discarded. */
async function recoverAttempt<Subject, Result extends object>(
  operation: Operation<Subject, Result>,
  attempt: StoredAttempt<Subject, Result>,
  context: SessionContext
): Promise<Result | null> {
  const mayStillApply = attempt.mayRunUntil !== null && attempt.mayRunUntil > context.clock.now();
  if (attempt.isRunning && mayStillApply) return null;

  try {
    const result = await operation.recover(attempt.subject);
    if (result) {
      await completeAttempt(operation.name, attempt, result, context);
      return result;
    }
  } catch (error) {
    logUnconfirmedWrite(operation.name, attempt, error, context);
    throw createNotConfirmedRefusal();
  }

  if (mayStillApply) throw createNotConfirmedRefusal();
  await discardAttempt(context, attempt);
  return null;
}

async function completeAttempt(
  name: string,
  attempt: Attempt,
  result: object,
  context: SessionContext
): Promise<void> {
  await Promise.all([saveResult(context, name, attempt, result), releaseLocks(context, attempt)]);
}

function logUnconfirmedWrite(
  name: string,
  { requestId }: Attempt,
  error: unknown,
  { logger }: SessionContext
): void {
  logger.warn("Write was not confirmed.", { operation: name, requestId, reason: String(error) });
}
