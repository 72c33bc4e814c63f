import { randomUUID } from "node:crypto";
import { addSeconds } from "date-fns/addSeconds";
import { addDays } from "date-fns/addDays";
import { Timestamp, type DocumentSnapshot, type WriteBatch } from "firebase-admin/firestore";
import type { SessionContext } from "../middleware/context";
import type { Services } from "../services";
import { recordAudit } from "./audit.model";
import { getCollection } from "./collection";
import { hasFirestoreStatus } from "./firestore-status";

// Cloud Functions' default timeout: the lock of a crashed instance expires after it.
const LOCK_SECONDS = 60;
const RETENTION_DAYS = 7;

interface OperationDocument<Subject, Result> {
  fingerprint: string;
  subject: Subject;
  /** Null until the write is confirmed. */
  result: Result | null;
  /** Set after a timeout: the library system may still apply the write until then. */
  mayRunUntil: Timestamp | null;
  isRunning: boolean;
  expiresAt: Timestamp;
}

interface LockDocument {
  requestId: string;
  /** Unique per attempt, so that taking a lock over always changes its update time. */
  attemptId: string;
  expiresAt: Timestamp;
}

interface NewAttempt<Subject> {
  name: string;
  requestId: string;
  fingerprint: string;
  lockKeys: string[];
  subject: Subject;
}

export interface Attempt<Subject> extends NewAttempt<Subject> {
  /** The update time of the lock documents, which proves that this attempt still owns them. */
  lockedAt: Timestamp;
  /** An earlier attempt with the same requestId whose outcome is unknown. */
  previous: { subject: Subject; mayRunUntil: Date | null } | null;
}

function getOperation<Subject, Result>(services: Services, requestId: string) {
  return getCollection<OperationDocument<Subject, Result>>(services, "operations").doc(requestId);
}

function getLock(services: Services, lockKey: string) {
  return getCollection<LockDocument>(services, "locks").doc(encodeURIComponent(lockKey));
}

/** Returns the commit time, or null if a precondition failed because another writer came first. */
async function tryCommit(batch: WriteBatch): Promise<Timestamp | null> {
  try {
    const [firstWrite] = await batch.commit();
    return firstWrite?.writeTime ?? null;
  } catch (error) {
    if (hasFirestoreStatus(error, "ALREADY_EXISTS", "FAILED_PRECONDITION", "NOT_FOUND"))
      return null;
    throw error;
  }
}

function setIfUnchanged(batch: WriteBatch, snapshot: DocumentSnapshot, fields: object): void {
  if (snapshot.updateTime)
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  else batch.create(snapshot.ref, fields);
}

export async function findOperation<Subject, Result>(services: Services, requestId: string) {
  return (await getOperation<Subject, Result>(services, requestId).get()).data() ?? null;
}

/** Records the attempt and takes its locks atomically. Returns null while another holds one. */
export async function tryBeginOperation<Subject>(
  services: Services,
  attempt: NewAttempt<Subject>
): Promise<Attempt<Subject> | null> {
  const { requestId, fingerprint, subject } = attempt;
  const now = services.clock.now();
  const operationReference = getOperation<Subject, unknown>(services, requestId);
  const lockReferences = attempt.lockKeys.map((lockKey) => getLock(services, lockKey));
  const lock: LockDocument = {
    requestId,
    attemptId: randomUUID(),
    expiresAt: Timestamp.fromDate(addSeconds(now, LOCK_SECONDS)),
  };
  const operation: OperationDocument<Subject, unknown> = {
    fingerprint,
    subject,
    result: null,
    mayRunUntil: null,
    isRunning: true,
    expiresAt: Timestamp.fromDate(addDays(now, RETENTION_DAYS)),
  };

  // A first attempt on unlocked records, the usual case, needs one round trip and no read.
  const creation = services.firestore.batch();
  for (const reference of lockReferences) creation.create(reference, lock);
  creation.create(operationReference, operation);
  const createdAt = await tryCommit(creation);
  if (createdAt) return { ...attempt, lockedAt: createdAt, previous: null };

  const operationSnapshot = await operationReference.get();
  const lockSnapshots = await Promise.all(lockReferences.map((reference) => reference.get()));
  const stored = operationSnapshot.data();
  const isBlocking = (heldLock: LockDocument | undefined) =>
    heldLock !== undefined &&
    heldLock.expiresAt.toDate() > now &&
    (heldLock.requestId !== requestId || stored?.isRunning !== false);
  if (stored && (stored.result || stored.fingerprint !== fingerprint)) return null;
  if (lockSnapshots.some((snapshot) => isBlocking(snapshot.data()))) return null;

  const takeover = services.firestore.batch();
  for (const snapshot of lockSnapshots) setIfUnchanged(takeover, snapshot, lock);
  setIfUnchanged(takeover, operationSnapshot, stored ? { isRunning: true } : operation);
  const lockedAt = await tryCommit(takeover);
  if (!lockedAt) return null;

  const mayRunUntil = stored?.mayRunUntil?.toDate() ?? null;
  return {
    ...attempt,
    lockedAt,
    previous: stored ? { subject: stored.subject, mayRunUntil } : null,
  };
}

async function releaseLocks(services: Services, attempt: Attempt<unknown>): Promise<void> {
  const batch = services.firestore.batch();
  for (const lockKey of attempt.lockKeys) {
    batch.delete(getLock(services, lockKey), { lastUpdateTime: attempt.lockedAt });
  }
  await tryCommit(batch);
}

/** Replaces the subject of an earlier attempt that turned out not to have been applied. */
export async function restartOperation(
  services: Services,
  attempt: Attempt<object>
): Promise<void> {
  await getOperation<object, object>(services, attempt.requestId).update({
    subject: attempt.subject,
    mayRunUntil: null,
  });
}

export async function completeOperation(
  context: SessionContext,
  attempt: Attempt<object>,
  result: object
): Promise<void> {
  const { requestId, name, subject } = attempt;
  await Promise.all([
    getOperation<object, object>(context, requestId).update({ result, isRunning: false }),
    recordAudit(context, requestId, { action: name, subject }),
    releaseLocks(context, attempt),
  ]);
}

/** Forgets a refused attempt, so that a retry checks again. */
export async function discardOperation(
  services: Services,
  attempt: Attempt<unknown>
): Promise<void> {
  await getOperation(services, attempt.requestId).delete();
  await releaseLocks(services, attempt);
}

/** Keeps an attempt whose outcome is unknown. Its locks stay if the write may still be running. */
export async function suspendOperation(
  services: Services,
  attempt: Attempt<unknown>,
  mayRunUntil: Date | null
): Promise<void> {
  await getOperation(services, attempt.requestId).update({
    isRunning: false,
    mayRunUntil: mayRunUntil && Timestamp.fromDate(mayRunUntil),
  });
  if (!mayRunUntil) await releaseLocks(services, attempt);
}
