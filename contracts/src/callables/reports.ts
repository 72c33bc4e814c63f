import { z } from "zod";
import { barcodeSchema } from "../fields/barcode";
import { countDaysBetween, libraryDateSchema } from "../fields/date";
import { memberSchema } from "./account";
import { visitCountsSchema } from "./visits";

export const REPORT_MIN_DATE = "2000-01-01";
const REPORT_MAX_RANGE_DAYS = 366;
export const REPORT_PAGE_SIZE = 25;

const REPORT_MAX_DATE = "2099-12-31";
const MAX_PAGE = 10_000;

const reportDateSchema = libraryDateSchema.refine(
  (date) => date >= REPORT_MIN_DATE && date <= REPORT_MAX_DATE,
  "Choose a date in the years 2000 to 2099."
);

/** Both dates are included. */
export const dateRangeSchema = z
  .object({ startDate: reportDateSchema, endDate: reportDateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    error: "The end date cannot be before the start date.",
    path: ["endDate"],
  })
  .refine(
    ({ startDate, endDate }) => countDaysBetween(startDate, endDate) < REPORT_MAX_RANGE_DAYS,
    { error: "A report can cover one year at most.", path: ["endDate"] }
  );

/** Pages count from 1. */
const pageSchema = z.int().min(1).max(MAX_PAGE).default(1);
const pagedRangeSchema = dateRangeSchema.safeExtend({ page: pageSchema });

const hourlyCirculationSchema = z.object({ hour: z.int(), issues: z.int(), returns: z.int() });

const historyLoanSchema = z.object({
  loanId: z.int(),
  /** Null when the library system does not disclose the member. */
  borrower: memberSchema.pick({ memberId: true, cardNumber: true, name: true }).nullable(),
  issueDate: libraryDateSchema,
  dueDate: libraryDateSchema,
  /** Null while the copy is on loan. */
  returnDate: libraryDateSchema.nullable(),
});

const rankedTitleSchema = z.object({
  /** Titles with equal counts share a rank. */
  rank: z.int(),
  biblioId: z.int(),
  /** Null when the title has since been deleted from the catalogue. */
  title: z.string().nullable(),
  author: z.string(),
  issues: z.int(),
});

const dailyVisitsSchema = visitCountsSchema.extend({ date: libraryDateSchema });

export type DateRange = z.output<typeof dateRangeSchema>;
export type HourlyCirculation = z.output<typeof hourlyCirculationSchema>;
export type HistoryLoan = z.output<typeof historyLoanSchema>;
export type RankedTitle = z.output<typeof rankedTitleSchema>;
export type DailyVisits = z.output<typeof dailyVisitsSchema>;

/**
 * An unitemized loan is one that the library system counts but cannot describe, because its member
 * or copy has been deleted. It is part of a report's totals and of none of its rows.
 */
export const reportCallables = {
  getDailyCirculation: {
    request: z.object({ date: reportDateSchema }),
    response: z.object({
      issues: z.int(),
      returns: z.int(),
      /** Hours 0 to 23, in library time. */
      hours: z.array(hourlyCirculationSchema),
      unitemizedIssues: z.int(),
      unitemizedReturns: z.int(),
    }),
  },
  getBookHistory: {
    request: z.object({ barcode: barcodeSchema, page: pageSchema }),
    response: z.object({
      barcode: z.string(),
      title: z.string(),
      issues: z.int(),
      unitemizedIssues: z.int(),
      /** Newest first. */
      loans: z.array(historyLoanSchema),
      nextPage: z.int().nullable(),
    }),
  },
  getBookCirculation: {
    request: pagedRangeSchema,
    response: z.object({
      issues: z.int(),
      unitemizedIssues: z.int(),
      titleCount: z.int(),
      /** Past days of the range that the scheduled job has not aggregated yet. */
      uncountedDays: z.int(),
      /** Most issued first. */
      titles: z.array(rankedTitleSchema),
      nextPage: z.int().nullable(),
    }),
  },
  getVisitsByDay: {
    request: pagedRangeSchema,
    response: z.object({
      totals: visitCountsSchema,
      /** How many days of the range had a visit. */
      dayCount: z.int(),
      /** One page of those days, newest first. */
      days: z.array(dailyVisitsSchema),
      nextPage: z.int().nullable(),
    }),
  },
};
