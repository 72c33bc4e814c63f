import { useClock } from "./useClock";
import { useIsOnline } from "./useIsOnline";

const MAX_FRESH_AGE_MS = 5 * 60_000;
const CHECK_INTERVAL_MS = 30_000;

/** False only while online, after `read` has succeeded, and for five minutes from `savedAt`. */
export function useIsStale(
  savedAt: string | undefined,
  read: { data: unknown; error: unknown }
): boolean {
  const isOnline = useIsOnline();
  const isRecent = useClock(
    (now) => savedAt !== undefined && now.getTime() - Date.parse(savedAt) < MAX_FRESH_AGE_MS,
    CHECK_INTERVAL_MS
  );
  const isConfirmed = read.data !== undefined && read.error === undefined;
  return !(isOnline && isRecent && isConfirmed);
}
