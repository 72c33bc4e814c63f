import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { normalizeMobile } from "./mobile";

describe("normalizeMobile", () => {
  it("gives the same digits for every usual spelling", () => {
    const mobiles = fc.stringMatching(/^[6-9][0-9]{9}$/);
    const prefixes = fc.constantFrom("", "0", "91", "+91", "+91 ", "(+91) ", "0091-");
    const separators = fc.constantFrom("", " ", "-", "\u00a0", "–");
    fc.assert(
      fc.property(mobiles, prefixes, separators, (mobile, prefix, separator) => {
        const text = `${prefix}${mobile.slice(0, 5)}${separator}${mobile.slice(5)} `;
        expect(normalizeMobile(text)).toBe(mobile);
      })
    );
  });

  it("keeps a number that itself starts with 91", () => {
    expect(normalizeMobile("9123456780")).toBe("9123456780");
  });

  it.each(["", "900000001", "90000000011", "+44 9000000001", "90000O0001"])(
    "refuses %j",
    (text) => {
      expect(normalizeMobile(text)).toBeNull();
    }
  );
});
