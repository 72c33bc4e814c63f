import { BARCODE_SYMBOLOGIES } from "@lamplight/contracts";
import fc from "fast-check";
import { getModuleWidth, selectLinearBarcode } from "./card-barcode";

const NARROWEST_CARD_WIDTH = 288;

it.each([
  ["code39", "S1001", "CODE39"],
  ["code39", "s1001", "CODE128"],
  ["code39", "24/CS/1", "CODE128"],
  ["code39", "12345678901234567890", "CODE128"],
  ["codabar", "21234000123456", "codabar"],
  ["codabar", "A1234B", "CODE128"],
  ["codabar", "7", "CODE128"],
  ["code128", "É1001", undefined],
] as const)(
  "with the %s setting, card %s has the linear format %s",
  (symbology, cardNumber, expected) => {
    expect(selectLinearBarcode(cardNumber, symbology)?.format).toBe(expected);
  }
);

it("any linear barcode fits the narrowest card, quiet zones included", () => {
  const cardNumbers = fc.oneof(
    fc.stringMatching(/^[0-9]{1,32}$/),
    fc.string({ minLength: 1, maxLength: 32 })
  );
  fc.assert(
    fc.property(
      cardNumbers,
      fc.constantFrom(...BARCODE_SYMBOLOGIES),
      fc.constantFrom(1, 1.5, 2, 2.625, 3),
      (cardNumber, symbology, pixelRatio) => {
        const barcode = selectLinearBarcode(cardNumber, symbology);
        fc.pre(barcode !== null);

        const moduleWidth = getModuleWidth(barcode.moduleCount, NARROWEST_CARD_WIDTH, pixelRatio);

        expect(Math.round(moduleWidth * barcode.moduleCount)).toBeLessThanOrEqual(
          NARROWEST_CARD_WIDTH
        );
      }
    ),
    { seed: 1, numRuns: 500 }
  );
});
