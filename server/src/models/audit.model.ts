import { Timestamp, type WriteBatch } from "firebase-admin/firestore";
import type { SessionContext } from "../middleware/context";
import { getCollection } from "./collection";

interface AuditEntry {
  action: string;
  subject: unknown;
}

interface AuditDocument extends AuditEntry {
  staffId: string;
  staffName: string;
  at: Timestamp;
}

/** Starts a batch that records which staff user made a change. A repeated `entryId` leaves one entry. */
export function createAuditBatch(
  context: SessionContext,
  entryId: string,
  entry: AuditEntry
): WriteBatch {
  const { userId: staffId, name: staffName } = context.session;
  const at = Timestamp.fromDate(context.clock.now());
  const reference = getCollection<AuditDocument>(context, "audit").doc(entryId);
  return context.firestore.batch().set(reference, { ...entry, staffId, staffName, at });
}

export async function recordAudit(
  context: SessionContext,
  entryId: string,
  entry: AuditEntry
): Promise<void> {
  await createAuditBatch(context, entryId, entry).commit();
}
