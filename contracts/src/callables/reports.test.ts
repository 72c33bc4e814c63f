import { describe, expect, it } from "vitest";
import { dateRangeSchema } from "./reports";

describe("dateRangeSchema", () => {
  it.each([
    ["one day", "2027-01-15", "2027-01-15"],
    ["a leap year", "2028-01-01", "2028-12-31"],
  ])("accepts %s", (_label, startDate, endDate) => {
    expect(dateRangeSchema.parse({ startDate, endDate })).toEqual({ startDate, endDate });
  });

  it.each([
    ["2027-01-15", "2027-01-14", "The end date cannot be before the start date."],
    ["2028-01-01", "2029-01-01", "A report can cover one year at most."],
    ["2027-02-30", "2027-03-05", "Enter a date as YYYY-MM-DD."],
    ["01/02/2027", "2027-03-05", "Enter a date as YYYY-MM-DD."],
    ["0027-01-01", "0027-01-02", "Choose a date in the years 2000 to 2099."],
  ])("refuses %s to %s with: %s", (startDate, endDate, expectedMessage) => {
    const { error } = dateRangeSchema.safeParse({ startDate, endDate });

    expect(error?.issues[0]?.message).toBe(expectedMessage);
  });
});
