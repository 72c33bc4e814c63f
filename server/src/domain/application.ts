import type { Application } from "@lamplight/contracts";
import { addMinutes } from "date-fns/addMinutes";
import type { MemberRecord } from "../connectors/library-system/members";
import { findApplication, type StoredApplication } from "../models/application.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

// Longer than a function's timeout plus the time that the library system may take to apply a write.
const APPROVAL_ATTEMPT_MAX_MINUTES = 2;

export function toApplication(application: StoredApplication): Application {
  return { ...application, createdAt: application.createdAt.toDate().toISOString() };
}

export function createNotFoundRefusal(): Refusal {
  return new Refusal("APPLICATION_NOT_FOUND", "This application has been withdrawn.");
}

export function createConflictRefusal(): Refusal {
  return new Refusal("BUSY", "Someone else has just acted on this application. Try again.");
}

export async function requireApplication(
  id: string,
  services: Services
): Promise<StoredApplication> {
  const application = await findApplication(services, id);
  if (!application) throw createNotFoundRefusal();
  return application;
}

export function assertPending({ status }: StoredApplication): void {
  if (status !== "pending") {
    throw new Refusal("APPLICATION_DECIDED", `This application has already been ${status}.`);
  }
}

/** Equal details prove nothing: staff can enter the same person in the library system itself. */
export function isCreatedFor(record: MemberRecord, application: StoredApplication): boolean {
  return record.creationKey === application.id;
}

export async function findCreatedMember(
  application: StoredApplication,
  { library }: Services
): Promise<MemberRecord | null> {
  const records = await library.members.listByEnrolmentNumber(application.enrolmentNo);
  return records.find((record) => isCreatedFor(record, application)) ?? null;
}

/** An application can be rejected or withdrawn only while no member exists, or may appear, for it. */
export async function assertCancellable(
  application: StoredApplication,
  services: Services
): Promise<void> {
  assertPending(application);
  const startedAt = application.approvalStartedAt?.toDate();
  if (!startedAt) return;

  const mayBeRunning = addMinutes(startedAt, APPROVAL_ATTEMPT_MAX_MINUTES) > services.clock.now();
  if (mayBeRunning || (await findCreatedMember(application, services))) {
    throw new Refusal("APPROVAL_STARTED", "The library has started to approve this application.");
  }
}
