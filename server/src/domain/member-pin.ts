import { isMemberRole } from "@lamplight/contracts";
import type { MemberRecord } from "../connectors/library-system/members";
import { clearLockout } from "../models/lockout.model";
import { deleteUserSessions } from "../models/session.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

/** A PIN is also the record's password for the library system's own staff interface. */
export async function canSetPin(record: MemberRecord, { library }: Services): Promise<boolean> {
  return isMemberRole(record.role) && !(await library.members.hasPermissions(record.memberId));
}

async function writePin(memberId: string, pin: string, services: Services) {
  try {
    return await services.library.members.setPin(memberId, pin);
  } catch (error) {
    // Without a reply the PIN may have changed, and no old session may outlive a change.
    await deleteUserSessions(services, memberId);
    throw error;
  }
}

/** Sets the PIN, ends the member's sessions and clears their lockout. It is safe to repeat. */
export async function setMemberPin(
  record: MemberRecord,
  pin: string,
  services: Services
): Promise<void> {
  if (!(await canSetPin(record, services))) {
    const message = "The app cannot set this account's PIN. Ask Koha's administrator to reset it.";
    throw new Refusal("PIN_CHANGE_FORBIDDEN", message);
  }
  const result = await writePin(record.memberId, pin, services);
  if (!result.isSaved) throw new Refusal("PIN_POLICY", result.reason);

  await Promise.all([
    deleteUserSessions(services, record.memberId),
    clearLockout(services, { kind: "member", identifier: record.cardNumber }),
  ]);
}
