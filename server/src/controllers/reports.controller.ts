import { REPORT_PAGE_SIZE, type DateRange, type ParsedRequest } from "@lamplight/contracts";
import { getToday } from "../domain/calendar";
import { createItemNotFoundRefusal } from "../domain/circulation";
import {
  buildDailyAggregate,
  countUncoveredDays,
  groupByHour,
  rankTitles,
} from "../domain/circulation-report";
import { sumVisitCounts } from "../domain/visit";
import { listDailyAggregates } from "../models/daily-circulation.model";
import { listDailyVisits } from "../models/daily-visits.model";
import { getCoverage } from "../models/report-coverage.model";
import type { Services } from "../services";

function selectPage<Row>(allRows: Row[], page: number) {
  const endIndex = page * REPORT_PAGE_SIZE;
  return {
    rows: allRows.slice(endIndex - REPORT_PAGE_SIZE, endIndex),
    nextPage: endIndex < allRows.length ? page + 1 : null,
  };
}

export async function getDailyCirculation(
  { date }: ParsedRequest<"getDailyCirculation">,
  { library, settings }: Services
) {
  const issues = await library.history.listIssues(date);
  const returns = await library.history.listReturns(date);
  return {
    issues: issues.events.length + issues.unitemizedCount,
    returns: returns.events.length + returns.unitemizedCount,
    hours: groupByHour(issues.events, returns.events, settings.LIBRARY_TIME_ZONE),
    unitemizedIssues: issues.unitemizedCount,
    unitemizedReturns: returns.unitemizedCount,
  };
}

export async function getBookHistory(
  { barcode, page }: ParsedRequest<"getBookHistory">,
  { library }: Services
) {
  const item = await library.circulation.findItem(barcode);
  if (!item) throw createItemNotFoundRefusal(barcode);

  const paging = { page, pageSize: REPORT_PAGE_SIZE };
  const history = await library.history.getItemHistory(item.itemId, paging);
  const borrowers = await library.members.listByIds(history.loans.map((loan) => loan.memberId));
  return {
    barcode: item.barcode,
    title: item.title,
    issues: history.totalCount,
    unitemizedIssues: history.unitemizedCount,
    loans: history.loans.map(({ memberId, ...loan }) => ({
      ...loan,
      borrower: borrowers.find((borrower) => borrower.memberId === memberId) ?? null,
    })),
    nextPage: history.hasNextPage ? page + 1 : null,
  };
}

/** Past days come from the stored aggregates, and today from the library system. */
async function readAggregates(range: DateRange, services: Services) {
  const today = getToday(services);
  // Coverage is read first: the job may add days meanwhile, and none may be claimed but missing.
  const uncountedDays = countUncoveredDays(range, await getCoverage(services), today);
  const days = await listDailyAggregates(services, range);
  if (range.startDate <= today && today <= range.endDate) {
    days.push(await buildDailyAggregate(services.library.history, today));
  }
  return { days, uncountedDays };
}

export async function getBookCirculation(
  { page, ...range }: ParsedRequest<"getBookCirculation">,
  services: Services
) {
  const { days, uncountedDays } = await readAggregates(range, services);
  const biblioIds = days.flatMap((day) => day.biblioIds);
  const unitemizedIssues = days.reduce((sum, day) => sum + day.unitemizedIssues, 0);

  const ranking = rankTitles(biblioIds);
  const { rows, nextPage } = selectPage(ranking, page);
  const summaries = await services.library.history.listTitles(rows.map((row) => row.biblioId));
  return {
    issues: biblioIds.length + unitemizedIssues,
    unitemizedIssues,
    titleCount: ranking.length,
    uncountedDays,
    titles: rows.map((row) => {
      const summary = summaries.find(({ biblioId }) => biblioId === row.biblioId);
      return { ...row, title: summary?.title ?? null, author: summary?.author ?? "" };
    }),
    nextPage,
  };
}

export async function getVisitsByDay(
  { page, ...range }: ParsedRequest<"getVisitsByDay">,
  services: Services
) {
  const days = await listDailyVisits(services, range);
  const { rows, nextPage } = selectPage(days, page);
  return { totals: sumVisitCounts(days), dayCount: days.length, days: rows, nextPage };
}
