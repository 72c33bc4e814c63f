import {
  isMemberRole,
  isStaffRole,
  type AccountRole,
  type CallableResponse,
  type ParsedRequest,
} from "@lamplight/contracts";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { MemberRecord } from "../connectors/library-system/members";
import { isSameIdentifier } from "../domain/identifier";
import { getLibraryProfile } from "../domain/library-profile";
import { isSuspendedStaff, toMember } from "../domain/member";
import type { CallContext, SessionContext } from "../middleware/context";
import {
  clearAddressFailure,
  isAddressBlocked,
  recordAddressFailure,
} from "../models/address-failure.model";
import { clearLockout, consumeAttempt, refundAttempt, type Login } from "../models/lockout.model";
import { saveMemberSnapshot } from "../models/member.model";
import {
  createSession,
  createSessionToken,
  deleteSession,
  type Session,
} from "../models/session.model";
import { saveStaffUser } from "../models/staff-user.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

type AccountRecord = MemberRecord & { role: AccountRole };

interface Authentication {
  record: AccountRecord;
  session: Session;
}

function createLockedRefusal(lockedUntil: Date, { clock }: Services): Refusal {
  const minuteCount = differenceInMinutes(lockedUntil, clock.now(), { roundingMethod: "ceil" });
  const duration = minuteCount === 1 ? "1 minute" : `${minuteCount} minutes`;
  const message = `Too many wrong PINs. Try again in ${duration}.`;
  return new Refusal("SIGN_IN_LOCKED", message, { retryAt: lockedUntil });
}

/**
 * The lockout counter is keyed by the folded identifier. A spelling that only the library system
 * treats as equal would get a counter of its own, so it is not accepted.
 */
function matchesLogin(record: MemberRecord, login: Login): record is AccountRecord {
  return login.kind === "staff"
    ? isStaffRole(record.role) && isSameIdentifier(record.username ?? "", login.identifier)
    : isMemberRole(record.role) && isSameIdentifier(record.cardNumber, login.identifier);
}

/** The session is stored before the PIN is checked, so that a concurrent PIN reset ends it too. */
async function createVerifiedSession(
  record: AccountRecord,
  pin: string,
  services: Services
): Promise<Session | null> {
  const { memberId: userId, role, name } = record;
  const session = await createSession(services, { userId, role, name });
  let isPinValid = false;
  try {
    isPinValid = await services.library.members.verifyPin(record, pin);
    return isPinValid ? session : null;
  } finally {
    if (!isPinValid) await deleteSession(services, session.sessionId);
  }
}

async function authenticate(
  login: Login,
  pin: string,
  services: Services
): Promise<Authentication | null> {
  const { members } = services.library;
  try {
    const record =
      login.kind === "staff"
        ? await members.findByUsername(login.identifier)
        : await members.findByCard(login.identifier);
    if (!record || !matchesLogin(record, login)) return null;
    const session = await createVerifiedSession(record, pin, services);
    return session && { record, session };
  } catch (error) {
    // The caller learns nothing about the PIN, and an outage must not lock anyone out.
    await refundAttempt(services, login);
    throw error;
  }
}

async function completeSignIn(
  { record, session }: Authentication,
  services: Services
): Promise<CallableResponse<"signIn">> {
  const { memberId, role, name, username, cardNumber } = record;
  const user = { userId: memberId, role, name };
  const library = getLibraryProfile(services);

  if (isStaffRole(role)) {
    await saveStaffUser(services, memberId, { username, name, role });
    const token = await createSessionToken(services, session, { staffId: memberId });
    return { token, user, library, member: null };
  }
  const member = toMember(record, services);
  await saveMemberSnapshot(services, member);
  const token = await createSessionToken(services, session, { cardNumber });
  return { token, user, library, member };
}

/** The requested role only says which kind of identifier was typed. The record decides the role. */
export async function signIn(
  { role, identifier, pin }: ParsedRequest<"signIn">,
  context: CallContext
) {
  const isMember = isMemberRole(role);
  const login: Login = { kind: isMember ? "member" : "staff", identifier };

  if (isMember && (await isAddressBlocked(context))) {
    const message =
      "Too many failed sign-ins from this network. Use mobile data, or wait 15 minutes.";
    throw new Refusal("ADDRESS_BLOCKED", message);
  }
  const attempt = await consumeAttempt(context, login);
  if (attempt.status === "locked") throw createLockedRefusal(attempt.lockedUntil, context);
  if (attempt.status === "pinResetRequired") {
    throw new Refusal(
      "PIN_RESET_REQUIRED",
      "Too many wrong PINs. Use Forgot PIN to set a new one."
    );
  }

  const authentication = await authenticate(login, pin, context);
  if (!authentication) {
    if (isMember) await recordAddressFailure(context, identifier);
    if (attempt.lockedUntil) throw createLockedRefusal(attempt.lockedUntil, context);
    throw new Refusal("SIGN_IN_FAILED", `Wrong ${isMember ? "card number" : "username"} or PIN.`);
  }

  await Promise.all([clearLockout(context, login), clearAddressFailure(context, identifier)]);
  if (isSuspendedStaff(authentication.record, context)) {
    await deleteSession(context, authentication.session.sessionId);
    const message = "This staff account is expired or blocked. Ask the library's administrator.";
    throw new Refusal("FORBIDDEN", message);
  }
  return completeSignIn(authentication, context);
}

export async function signOut(_request: ParsedRequest<"signOut">, context: SessionContext) {
  await deleteSession(context, context.session.sessionId);
  return {};
}
