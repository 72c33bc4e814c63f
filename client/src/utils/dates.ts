import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";

/** Formats a YYYY-MM-DD date as "15 Jan 2027". The device's time zone has no effect. */
export function formatDate(date: string, pattern = "d MMM yyyy"): string {
  return format(parseISO(date), pattern);
}

/** Formats an ISO timestamp as "4:05 pm" in `timeZone`. */
export function formatTime(timestamp: string, timeZone: string): string {
  return format(new TZDate(timestamp, timeZone), "h:mm aaa");
}

/** Formats an ISO timestamp as "4:05 pm, 15 Jan 2027" in `timeZone`. */
export function formatDateTime(timestamp: string, timeZone: string): string {
  return format(new TZDate(timestamp, timeZone), "h:mm aaa, d MMM yyyy");
}

/** Formats 899 as "14:59". */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, "0");
  return `${Math.floor(totalSeconds / 60)}:${seconds}`;
}
