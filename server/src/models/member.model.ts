import type { Member } from "@lamplight/contracts";
import { Timestamp } from "firebase-admin/firestore";
import type { Services } from "../services";
import { getCollection } from "./collection";

/** The card as its owner last loaded it. The library system remains the source of truth. */
interface MemberDocument extends Member {
  savedAt: Timestamp;
}

function getMembers(services: Services) {
  return getCollection<MemberDocument>(services, "members");
}

export async function saveMemberSnapshot(services: Services, member: Member): Promise<void> {
  const savedAt = Timestamp.fromDate(services.clock.now());
  await getMembers(services)
    .doc(member.memberId)
    .set({ ...member, savedAt });
}

export async function deleteMemberSnapshot(services: Services, memberId: string): Promise<void> {
  await getMembers(services).doc(memberId).delete();
}
