import type { Clock } from "@lamplight/server/clock";
import type { Duration } from "date-fns";
import { milliseconds } from "date-fns/milliseconds";

export interface TestClock extends Clock {
  advance(duration: Duration): void;
  /** Stops the clock at `instant`, or at its current time. `advance` still moves it. */
  freeze(instant?: Date | string): void;
  /** Follows the system clock again. */
  reset(): void;
}

export function createTestClock(): TestClock {
  let offsetMs = 0;
  let frozenAtMs: number | null = null;
  const now = () => new Date((frozenAtMs ?? Date.now()) + offsetMs);
  return {
    now,
    advance(duration) {
      offsetMs += milliseconds(duration);
    },
    freeze(instant = now()) {
      frozenAtMs = new Date(instant).getTime();
      offsetMs = 0;
    },
    reset() {
      frozenAtMs = null;
      offsetMs = 0;
    },
  };
}
