import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { barcodeSchema } from "./barcode";

describe("barcodeSchema", () => {
  it("trims the ends and keeps leading zeros", () => {
    expect(barcodeSchema.parse(" 0042\r\n")).toBe("0042");
  });

  it.each(["", "B1|B2", "B1\rB2", "B\u00001", "9".repeat(33), 42])("refuses %j", (barcode) => {
    expect(barcodeSchema.safeParse(barcode).success).toBe(false);
  });

  it("never passes a SIP2 delimiter", () => {
    fc.assert(
      fc.property(fc.string({ unit: "binary-ascii" }), (text) => {
        expect(barcodeSchema.safeParse(text).data ?? "").not.toMatch(/[|\r\n]/);
      })
    );
  });
});
