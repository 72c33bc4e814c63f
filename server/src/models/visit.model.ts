import { toLibraryDate, VISIT_PAGE_SIZE, type Member, type Visit } from "@lamplight/contracts";
import { FieldPath, Timestamp, type Query } from "firebase-admin/firestore";
import { isDuplicateScan, type VisitRecord } from "../domain/visit";
import type { Services } from "../services";
import { getCollection } from "./collection";
import { adjustVisitCount } from "./daily-visits.model";

const UNLINK_BATCH_SIZE = 400;

/** `memberId`, `cardNumber` and `name` are null once the visit is unlinked. */
export interface VisitDocument {
  memberId: string | null;
  cardNumber: string | null;
  name: string | null;
  category: Visit["category"];
  at: Timestamp;
  /** The library date of `at`. */
  date: string;
  recordedBy: string;
}

export interface VisitRecordPage {
  visits: VisitRecord[];
  nextCursor: string | null;
}

function getVisits(services: Services) {
  return getCollection<VisitDocument>(services, "visits");
}

/** Names the member's latest visit. Concurrent scans of one card conflict on this document only. */
function getLatestVisitPointer(services: Services, memberId: string) {
  return getCollection<{ visitId: string }>(services, "latestVisits").doc(memberId);
}

function queryMemberVisits(services: Services, memberId: string) {
  return getVisits(services).where("memberId", "==", memberId);
}

function toVisitRecord(visitId: string, document: VisitDocument): VisitRecord {
  const { memberId, cardNumber, name, category, at, recordedBy } = document;
  const isLinked = memberId !== null && cardNumber !== null && name !== null;
  const visitor = isLinked ? { memberId, cardNumber, name } : null;
  return { visitId, visitor, category, at: at.toDate(), recordedBy };
}

export async function findVisit(services: Services, visitId: string): Promise<VisitRecord | null> {
  const document = (await getVisits(services).doc(visitId).get()).data();
  return document ? toVisitRecord(visitId, document) : null;
}

/** For a duplicate scan, writes nothing and returns the member's latest visit. */
export function createVisitUnlessDuplicate(
  services: Services,
  { memberId, cardNumber, name, category }: Member,
  recordedBy: string
): Promise<{ visit: VisitRecord; isDuplicate: boolean }> {
  const pointer = getLatestVisitPointer(services, memberId);

  return services.firestore.runTransaction(async (transaction) => {
    const latest = (await transaction.get(pointer)).data();
    const latestVisit = latest && (await findVisit(services, latest.visitId));
    const now = services.clock.now();
    if (latestVisit && isDuplicateScan(latestVisit, now)) {
      return { visit: latestVisit, isDuplicate: true };
    }

    const at = Timestamp.fromDate(now);
    const date = toLibraryDate(now, services.settings.LIBRARY_TIME_ZONE);
    const document = { memberId, cardNumber, name, category, at, date, recordedBy };
    const reference = getVisits(services).doc();
    transaction.create(reference, document);
    transaction.set(pointer, { visitId: reference.id });
    adjustVisitCount(services, transaction, document, 1);
    return { visit: toVisitRecord(reference.id, document), isDuplicate: false };
  });
}

/** Does nothing when the visit is already deleted. */
export function removeVisit(services: Services, visitId: string): Promise<void> {
  const reference = getVisits(services).doc(visitId);
  return services.firestore.runTransaction(async (transaction) => {
    const document = (await transaction.get(reference)).data();
    if (!document) return;
    transaction.delete(reference);
    adjustVisitCount(services, transaction, document, -1);
  });
}

async function readPage(query: Query<VisitDocument>, cursor?: string): Promise<VisitRecordPage> {
  // The id orders visits of the same millisecond. The extra row shows that a next page exists.
  let pageQuery = query
    .orderBy("at", "desc")
    .orderBy(FieldPath.documentId(), "desc")
    .limit(VISIT_PAGE_SIZE + 1);
  if (cursor) {
    const [atMs, visitId] = cursor.split("_");
    pageQuery = pageQuery.startAfter(Timestamp.fromMillis(Number(atMs)), visitId);
  }

  const { docs } = await pageQuery.get();
  const visits = docs
    .slice(0, VISIT_PAGE_SIZE)
    .map((snapshot) => toVisitRecord(snapshot.id, snapshot.data()));
  const lastVisit = visits.at(-1);
  if (!lastVisit || docs.length === visits.length) return { visits, nextCursor: null };
  return { visits, nextCursor: `${lastVisit.at.getTime()}_${lastVisit.visitId}` };
}

export function listVisitsByDate(services: Services, date: string, cursor?: string) {
  return readPage(getVisits(services).where("date", "==", date), cursor);
}

export function listVisitsByMember(services: Services, memberId: string, cursor?: string) {
  return readPage(queryMemberVisits(services, memberId), cursor);
}

/** Erases the member's identity from all their visits. The daily counts stay. Safe to repeat. */
export async function unlinkMemberVisits(services: Services, memberId: string): Promise<void> {
  const query = queryMemberVisits(services, memberId).limit(UNLINK_BATCH_SIZE);
  for (let linked = await query.get(); !linked.empty; linked = await query.get()) {
    const batch = services.firestore.batch();
    for (const { ref } of linked.docs) {
      batch.update(ref, { memberId: null, cardNumber: null, name: null });
    }
    await batch.commit();
  }
  await getLatestVisitPointer(services, memberId).delete();
}
