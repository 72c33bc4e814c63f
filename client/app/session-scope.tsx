import type { ReactNode } from "react";
import { SWRConfig } from "swr";
import { SWR_CONFIG } from "@/src/services/swr-config";
import { useSessionStore } from "@/src/stores/session-store";

/** Discards every cached read, and all the state of `children`, when the user changes. */
export function SessionScope({ children }: { children: ReactNode }) {
  const userId = useSessionStore((state) => state.session?.user.userId);
  return (
    <SWRConfig key={userId} value={SWR_CONFIG}>
      {children}
    </SWRConfig>
  );
}
