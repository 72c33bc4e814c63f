import { addDaysToDate, REPORT_MIN_DATE } from "@lamplight/contracts";
import { addMinutes } from "date-fns/addMinutes";
import { getToday } from "../domain/calendar";
import { buildDailyAggregate, listDates } from "../domain/circulation-report";
import { saveDailyAggregate } from "../models/daily-circulation.model";
import { getCoverage, saveCoverage } from "../models/report-coverage.model";
import type { Services } from "../services";

const TIME_BUDGET_MINUTES = 5;
/** Loans made during an outage reach the library system later, with their original dates. */
const RECOUNT_DAYS = 7;

async function aggregateDay(services: Services, date: string): Promise<void> {
  await saveDailyAggregate(services, await buildDailyAggregate(services.library.history, date));
}

async function aggregateNewDays(services: Services, deadline: Date): Promise<void> {
  const coverage = await getCoverage(services);
  const yesterday = addDaysToDate(getToday(services), -1);
  if (coverage.endDate >= yesterday) return;

  const startDate = addDaysToDate(coverage.endDate, 1 - RECOUNT_DAYS);
  for (const date of listDates({ startDate, endDate: yesterday })) {
    if (services.clock.now() >= deadline) return;
    await aggregateDay(services, date);
    if (date > coverage.endDate) await saveCoverage(services, { ...coverage, endDate: date });
  }
}

async function aggregateEarlierDays(services: Services, deadline: Date): Promise<void> {
  let coverage = await getCoverage(services);
  while (coverage.hasEarlierIssues && services.clock.now() < deadline) {
    const date = addDaysToDate(coverage.startDate, -1);
    await aggregateDay(services, date);
    const hasEarlierIssues =
      date > REPORT_MIN_DATE && (await services.library.history.hasIssuesBefore(date));
    coverage = { ...coverage, startDate: date, hasEarlierIssues };
    await saveCoverage(services, coverage);
  }
}

/**
 * Stores an aggregate for each past day: first the days that have ended since the last run, then
 * backwards to the library's first loan. Progress is saved after each day, so the next run resumes
 * an unfinished one. With nothing to do, it sends no request to the library system.
 */
export async function aggregateCirculation(services: Services): Promise<void> {
  const deadline = addMinutes(services.clock.now(), TIME_BUDGET_MINUTES);
  await aggregateNewDays(services, deadline);
  await aggregateEarlierDays(services, deadline);
}
