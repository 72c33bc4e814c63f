import { describe, expect, it } from "vitest";
import { applicationFormSchema } from "../callables/applications";
import { pinResetCallables } from "../callables/pin-reset";
import { cardNumberSchema } from "./barcode";
import { isbnOrDoiSchema } from "./isbn-or-doi";
import { mobileSchema } from "./mobile";
import { emailSchema, personNameSchema } from "./person";
import { newPinSchema, pinSchema } from "./pin";
import { createRequiredTextSchema } from "./text";
import { typedAmountSchema } from "./typed-amount";

const enrolmentNumberSchema = applicationFormSchema.shape.enrolmentNo;
const resetCodeSchema = pinResetCallables.verifyPinResetCode.request.shape.code;

describe("invisible characters in pasted text", () => {
  it.each([
    ["a card number", cardNumberSchema, "S1001"],
    ["an enrolment number", enrolmentNumberSchema, "AB1234"],
    ["a PIN", pinSchema, "2580"],
    ["a reset code", resetCodeSchema, "048213"],
    ["a mobile number", mobileSchema, "9000000001"],
    ["an e-mail address", emailSchema, "kavitha@example.edu"],
    ["a name", personNameSchema, "Anil Sharma"],
  ])("are removed from %s", (_label, schema, value) => {
    expect(schema.parse(`\u202A ${value}\u200B \u202C`)).toBe(value);
  });

  it("do not fill a required field", () => {
    expect(createRequiredTextSchema("reason", 10).safeParse("\u200B").success).toBe(false);
  });

  it("are kept where they join Indic letters", () => {
    const name = "सुर्\u200Dयवंशी";
    expect(personNameSchema.parse(name)).toBe(name);
  });
});

describe("digits of other scripts", () => {
  it.each([
    "२५८०",
    "২৫৮০",
    "੨੫੮੦",
    "૨૫૮૦",
    "୨୫୮୦",
    "௨௫௮௦",
    "౨౫౮౦",
    "೨೫೮೦",
    "൨൫൮൦",
    "۲۵۸۰",
    "２５８０",
  ])("give the PIN 2580 for %s", (pin) => {
    expect(pinSchema.parse(pin)).toBe("2580");
  });

  it.each([
    ["a card number", cardNumberSchema, "S१००९", "S1009"],
    ["an enrolment number", enrolmentNumberSchema, "ab१२३४", "AB1234"],
    ["a reset code", resetCodeSchema, "०४८ २१३", "048213"],
    ["a mobile number", mobileSchema, "+९१ ९०००० ००००१", "9000000001"],
    ["an ISBN", isbnOrDoiSchema, "०-२०१-६१६२२-x", "020161622X"],
    ["an amount", typedAmountSchema, "₹४०.५०", 4050],
  ])("become ASCII digits in %s", (_label, schema, typedText, expected) => {
    expect(schema.parse(typedText)).toBe(expected);
  });

  it("are subject to the rules for a new PIN", () => {
    expect(newPinSchema.safeParse("१२३४").error?.issues[0]?.message).toContain("count up or down");
  });
});
