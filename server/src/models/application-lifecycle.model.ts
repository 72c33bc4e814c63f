/**
 * Each change of an application's state is one atomic batch, together with its enrolment claim,
 * pending PIN and photo. A function that takes a StoredApplication returns false, and changes
 * nothing, if that application has changed since it was read.
 */
import { randomUUID } from "node:crypto";
import type { ParsedRequest } from "@lamplight/contracts";
import { addDays } from "date-fns/addDays";
import { Timestamp, type WriteBatch } from "firebase-admin/firestore";
import { encryptText } from "../crypto/encryption";
import { buildSearchKeys } from "../domain/application-search";
import type { SessionContext } from "../middleware/context";
import type { Services } from "../services";
import {
  findApplicationBy,
  getApplications,
  type ApplicationDocument,
  type StoredApplication,
} from "./application.model";
import { getEnrolmentClaimReference } from "./enrolment-claim.model";
import { getPendingPinReference } from "./pending-pin.model";
import { findPhoto, getPhotoReference } from "./photo.model";
import { deleteUserSessions } from "./session.model";
import { ignoreConflict } from "./write-conflict";

const REJECTED_RETENTION_DAYS = 90;

interface NewApplication extends Omit<ParsedRequest<"submitApplication">, "requestId" | "photo"> {
  id: string;
  authUserId: string;
  jpeg: Buffer;
}

interface ApprovalOutcome extends Pick<ApplicationDocument, "category" | "isSmsSent"> {
  memberId: string;
  cardNumber: string;
}

async function tryCommit(batch: WriteBatch): Promise<boolean> {
  return (await ignoreConflict(batch.commit())) !== null;
}

/** Changes nothing if the enrolment number is already claimed. */
export async function createApplication(
  services: Services,
  { id, pin, jpeg, ...details }: NewApplication
): Promise<void> {
  const batch = services.firestore.batch();
  batch.create(getEnrolmentClaimReference(services, details.enrolmentNo), { applicationId: id });
  batch.create(getApplications(services).doc(id), {
    ...details,
    searchKeys: buildSearchKeys(details),
    status: "pending",
    createdAt: Timestamp.fromDate(services.clock.now()),
    approvalStartedAt: null,
    rejectReason: null,
    memberId: null,
    cardNumber: null,
    category: null,
    isSmsSent: false,
    reviewedBy: null,
    reviewedAt: null,
    expiresAt: null,
  });
  batch.set(getPhotoReference(services, details.authUserId), { jpeg, version: randomUUID() });
  batch.set(getPendingPinReference(services, id), {
    encryptedPin: encryptText(services.settings, pin),
  });
  await tryCommit(batch);
}

function createUpdateBatch(
  services: Services,
  { id, updateTime }: StoredApplication,
  changes: Partial<ApplicationDocument>
): WriteBatch {
  const reference = getApplications(services).doc(id);
  return services.firestore.batch().update(reference, changes, { lastUpdateTime: updateTime });
}

function getReviewFields({ session, clock }: SessionContext) {
  return {
    reviewedBy: session.userId,
    reviewedAt: Timestamp.fromDate(clock.now()),
    searchKeys: [],
  };
}

function deleteRelatedDocuments(
  services: Services,
  batch: WriteBatch,
  { id, authUserId, enrolmentNo }: StoredApplication
): void {
  batch.delete(getEnrolmentClaimReference(services, enrolmentNo));
  batch.delete(getPendingPinReference(services, id));
  batch.delete(getPhotoReference(services, authUserId));
}

export async function markApprovalStarted(
  services: Services,
  application: StoredApplication
): Promise<boolean> {
  const approvalStartedAt = Timestamp.fromDate(services.clock.now());
  const batch = createUpdateBatch(services, application, { approvalStartedAt });
  return tryCommit(batch);
}

/** The applicant's photo becomes the member's. */
export async function markApproved(
  context: SessionContext,
  application: StoredApplication,
  outcome: ApprovalOutcome
): Promise<boolean> {
  const photo = await findPhoto(context, application.authUserId);
  const batch = createUpdateBatch(context, application, {
    ...outcome,
    ...getReviewFields(context),
    status: "approved",
  });
  if (photo) batch.set(getPhotoReference(context, outcome.memberId), photo);
  batch.delete(getPhotoReference(context, application.authUserId));
  return tryCommit(batch);
}

export async function markRejected(
  context: SessionContext,
  application: StoredApplication,
  rejectReason: string
): Promise<boolean> {
  const batch = createUpdateBatch(context, application, {
    ...getReviewFields(context),
    status: "rejected",
    rejectReason,
    expiresAt: Timestamp.fromDate(addDays(context.clock.now(), REJECTED_RETENTION_DAYS)),
  });
  deleteRelatedDocuments(context, batch, application);
  return tryCommit(batch);
}

/** For a pending or approved application: a rejected one no longer owns its enrolment claim. */
export async function deleteApplication(
  services: Services,
  application: StoredApplication
): Promise<boolean> {
  const { id, authUserId, updateTime } = application;
  const batch = services.firestore.batch();
  batch.delete(getApplications(services).doc(id), { lastUpdateTime: updateTime });
  deleteRelatedDocuments(services, batch, application);
  if (!(await tryCommit(batch))) return false;

  await deleteUserSessions(services, authUserId);
  return true;
}

/** Deletes the application through which the member joined, if there is one. */
export async function deleteMemberApplication(services: Services, memberId: string): Promise<void> {
  const application = await findApplicationBy(services, "memberId", memberId);
  if (application) await deleteApplication(services, application);
}
