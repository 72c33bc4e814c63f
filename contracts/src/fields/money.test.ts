import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { formatMoney, toMajorUnits, toMinorUnits } from "./money";

describe("toMinorUnits", () => {
  it("reverses toMajorUnits exactly", () => {
    fc.assert(
      fc.property(fc.integer(), (amount) => {
        expect(toMinorUnits(toMajorUnits(amount))).toBe(amount);
      })
    );
  });

  it("turns a negative floating-point residue into zero", () => {
    expect(toMinorUnits(0.3 - (0.1 + 0.2))).toBe(0);
  });
});

describe("formatMoney", () => {
  it.each([
    [600, "₹6"],
    [4050, "₹40.50"],
    [12_000_000, "₹1,20,000"],
    [-650, "-₹6.50"],
  ])("formats %i paise as %s", (amount, expected) => {
    expect(formatMoney(amount, "INR")).toBe(expected);
  });
});
