import type { Role } from "@lamplight/contracts";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { LibraryUnavailableError } from "../connectors/library-system/errors";
import type { MemberRecord } from "../connectors/library-system/members";
import { isSuspendedStaff } from "../domain/member";
import {
  deleteUserSessions,
  findSession,
  renewSession,
  type Session,
} from "../models/session.model";
import { Refusal } from "../refusal";
import type { Services } from "../services";

const RENEWAL_INTERVAL_MINUTES = 5;

/** The verified contents of the caller's ID token. */
export interface TokenIdentity {
  userId: string;
  sessionId: string;
}

function createSessionEndedRefusal(): Refusal {
  return new Refusal("SESSION_ENDED", "Your session has ended. Sign in again.");
}

/** Reads the user's own record, and ends all their sessions if it no longer grants their role. */
export async function requireOwnRecord(
  session: Session,
  services: Services
): Promise<MemberRecord> {
  const record = await services.library.members.findById(session.userId);
  if (record?.role === session.role && !isSuspendedStaff(record, services)) return record;

  await deleteUserSessions(services, session.userId);
  throw createSessionEndedRefusal();
}

async function verifyAndRenew(session: Session, services: Services): Promise<void> {
  try {
    if (session.role !== "applicant") await requireOwnRecord(session, services);
  } catch (error) {
    // An outage of the library system must not sign anyone out.
    if (!(error instanceof LibraryUnavailableError)) throw error;
  }
  await renewSession(services, session);
}

/** An ID token stays valid for an hour after sign-out, so the session record is what counts. */
export async function requireSession(
  identity: TokenIdentity | null,
  allowedRoles: readonly Role[],
  services: Services
): Promise<Session> {
  const session = identity && (await findSession(services, identity.sessionId));
  if (!session || session.userId !== identity.userId) throw createSessionEndedRefusal();
  if (!allowedRoles.includes(session.role)) {
    throw new Refusal("FORBIDDEN", "Your account cannot do this.");
  }
  if (differenceInMinutes(services.clock.now(), session.renewedAt) >= RENEWAL_INTERVAL_MINUTES) {
    await verifyAndRenew(session, services);
  }
  return session;
}
