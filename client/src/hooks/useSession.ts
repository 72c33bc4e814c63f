import type { LibraryProfile } from "@lamplight/contracts";
import { useSessionStore, type Session } from "@/src/stores/session-store";

/** For member and staff screens, which are mounted only while a session exists. */
export function useSession(): Session {
  const session = useSessionStore((state) => state.session);
  if (!session) throw new Error("useSession() was called while signed out.");
  return session;
}

export function useLibraryProfile(): LibraryProfile {
  return useSession().library;
}
