import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { countUncoveredDays, groupByHour, rankTitles } from "./circulation-report";

const createEvent = (instant: string | Date) => ({ at: new Date(instant), itemId: 1 });
const sumIssues = (rows: { issues: number }[]) => rows.reduce((sum, row) => sum + row.issues, 0);

describe("groupByHour", () => {
  it.each([
    ["2027-01-14T18:30:00Z", 0],
    ["2027-01-14T19:29:59Z", 0],
    ["2027-01-14T19:30:00Z", 1],
    ["2027-01-15T18:29:59Z", 23],
  ])("puts %s in hour %i of Asia/Kolkata", (instant, hour) => {
    const hours = groupByHour([createEvent(instant)], [], "Asia/Kolkata");

    expect(hours[hour]).toEqual({ hour, issues: 1, returns: 0 });
  });

  it("merges the hour that repeats when daylight saving ends", () => {
    const returns = ["2026-10-25T00:30:00Z", "2026-10-25T01:30:00Z"].map(createEvent);

    expect(groupByHour([], returns, "Europe/London")[1]?.returns).toBe(2);
  });

  it("counts every event once", () => {
    const instant = fc.date({
      min: new Date("2000-01-01"),
      max: new Date("2099-12-31"),
      noInvalidDate: true,
    });
    fc.assert(
      fc.property(fc.array(instant), (instants) => {
        const hours = groupByHour(instants.map(createEvent), [], "Asia/Kolkata");
        expect(sumIssues(hours)).toBe(instants.length);
      })
    );
  });
});

describe("rankTitles", () => {
  const biblioIdLists = fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 100 });

  it("gives equal counts one rank and orders them by id", () => {
    expect(rankTitles([9, 4, 7, 7, 7, 9, 4, 2])).toEqual([
      { rank: 1, biblioId: 7, issues: 3 },
      { rank: 2, biblioId: 4, issues: 2 },
      { rank: 2, biblioId: 9, issues: 2 },
      { rank: 4, biblioId: 2, issues: 1 },
    ]);
  });

  it("counts every issue once", () => {
    fc.assert(
      fc.property(biblioIdLists, (biblioIds) => {
        expect(sumIssues(rankTitles(biblioIds))).toBe(biblioIds.length);
      })
    );
  });

  it("does not depend on the order of the issues", () => {
    fc.assert(
      fc.property(biblioIdLists, (biblioIds) => {
        expect(rankTitles([...biblioIds].reverse())).toEqual(rankTitles(biblioIds));
      })
    );
  });
});

describe("countUncoveredDays", () => {
  const TODAY = "2027-01-21";
  const JANUARY = { startDate: "2027-01-01", endDate: "2027-01-31" };

  it("does not count today or later days", () => {
    const coverage = { startDate: "2027-01-01", endDate: "2027-01-20", hasEarlierIssues: true };

    expect(countUncoveredDays(JANUARY, coverage, TODAY)).toBe(0);
  });

  it("counts the past days on both sides of the coverage", () => {
    const coverage = { startDate: "2027-01-06", endDate: "2027-01-18", hasEarlierIssues: true };

    expect(countUncoveredDays(JANUARY, coverage, TODAY)).toBe(5 + 2);
  });

  it("does not count days before the library's first loan", () => {
    const coverage = { startDate: "2027-01-06", endDate: "2027-01-20", hasEarlierIssues: false };

    expect(countUncoveredDays(JANUARY, coverage, TODAY)).toBe(0);
  });
});
