import { setTimeout as sleep } from "node:timers/promises";
import { addSeconds } from "date-fns/addSeconds";
import { LibraryTimeoutError } from "../connectors/library-system/errors";
import { createKeyedHash } from "../crypto/keyed-hash";
import type { SessionContext } from "../middleware/context";
import {
  completeOperation,
  discardOperation,
  findOperation,
  restartOperation,
  suspendOperation,
  tryBeginOperation,
  type Attempt,
} from "../models/operation.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

const LOCK_TIMEOUT_MS = 8_000;
const FIRST_RETRY_DELAY_MS = 100;
const MAX_RETRY_DELAY_MS = 1_000;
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

function logUnconfirmedWrite(attempt: Attempt<object>, error: unknown, { logger }: Services): void {
  const { name, requestId } = attempt;
  logger.warn("Write was not confirmed.", { operation: name, requestId, reason: String(error) });
}

/** Returns the earlier attempt's result, or null when it is safe to write again. */
async function recoverAttempt<Subject extends object, Result extends object>(
  operation: Operation<Subject, Result>,
  attempt: Attempt<Subject>,
  context: SessionContext
): Promise<Result | null> {
  if (!attempt.previous) return null;

  const { subject, mayRunUntil } = attempt.previous;
  const mayBeRunning = mayRunUntil !== null && mayRunUntil > context.clock.now();
  try {
    const result = await operation.recover(subject);
    if (result) {
      await completeOperation(context, { ...attempt, subject }, result);
      return result;
    }
    if (!mayBeRunning) {
      await restartOperation(context, attempt);
      return null;
    }
  } catch (error) {
    logUnconfirmedWrite(attempt, error, context);
  }
  await suspendOperation(context, attempt, mayBeRunning ? mayRunUntil : null);
  throw createNotConfirmedRefusal();
}

async function executeAttempt<Subject extends object, Result extends object>(
  write: PreparedWrite<Subject, Result>,
  attempt: Attempt<Subject>,
  context: SessionContext
): Promise<Result> {
  try {
    const result = await write.execute();
    await completeOperation(context, attempt, result);
    return result;
  } catch (error) {
    if (error instanceof Refusal) {
      await discardOperation(context, attempt);
      throw error;
    }
    logUnconfirmedWrite(attempt, error, context);
    const isTimeout = error instanceof LibraryTimeoutError;
    const mayRunUntil = isTimeout ? addSeconds(context.clock.now(), LATE_WRITE_SECONDS) : null;
    await suspendOperation(context, attempt, mayRunUntil);
    throw createNotConfirmedRefusal();
  }
}

/**
 * Applies a write to the library system at most once per requestId, and one at a time per lock key.
 * A repeat returns the first result. After a lost reply, `recover` runs before any new attempt.
 */
export async function runOperation<Subject extends object, Result extends object>(
  operation: Operation<Subject, Result>,
  context: SessionContext
): Promise<Result> {
  const { name, request } = operation;
  const { requestId } = request;
  const fingerprint = createKeyedHash(context.settings, name, request);
  const deadline = performance.now() + LOCK_TIMEOUT_MS;

  for (let delayMs = FIRST_RETRY_DELAY_MS; ; delayMs = Math.min(delayMs * 2, MAX_RETRY_DELAY_MS)) {
    // Both reads run at once. A stored result is returned even when `prepare` fails.
    const [stored, [preparation]] = await Promise.all([
      findOperation<Subject, Result>(context, requestId),
      Promise.allSettled([operation.prepare()]),
    ]);
    if (stored && stored.fingerprint !== fingerprint) {
      const message = "This requestId was already used for a different request.";
      throw new Refusal("INVALID_INPUT", message, { field: "requestId" });
    }
    if (stored?.result) return stored.result;
    if (preparation.status === "rejected") {
      const isRefusal = preparation.reason instanceof Refusal;
      throw stored && !isRefusal ? createNotConfirmedRefusal() : preparation.reason;
    }

    const write = preparation.value;
    const { lockKeys, subject } = write;
    const attempt = await tryBeginOperation(context, {
      name,
      requestId,
      fingerprint,
      lockKeys,
      subject,
    });
    if (attempt) {
      const recoveredResult = await recoverAttempt(operation, attempt, context);
      return recoveredResult ?? executeAttempt(write, attempt, context);
    }

    if (performance.now() > deadline) {
      if (stored) throw createNotConfirmedRefusal();
      throw new Refusal("BUSY", "Another desk is working on this record. Try again in a moment.");
    }
    await sleep(delayMs);
  }
}
