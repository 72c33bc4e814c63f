import { tzOffset, tzScan } from "@date-fns/tz";
import type { LibraryProfile, UtcOffset } from "@lamplight/contracts";
import type { Services } from "../services";

/** Covers last year, this year and next year. The first offset also applies to earlier times. */
export function listUtcOffsets(timeZone: string, now: Date): UtcOffset[] {
  const year = now.getUTCFullYear();
  const start = new Date(Date.UTC(year - 1, 0));
  const end = new Date(Date.UTC(year + 2, 0));
  const initialOffset = { date: new Date(0), offset: tzOffset(timeZone, start) };
  return [initialOffset, ...tzScan(timeZone, { start, end })].map(({ date, offset }) => ({
    startsAt: date.toISOString(),
    minutes: offset,
  }));
}

export function getLibraryProfile({ settings, clock }: Services): LibraryProfile {
  return {
    collegeName: settings.COLLEGE_NAME,
    utcOffsets: listUtcOffsets(settings.LIBRARY_TIME_ZONE, clock.now()),
    currency: settings.LIBRARY_CURRENCY,
    barcodeSymbology: settings.CARD_SYMBOLOGY,
  };
}
