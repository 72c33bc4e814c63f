import { describeDueDate } from "./copy-status";

describe("describeDueDate", () => {
  it.each([
    ["2027-01-08", "Due 8 Jan"],
    ["2027-01-07", "Was due 7 Jan"],
    ["2026-12-30", "Was due 30 Dec 2026"],
  ])("describes %s as %j on 8 January 2027", (dueDate, expectedText) => {
    expect(describeDueDate(dueDate, "2027-01-08")).toBe(expectedText);
  });
});
