import type { HourlyCirculation } from "@lamplight/contracts";

const DAYTIME_HOURS = { first: 8, last: 18 };
const MAX_AXIS_INTERVALS = 4;
const STEP_FACTORS = [1, 2, 5];

/** Formats 0 as "12 am" and 15 as "3 pm". */
export function formatHour(hour: number): string {
  return `${hour % 12 || 12} ${hour % 24 < 12 ? "am" : "pm"}`;
}

export function hasActivity({ issues, returns }: HourlyCirculation): boolean {
  return issues + returns > 0;
}

/** The daytime hours, so that days compare at a glance, widened to include all activity. */
export function selectChartHours(hours: HourlyCirculation[]): HourlyCirculation[] {
  const activeHours = hours.filter(hasActivity).map(({ hour }) => hour);
  const firstHour = Math.min(DAYTIME_HOURS.first, ...activeHours);
  const lastHour = Math.max(DAYTIME_HOURS.last, ...activeHours);
  return hours.filter(({ hour }) => hour >= firstHour && hour <= lastHour);
}

/** Whole, round values from 0 up to the first that reaches `maxCount`, which is at least 1. */
export function getAxisTicks(maxCount: number): number[] {
  const minStep = Math.max(1, maxCount / MAX_AXIS_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxCount / step) + 1 }, (_, index) => index * step);
}
