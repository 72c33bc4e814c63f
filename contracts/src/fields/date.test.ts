import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { addDaysToDate, countDaysBetween, toLibraryDate } from "./date";

describe("toLibraryDate", () => {
  it.each([
    ["2027-01-14T18:29:59Z", "2027-01-14"],
    ["2027-01-14T18:30:00Z", "2027-01-15"],
    ["2027-01-15T23:59:00+05:30", "2027-01-15"],
  ])("puts %s on %s in Asia/Kolkata", (instant, expected) => {
    expect(toLibraryDate(new Date(instant), "Asia/Kolkata")).toBe(expected);
  });
});

describe("countDaysBetween", () => {
  it("reverses addDaysToDate", () => {
    fc.assert(
      fc.property(fc.integer({ min: -2000, max: 2000 }), (dayCount) => {
        expect(countDaysBetween("2027-01-15", addDaysToDate("2027-01-15", dayCount))).toBe(
          dayCount
        );
      })
    );
  });
});
