import { describe, expect, it } from "vitest";
import { describeIssueReasons } from "./issue-reasons";

function describeReasons(reasonCodes: string[], findings: Record<string, unknown> = {}) {
  const settings = { KOHA_FINE_LIMIT: 10_000, LIBRARY_CURRENCY: "INR" };
  return describeIssueReasons(reasonCodes, { findings, memberExpiry: "2026-06-30", settings });
}

describe("describeIssueReasons", () => {
  it("shows the code of an unknown reason", () => {
    expect(describeReasons(["NEW_RULE"])).toEqual({
      code: "ISSUE_REFUSED",
      message: "Koha refused the issue (NEW_RULE).",
    });
  });

  it("gives every reason, the member's before the copy's", () => {
    expect(describeReasons(["WTHDRAWN", "EXPIRED"])).toEqual({
      code: "MEMBER_EXPIRED",
      message: "The membership expired on 30 Jun 2026. This copy has been withdrawn.",
    });
  });

  it("gives one message for two codes with the same meaning", () => {
    expect(describeReasons(["DEBARRED", "USERBLOCKEDNOENDDATE"]).message).toBe(
      "The member is blocked from borrowing."
    );
  });

  it("names no limit when Koha blocks a debt that is within KOHA_FINE_LIMIT", () => {
    expect(describeReasons(["DEBT"], { DEBT: 60.5 }).message).toBe(
      "The member owes ₹60.50 in fines, over the limit."
    );
  });

  it("explains a loan limit of zero", () => {
    expect(describeReasons(["TOO_MANY", "PATRON_CANT"], { max_loans_allowed: 0 }).message).toBe(
      "This member's category cannot borrow this type of item."
    );
  });
});
