import { signIn } from "./support/actions";
import { decodeScreenshot } from "./support/barcode-decoder";
import { expect, test } from "./support/test";

const CASES = [
  { symbology: "code128", cardNumber: "0012345", expectedFormat: "Code128" },
  { symbology: "code39", cardNumber: "0012345", expectedFormat: "Code39" },
  { symbology: "codabar", cardNumber: "0012345", expectedFormat: "Codabar" },
  { symbology: "code39", cardNumber: "cs/2024/17", expectedFormat: "Code128" },
  { symbology: "codabar", cardNumber: "A12345B", expectedFormat: "Code128" },
  { symbology: "code128", cardNumber: "ABCDEFGHIJKLMNOPQRSTU", expectedFormat: "Code128" },
  {
    symbology: "code128",
    cardNumber: "KVC-COMPUTER-SCIENCE-2024-A00123",
    expectedFormat: "QRCode",
  },
  { symbology: "code128", cardNumber: "छात्र१२३", expectedFormat: "QRCode" },
];

test.use({ viewport: { width: 320, height: 640 } });

for (const { symbology, cardNumber, expectedFormat } of CASES) {
  test.describe(`with the ${symbology} setting`, () => {
    test.use({ serverEnvironment: { CARD_SYMBOLOGY: symbology } });

    test(`card ${cardNumber} decodes as ${expectedFormat} at 320 px in both themes`, async ({
      page,
      backend,
    }) => {
      const member = await backend.fixtures.createMember({ role: "student", cardNumber });
      try {
        await signIn(page, member);

        for (const colorScheme of ["light", "dark"] as const) {
          await page.emulateMedia({ colorScheme });
          await expect
            .poll(() => decodeScreenshot(page))
            .toEqual([{ format: expectedFormat, text: cardNumber }]);
        }
      } finally {
        // A real Koha keeps its members between tests, and a card number is unique.
        await backend.fixtures.deleteMember(member);
      }
    });
  });
}
