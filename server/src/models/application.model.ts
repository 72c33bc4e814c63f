import type { Application } from "@lamplight/contracts";
import { FieldPath, Timestamp, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { Services } from "../services";
import { getCollection } from "./collection";

export interface ApplicationDocument extends Omit<Application, "id" | "createdAt"> {
  /** The applicant's Firebase uid. */
  authUserId: string;
  searchKeys: string[];
  createdAt: Timestamp;
  /** When the latest attempt to approve began writing to the library system. */
  approvalStartedAt: Timestamp | null;
  memberId: string | null;
  isSmsSent: boolean;
  reviewedBy: string | null;
  reviewedAt: Timestamp | null;
  /** Set on rejection, for the TTL policy. */
  expiresAt: Timestamp | null;
}

export interface StoredApplication extends ApplicationDocument {
  id: string;
  /** The version that was read. A write based on it fails if the document has changed since. */
  updateTime: Timestamp;
}

interface PendingQuery {
  searchKey?: string;
  /** From `toCursor`. The list starts after that application. */
  cursor?: string;
  limit: number;
}

export function getApplications(services: Services) {
  return getCollection<ApplicationDocument>(services, "applications");
}

function toStoredApplication(
  snapshot: QueryDocumentSnapshot<ApplicationDocument>
): StoredApplication {
  return { ...snapshot.data(), id: snapshot.id, updateTime: snapshot.updateTime };
}

export function toCursor({ createdAt, id }: StoredApplication): string {
  return `${createdAt.toMillis()}:${id}`;
}

export async function findApplication(
  services: Services,
  id: string
): Promise<StoredApplication | null> {
  const snapshot = await getApplications(services).doc(id).get();
  const document = snapshot.data();
  const { updateTime } = snapshot;
  return document && updateTime ? { ...document, id, updateTime } : null;
}

/** An applicant has one application, and an approval creates one member. */
export async function findApplicationBy(
  services: Services,
  field: "authUserId" | "memberId",
  value: string
): Promise<StoredApplication | null> {
  const [snapshot] = (await getApplications(services).where(field, "==", value).limit(1).get())
    .docs;
  return snapshot ? toStoredApplication(snapshot) : null;
}

/** Oldest first. */
export async function listPendingApplications(
  services: Services,
  { searchKey, cursor, limit }: PendingQuery
): Promise<StoredApplication[]> {
  let query = getApplications(services).where("status", "==", "pending");
  if (searchKey) query = query.where("searchKeys", "array-contains", searchKey);
  query = query.orderBy("createdAt").orderBy(FieldPath.documentId());
  if (cursor) {
    const [createdAtMs, id] = cursor.split(":");
    query = query.startAfter(Timestamp.fromMillis(Number(createdAtMs)), id);
  }
  return (await query.limit(limit).get()).docs.map(toStoredApplication);
}
