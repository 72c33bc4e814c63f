import { isStaffRole, type Role } from "@lamplight/contracts";
import { addHours } from "date-fns/addHours";
import { Timestamp } from "firebase-admin/firestore";
import type { Services } from "../services";
import { getCollection } from "./collection";
import { hasFirestoreStatus } from "./firestore-status";

const STAFF_SESSION_HOURS = 12;
const MEMBER_IDLE_HOURS = 90 * 24;

export interface SessionOwner {
  /** The Firebase uid: a member id, or an applicant's own id. */
  userId: string;
  role: Role;
  name: string;
}

export interface Session extends SessionOwner {
  sessionId: string;
  renewedAt: Date;
}

interface SessionDocument extends SessionOwner {
  renewedAt: Timestamp;
  expiresAt: Timestamp;
}

function getSessions(services: Services) {
  return getCollection<SessionDocument>(services, "sessions");
}

/** A session grants nothing until `createSessionToken` has issued its token. */
export async function createSession(services: Services, owner: SessionOwner): Promise<Session> {
  const now = services.clock.now();
  const lifetimeHours = isStaffRole(owner.role) ? STAFF_SESSION_HOURS : MEMBER_IDLE_HOURS;
  const { id: sessionId } = await getSessions(services).add({
    ...owner,
    renewedAt: Timestamp.fromDate(now),
    expiresAt: Timestamp.fromDate(addHours(now, lifetimeHours)),
  });
  return { ...owner, sessionId, renewedAt: now };
}

/** Returns the Firebase custom token that names the session. */
export function createSessionToken(
  services: Services,
  { userId, role, sessionId }: Session,
  claims: Record<string, string>
): Promise<string> {
  return services.auth.createCustomToken(userId, { ...claims, role, sessionId });
}

export async function findSession(services: Services, sessionId: string): Promise<Session | null> {
  const document = (await getSessions(services).doc(sessionId).get()).data();
  // A TTL policy can take a day to delete an expired document.
  if (!document || document.expiresAt.toDate() <= services.clock.now()) return null;

  const { userId, role, name, renewedAt } = document;
  return { sessionId, userId, role, name, renewedAt: renewedAt.toDate() };
}

/** Records a use. That extends a member's session, but never a staff user's. */
export async function renewSession(services: Services, session: Session): Promise<void> {
  const now = services.clock.now();
  const renewedAt = Timestamp.fromDate(now);
  const expiresAt = Timestamp.fromDate(addHours(now, MEMBER_IDLE_HOURS));
  try {
    await getSessions(services)
      .doc(session.sessionId)
      .update(isStaffRole(session.role) ? { renewedAt } : { renewedAt, expiresAt });
  } catch (error) {
    // A concurrent sign-out deleted it.
    if (!hasFirestoreStatus(error, "NOT_FOUND")) throw error;
  }
}

export async function deleteSession(services: Services, sessionId: string): Promise<void> {
  await getSessions(services).doc(sessionId).delete();
}

export async function deleteUserSessions(services: Services, userId: string): Promise<void> {
  const sessions = await getSessions(services).where("userId", "==", userId).get();
  await Promise.all(sessions.docs.map((session) => session.ref.delete()));
}
