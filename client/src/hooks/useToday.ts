import { toLibraryDate } from "@lamplight/contracts";
import { useClock } from "./useClock";
import { useLibraryProfile } from "./useSession";

const CHECK_INTERVAL_MS = 30_000;

/** Today's date in the library's time zone, as YYYY-MM-DD. It changes at the library's midnight. */
export function useToday(): string {
  const { timeZone } = useLibraryProfile();
  return useClock((now) => toLibraryDate(now, timeZone), CHECK_INTERVAL_MS);
}
