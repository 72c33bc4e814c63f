import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatMoney } from "./money";
import { typedAmountSchema } from "./typed-amount";

const getErrorMessage = (text: string) =>
  typedAmountSchema.safeParse(text).error?.issues[0]?.message;

describe("typedAmountSchema", () => {
  it.each([
    ["40", 4000],
    ["40.50", 4050],
    ["₹1,200", 120000],
    [" ₹ 40 ", 4000],
    ["40.5", 4050],
    ["40.", 4000],
    [".50", 50],
    ["19.99", 1999],
    ["Rs. 40/-", 4000],
    ["Rs.50", 5000],
    ["INR 40", 4000],
    ["40 rs", 4000],
    ["1,20,000.25", 12000025],
    ["120,000", 12000000],
  ])("parses %j as %i minor units", (text, expectedAmount) => {
    expect(typedAmountSchema.parse(text)).toBe(expectedAmount);
  });

  it.each(["", "₹", ".", "forty", "-40", "4e1", "0x10", "4 0", "4.0.0", "1.200,50"])(
    "rejects %j as not an amount",
    (text) => {
      expect(getErrorMessage(text)).toBe("Enter an amount such as 40 or 40.50.");
    }
  );

  it.each(["40,50", "1,2", "0,500", "1200,"])("names the comma in the ambiguous %j", (text) => {
    expect(getErrorMessage(text)).toContain("commas for thousands");
  });

  it("rejects a third decimal place instead of rounding it", () => {
    expect(getErrorMessage("1.200")).toContain("two decimal places");
  });

  it("parses every amount that formatMoney displays", () => {
    fc.assert(
      fc.property(fc.nat(), (amount) => {
        expect(typedAmountSchema.parse(formatMoney(amount, "INR"))).toBe(amount);
      })
    );
  });
});
