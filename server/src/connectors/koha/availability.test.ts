import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { listRefusingCodes, type Availability } from "./availability";

const FINE_LIMIT = 10_000;

function listCodes(findings: Partial<Availability>): string[] {
  const availability = { blockers: {}, confirms: {}, warnings: {}, confirmation_token: "token" };
  return listRefusingCodes({ ...availability, ...findings }, FINE_LIMIT);
}

describe("listRefusingCodes", () => {
  it("accepts a DEBT confirm exactly when it is within the limit, as a number or a string", () => {
    fc.assert(
      fc.property(fc.nat(2 * FINE_LIMIT), fc.boolean(), (debt, isString) => {
        const confirms = { DEBT: isString ? (debt / 100).toFixed(6) : debt / 100 };

        expect(listCodes({ confirms })).toEqual(debt <= FINE_LIMIT ? [] : ["DEBT"]);
      })
    );
  });

  it.each([null, "", "unknown"])("refuses a DEBT confirm whose amount is %j", (amount) => {
    expect(listCodes({ confirms: { DEBT: amount } })).toEqual(["DEBT"]);
  });

  it("refuses a DEBT blocker that is within the limit", () => {
    expect(listCodes({ blockers: { DEBT: 40 } })).toEqual(["DEBT"]);
  });

  it("refuses an unknown confirm that comes with a small debt", () => {
    expect(listCodes({ confirms: { DEBT: 40, NEW_RULE: 1 } })).toEqual(["NEW_RULE"]);
  });

  it("leaves out the details of a reason", () => {
    const confirms = { TOO_MANY: 1, current_loan_count: 3, circulation_rule_TOO_MANY: {} };

    expect(listCodes({ confirms })).toEqual(["TOO_MANY"]);
  });

  it.each(["ITEM_LOST", "RETURNED_FROM_ANOTHER"])("refuses the warning %s", (code) => {
    expect(listCodes({ warnings: { [code]: 1 } })).toEqual([code]);
  });

  it("accepts an informational warning", () => {
    expect(listCodes({ warnings: { OTHER_CHARGES: "20.00" } })).toEqual([]);
  });
});
