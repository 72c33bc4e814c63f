import fc from "fast-check";
import { expect, it } from "vitest";
import { decryptText, encryptText } from "./encryption";

const settings = { SERVER_SECRET: "a".repeat(32) };

it("decrypts any text that it encrypted", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme" }), (text) => {
      expect(decryptText(settings, encryptText(settings, text))).toBe(text);
    })
  );
});

it("encrypts equal texts differently", () => {
  expect(encryptText(settings, "2580")).not.toEqual(encryptText(settings, "2580"));
});

it("returns null under another SERVER_SECRET", () => {
  expect(decryptText({ SERVER_SECRET: "b".repeat(32) }, encryptText(settings, "2580"))).toBeNull();
});
