import { TZDate } from "@date-fns/tz";
import { addDays } from "date-fns/addDays";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";

/** A calendar date in the library's time zone, as YYYY-MM-DD. */
export const libraryDateSchema = z.iso.date("Enter a date as YYYY-MM-DD.");
/** A point in time, as ISO 8601 in UTC. */
export const timestampSchema = z.iso.datetime();

export function toLibraryDate(instant: Date, timeZone: string): string {
  return formatISO(new TZDate(instant, timeZone), { representation: "date" });
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addDaysToDate(date: string, dayCount: number): string {
  return formatISO(addDays(parseISO(date), dayCount), { representation: "date" });
}
