import { TZDate } from "@date-fns/tz";
import {
  addDaysToDate,
  countDaysBetween,
  type DateRange,
  type HourlyCirculation,
} from "@lamplight/contracts";
import type { LoanEvent, LoanHistory } from "../connectors/library-system/history";

const HOURS_PER_DAY = 24;

/** One day's issues, reduced to what the most-issued titles report needs. */
export interface DailyAggregate {
  date: string;
  /** One entry for each issue. Titles are read live, so a corrected one shows at once. */
  biblioIds: number[];
  unitemizedIssues: number;
}

/** The unbroken run of past days that have been aggregated. It grows in both directions. */
export interface Coverage extends DateRange {
  /** False once the library system is known to have no issue before `startDate`. */
  hasEarlierIssues: boolean;
}

export function groupByHour(
  issues: LoanEvent[],
  returns: LoanEvent[],
  timeZone: string
): HourlyCirculation[] {
  const getHour = (event: LoanEvent) => new TZDate(event.at, timeZone).getHours();
  const issueHours = issues.map(getHour);
  const returnHours = returns.map(getHour);
  return Array.from({ length: HOURS_PER_DAY }, (_, hour) => ({
    hour,
    issues: issueHours.filter((issueHour) => issueHour === hour).length,
    returns: returnHours.filter((returnHour) => returnHour === hour).length,
  }));
}

export async function buildDailyAggregate(
  history: LoanHistory,
  date: string
): Promise<DailyAggregate> {
  const { events, unitemizedCount } = await history.listIssues(date);
  const itemIds = events.flatMap((event) => event.itemId ?? []);
  const biblioIdByItemId = await history.getBiblioIds(itemIds);
  const biblioIds = itemIds.flatMap((itemId) => biblioIdByItemId.get(itemId) ?? []);
  const deletedCopyIssues = events.length - biblioIds.length;
  return { date, biblioIds, unitemizedIssues: unitemizedCount + deletedCopyIssues };
}

/** Most issued first. Equal counts share a rank and are ordered by id, so that pages are stable. */
export function rankTitles(biblioIds: number[]) {
  const issuesByBiblioId = new Map<number, number>();
  for (const biblioId of biblioIds) {
    issuesByBiblioId.set(biblioId, (issuesByBiblioId.get(biblioId) ?? 0) + 1);
  }
  const titles = [...issuesByBiblioId]
    .map(([biblioId, issues]) => ({ biblioId, issues }))
    .sort((first, second) => second.issues - first.issues || first.biblioId - second.biblioId);

  let rank = 0;
  return titles.map((title, index) => {
    if (title.issues !== titles[index - 1]?.issues) rank = index + 1;
    return { ...title, rank };
  });
}

function isCovered(date: string, coverage: Coverage): boolean {
  return date <= coverage.endDate && (date >= coverage.startDate || !coverage.hasEarlierIssues);
}

export function listDates({ startDate, endDate }: DateRange): string[] {
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, index) => addDaysToDate(startDate, index));
}

/** Counts the days of `range`, before `today`, that `coverage` does not account for. */
export function countUncoveredDays(range: DateRange, coverage: Coverage, today: string): number {
  return listDates(range).filter((date) => date < today && !isCovered(date, coverage)).length;
}
