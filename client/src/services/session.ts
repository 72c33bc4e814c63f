import type { LibraryProfile } from "@lamplight/contracts";
import { useSessionStore, type Session } from "@/src/stores/session-store";
import { hideToast } from "@/src/stores/toast-store";
import { logFailure } from "@/src/utils/app-error";
import { getDependencies } from "./dependencies";
import { clearMemberCache } from "./member-cache";
import { readItem, removeItems, writeItem } from "./storage";

const SESSION_KEY = "session";
const SESSION_VERSION = 1;

/** Restores the session from storage alone. Firebase Auth would wait for the network first. */
export function restoreSession(): void {
  const session = readItem<Session>(SESSION_KEY, SESSION_VERSION)?.value ?? null;
  if (!session) clearMemberCache();
  useSessionStore.setState({ session, hasExpired: false });
}

function saveSession(session: Session): void {
  writeItem(SESSION_KEY, SESSION_VERSION, session);
  useSessionStore.setState({ session, hasExpired: false });
}

export function startSession(session: Session): void {
  clearMemberCache();
  saveSession(session);
}

export function updateLibraryProfile(library: LibraryProfile): void {
  const { session } = useSessionStore.getState();
  if (session) saveSession({ ...session, library });
}

/** Erases the session, the member's cache and the tokens from the device. */
export function endSession({ hasExpired }: { hasExpired: boolean }): void {
  useSessionStore.setState({ session: null, hasExpired });
  removeItems((key) => key === SESSION_KEY);
  clearMemberCache();
  hideToast();
  getDependencies().backend.signOut().catch(logFailure("backend.signOut"));
}
