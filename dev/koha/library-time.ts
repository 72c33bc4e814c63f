/**
 * The stand-in's library is in Asia/Kolkata, as in the recordings. That zone has no daylight
 * saving, so a fixed offset is exact, and stored date-times sort as plain strings.
 */
export const LIBRARY_UTC_OFFSET = "+05:30";
const LIBRARY_UTC_OFFSET_MS = 5.5 * 60 * 60 * 1000;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface Clock {
  now(): Date;
}

/** Formats as "2027-01-08T01:25:27+05:30". */
export function formatDateTime(instant: Date): string {
  const shifted = new Date(instant.getTime() + LIBRARY_UTC_OFFSET_MS);
  return shifted.toISOString().slice(0, 19) + LIBRARY_UTC_OFFSET;
}

/** Joins a `YYYY-MM-DD` date and an `HH:MM:SS` library time. */
export function joinDateTime(date: string, time: string): string {
  return `${date}T${time}${LIBRARY_UTC_OFFSET}`;
}

export function getDatePart(dateTime: string): string {
  return dateTime.slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return getDatePart(new Date(Date.parse(date) + dayCount * DAY_MS).toISOString());
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}
