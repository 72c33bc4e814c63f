import { isStaffRole, type Member } from "@lamplight/contracts";
import type { MemberRecord } from "../connectors/library-system/members";
import { Refusal } from "../refusal";
import type { Services } from "../services";
import { getToday, type Calendar } from "./calendar";

function getBlockReason(record: MemberRecord): Member["blockReason"] {
  if (record.isCardLost) return "cardLost";
  return record.isRestricted ? "restricted" : null;
}

function getStatus(record: MemberRecord, calendar: Calendar): Member["status"] {
  if (getBlockReason(record)) return "blocked";
  return record.expiry !== null && record.expiry < getToday(calendar) ? "expired" : "active";
}

export function toMember(record: MemberRecord, calendar: Calendar): Member {
  return {
    memberId: record.memberId,
    cardNumber: record.cardNumber,
    name: record.name,
    category: record.role ?? "other",
    expiry: record.expiry,
    status: getStatus(record, calendar),
    blockReason: getBlockReason(record),
    finesTotal: record.balance,
    loanCount: record.loanCount,
    overdueCount: record.overdueCount,
  };
}

/** An expired or blocked member can still see their card and fines. Such a staff user has no access. */
export function isSuspendedStaff(record: MemberRecord, calendar: Calendar): boolean {
  return isStaffRole(record.role) && getStatus(record, calendar) !== "active";
}

export function createMemberNotFoundRefusal(card: string): Refusal {
  return new Refusal("MEMBER_NOT_FOUND", `No member has the card ${card}.`, { field: "card" });
}

export async function requireMemberByCard(card: string, services: Services): Promise<MemberRecord> {
  const record = await services.library.members.findByCard(card);
  if (record) return record;
  throw createMemberNotFoundRefusal(card);
}
