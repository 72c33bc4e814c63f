import type { UtcOffset } from "@lamplight/contracts";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Returns the library's local time as YYYY-MM-DDTHH:mm. */
function toLibraryDateTime(timestamp: string, utcOffsets: UtcOffset[]): string {
  const epochMs = Date.parse(timestamp);
  const offset = utcOffsets.findLast(({ startsAt }) => Date.parse(startsAt) <= epochMs);
  return new Date(epochMs + (offset?.minutes ?? 0) * 60_000).toISOString().slice(0, 16);
}

/** Returns the library's calendar date at an ISO timestamp, as YYYY-MM-DD. */
export function toLibraryDate(timestamp: string, utcOffsets: UtcOffset[]): string {
  return toLibraryDateTime(timestamp, utcOffsets).slice(0, 10);
}

/** Formats a YYYY-MM-DD date as "15 Jan 2027". The device's time zone has no effect. */
export function formatDate(date: string, pattern = "d MMM yyyy"): string {
  return format(parseISO(date), pattern);
}

/** Formats an ISO timestamp as "4:05 pm" in the library's time zone. */
export function formatTime(timestamp: string, utcOffsets: UtcOffset[]): string {
  const time = toLibraryDateTime(timestamp, utcOffsets).slice(11);
  // On the real date, the device's own daylight saving change could skip this time.
  return format(parseISO(`2000-01-01T${time}`), "h:mm aaa");
}

/** Formats an ISO timestamp as "4:05 pm, 15 Jan 2027" in the library's time zone. */
export function formatDateTime(timestamp: string, utcOffsets: UtcOffset[]): string {
  return `${formatTime(timestamp, utcOffsets)}, ${formatDate(toLibraryDate(timestamp, utcOffsets))}`;
}

/** Formats 899 as "14:59". */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
