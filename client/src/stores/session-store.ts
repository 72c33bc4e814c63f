import type { LibraryProfile, SessionUser } from "@lamplight/contracts";
import { create } from "zustand";

export interface Session {
  user: SessionUser;
  library: LibraryProfile;
}

interface SessionState {
  /** Null while signed out. An applicant has a Firebase user but no session. */
  session: Session | null;
  /** True when the server ended the last session, so that Login can say why it is shown. */
  hasExpired: boolean;
}

export const useSessionStore = create<SessionState>(() => ({ session: null, hasExpired: false }));

export function getSessionUser(): SessionUser | undefined {
  return useSessionStore.getState().session?.user;
}
