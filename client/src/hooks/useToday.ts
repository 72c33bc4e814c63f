import { toLibraryDate } from "@/src/utils/dates";
import { useClock } from "./useClock";
import { useLibraryProfile } from "./useSession";

const CHECK_INTERVAL_MS = 30_000;

/** Today's date in the library's time zone, as YYYY-MM-DD. It changes at the library's midnight. */
export function useToday(): string {
  const { utcOffsets } = useLibraryProfile();
  return useClock((now) => toLibraryDate(now.toISOString(), utcOffsets), CHECK_INTERVAL_MS);
}
