import { addDays } from "date-fns/addDays";
import { addSeconds } from "date-fns/addSeconds";
import { Timestamp } from "firebase-admin/firestore";
import type { SessionContext } from "../middleware/context";
import type { Services } from "../services";
import { createAuditBatch } from "./audit.model";
import { getCollection } from "./collection";
import { ignoreConflict } from "./write-conflict";

// Cloud Functions' default timeout: the attempt of a crashed instance expires after it.
const ATTEMPT_TIMEOUT_SECONDS = 60;
const RETENTION_DAYS = 7;

interface OperationDocument<Subject, Result> {
  fingerprint: string;
  subject: Subject;
  lockKeys: string[];
  /** Null until the write is confirmed. */
  result: Result | null;
  /** True while an instance waits for the library system's reply. */
  isRunning: boolean;
  /** The library system may still apply the write until then. Null if it no longer can. */
  mayRunUntil: Timestamp | null;
  expiresAt: Timestamp;
}

interface LockDocument {
  requestId: string;
  expiresAt: Timestamp;
}

export interface Attempt<Subject = unknown> {
  requestId: string;
  fingerprint: string;
  subject: Subject;
  lockKeys: string[];
  /** The time of the commit that created the attempt and its locks. It identifies those locks. */
  createTime: Timestamp;
  updateTime: Timestamp;
}

export interface StoredAttempt<Subject, Result> extends Attempt<Subject> {
  result: Result | null;
  isRunning: boolean;
  mayRunUntil: Date | null;
}

function getOperationReference<Subject, Result>(services: Services, requestId: string) {
  return getCollection<OperationDocument<Subject, Result>>(services, "operations").doc(requestId);
}

function getLockReference(services: Services, lockKey: string) {
  return getCollection<LockDocument>(services, "locks").doc(encodeURIComponent(lockKey));
}

export async function findAttempt<Subject, Result>(
  services: Services,
  requestId: string
): Promise<StoredAttempt<Subject, Result> | null> {
  const snapshot = await getOperationReference<Subject, Result>(services, requestId).get();
  const { createTime, updateTime } = snapshot;
  const document = snapshot.data();
  if (!document || !createTime || !updateTime) return null;

  const mayRunUntil = document.mayRunUntil?.toDate() ?? null;
  return { ...document, requestId, createTime, updateTime, mayRunUntil };
}

/** Records the attempt and takes its locks atomically. Returns null if any of them exists. */
export async function tryBeginAttempt<Subject>(
  services: Services,
  attempt: Omit<Attempt<Subject>, "createTime" | "updateTime">
): Promise<Attempt<Subject> | null> {
  const { requestId, ...fields } = attempt;
  const now = services.clock.now();
  const deadline = Timestamp.fromDate(addSeconds(now, ATTEMPT_TIMEOUT_SECONDS));

  const batch = services.firestore.batch();
  batch.create(getOperationReference(services, requestId), {
    ...fields,
    result: null,
    isRunning: true,
    mayRunUntil: deadline,
    expiresAt: Timestamp.fromDate(addDays(now, RETENTION_DAYS)),
  });
  for (const lockKey of attempt.lockKeys) {
    batch.create(getLockReference(services, lockKey), { requestId, expiresAt: deadline });
  }
  const commitTime = (await ignoreConflict(batch.commit()))?.[0]?.writeTime;
  return commitTime ? { ...attempt, createTime: commitTime, updateTime: commitTime } : null;
}

/** Does nothing if the locks were already released, or have expired and been deleted. */
export async function releaseLocks(services: Services, attempt: Attempt): Promise<void> {
  const batch = services.firestore.batch();
  for (const lockKey of attempt.lockKeys) {
    batch.delete(getLockReference(services, lockKey), { lastUpdateTime: attempt.createTime });
  }
  await ignoreConflict(batch.commit());
}

export async function deleteLockIfExpired(services: Services, lockKey: string): Promise<void> {
  const snapshot = await getLockReference(services, lockKey).get();
  const lock = snapshot.data();
  if (lock && lock.expiresAt.toDate() <= services.clock.now()) {
    await ignoreConflict(snapshot.ref.delete({ lastUpdateTime: snapshot.updateTime }));
  }
}

/** Stores the result and its audit entry atomically. */
export async function saveResult(
  context: SessionContext,
  action: string,
  { requestId, subject }: Attempt,
  result: object
): Promise<void> {
  const reference = getOperationReference<object, object>(context, requestId);
  await createAuditBatch(context, requestId, { action, subject })
    .update(reference, { result, isRunning: false, mayRunUntil: null })
    .commit();
}

/** Keeps an attempt whose outcome is unknown. Its locks stay if the write may still be running. */
export async function suspendAttempt(
  services: Services,
  attempt: Attempt,
  mayRunUntil: Date | null
): Promise<void> {
  if (!mayRunUntil) await releaseLocks(services, attempt);
  await getOperationReference<object, object>(services, attempt.requestId).update({
    isRunning: false,
    mayRunUntil: mayRunUntil && Timestamp.fromDate(mayRunUntil),
  });
}

/** Deletes an attempt that changed nothing, unless a concurrent retry has already replaced it. */
export async function discardAttempt(services: Services, attempt: Attempt): Promise<void> {
  const reference = getOperationReference(services, attempt.requestId);
  await releaseLocks(services, attempt);
  await ignoreConflict(reference.delete({ lastUpdateTime: attempt.updateTime }));
}
