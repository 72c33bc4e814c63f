import type { KohaStandIn } from "../koha";
import { addDays, joinDateTime } from "../koha/library-time";

/** Runs a synchronous `action` with the stand-in's clock set to a library date and time. */
export function runAt(standIn: KohaStandIn, date: string, time: string, action: () => void): void {
  const offsetMs = Date.parse(joinDateTime(date, time)) - standIn.database.clock.now().getTime();
  standIn.advanceClock(offsetMs);
  try {
    action();
  } finally {
    standIn.advanceClock(-offsetMs);
  }
}

/** Runs `action` a year ago, so that the records it adds do not count as recent changes. */
export function runBeforeTerm(standIn: KohaStandIn, action: () => void): void {
  runAt(standIn, addDays(standIn.database.getToday(), -365), "10:00:00", action);
}
