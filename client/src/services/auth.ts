import { isStaffRole, type CallableRequest } from "@lamplight/contracts";
import { getSessionUser } from "@/src/stores/session-store";
import { cardCache } from "./account";
import { callFunction, probeServer } from "./call-function";
import { getDependencies, type AuthUser } from "./dependencies";
import { sendRequest } from "./request";
import { endSession, startSession } from "./session";

const SIGN_OUT_TIMEOUT_MS = 4_000;

/** Signs in to Firebase Auth without starting a session, which is all that an applicant needs. */
export function signInWithToken(customToken: string): Promise<void> {
  return sendRequest((backend) => backend.signIn(customToken));
}

/** Returns Firebase Auth's user. It can be an applicant while the app is signed out. */
export function getAuthUser(): Promise<AuthUser | null> {
  return sendRequest((backend) => backend.getAuthUser());
}

export function clearAuthUser(): Promise<void> {
  return getDependencies().backend.signOut();
}

/** Runs when the app comes to the foreground. A member's screens verify the session by reading. */
export async function verifyRestoredSession(): Promise<void> {
  const user = getSessionUser();
  if (!user) await clearOrphanedTokens();
  else if (isStaffRole(user.role)) await probeServer();
}

/** Erases an account's tokens that outlived their session because sign-out was interrupted. */
async function clearOrphanedTokens(): Promise<void> {
  const authUser = await getDependencies().backend.getAuthUser();
  if (authUser && authUser.role !== "applicant" && !getSessionUser()) await clearAuthUser();
}

export async function signIn(credentials: CallableRequest<"signIn">): Promise<void> {
  const { token, user, library, member } = await callFunction("signIn", credentials);
  await signInWithToken(token);
  startSession({ user, library });
  if (member) cardCache.write(user.userId, member);
}

export async function signOut(): Promise<void> {
  // Sign-out must work offline. With the token erased, the server's record expires unused.
  await callFunction("signOut", {}, SIGN_OUT_TIMEOUT_MS).catch(() => undefined);
  endSession({ hasExpired: false });
}

export async function deleteMyData(): Promise<void> {
  await callFunction("deleteMyData", {});
  endSession({ hasExpired: false });
}
