import { describe, expect, it } from "vitest";
import { isSameIdentifier } from "./identifier";

describe("isSameIdentifier", () => {
  it.each(["s1001", "Ś1001", "Ｓ１００１", "S1001\u200B", "S१००१"])(
    "matches S1001 with a record that holds %j",
    (storedCard) => {
      expect(isSameIdentifier(storedCard, "S1001")).toBe(true);
    }
  );

  it("distinguishes leading zeros", () => {
    expect(isSameIdentifier("0042", "42")).toBe(false);
  });
});
