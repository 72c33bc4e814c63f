import { Timestamp } from "firebase-admin/firestore";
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

/** Records which staff user made a change. Repeating an `entryId` leaves one entry. */
export async function recordAudit(
  context: SessionContext,
  entryId: string,
  entry: AuditEntry
): Promise<void> {
  const { userId: staffId, name: staffName } = context.session;
  const at = Timestamp.fromDate(context.clock.now());
  await getCollection<AuditDocument>(context, "audit")
    .doc(entryId)
    .set({ ...entry, staffId, staffName, at });
}
