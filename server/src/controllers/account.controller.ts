import { isMemberRole, isStaffRole, type ParsedRequest } from "@lamplight/contracts";
import type { MemberRecord } from "../connectors/library-system/members";
import { isSameIdentifier } from "../domain/identifier";
import { getLibraryProfile } from "../domain/library-profile";
import { requireMemberByCard, toMember } from "../domain/member";
import { buildStatement } from "../domain/statement";
import type { SessionContext } from "../middleware/context";
import { requireOwnRecord } from "../middleware/session.middleware";
import { saveMemberSnapshot } from "../models/member.model";
import { findPhotoVersion } from "../models/photo.model";
import { Refusal } from "../refusal";

/** Staff may name any card. A member reads only the record that their session belongs to. */
async function requireReadableRecord(
  card: string | undefined,
  context: SessionContext
): Promise<MemberRecord> {
  if (card && isStaffRole(context.session.role)) return requireMemberByCard(card, context);

  const record = await requireOwnRecord(context.session, context);
  if (card && !isSameIdentifier(card, record.cardNumber)) {
    throw new Refusal("FORBIDDEN", "You can only see your own account.");
  }
  return record;
}

export async function getMember({ card }: ParsedRequest<"getMember">, context: SessionContext) {
  const record = await requireReadableRecord(card, context);
  const member = toMember(record, context);
  if (isMemberRole(context.session.role)) await saveMemberSnapshot(context, member);
  return {
    ...member,
    mobile: record.mobiles[0] ?? null,
    email: record.email,
    photoVersion: await findPhotoVersion(context, record.memberId),
    library: getLibraryProfile(context),
  };
}

export async function getLoans({ card }: ParsedRequest<"getLoans">, context: SessionContext) {
  const { memberId } = await requireReadableRecord(card, context);
  const { accounts } = context.library;
  const [openLoans, account] = await Promise.all([
    accounts.listOpenLoans(memberId),
    accounts.getAccount(memberId),
  ]);
  return { ...buildStatement(openLoans, account), checkedAt: context.clock.now().toISOString() };
}
