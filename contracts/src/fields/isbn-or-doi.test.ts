import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { isbnOrDoiSchema, optionalIsbnOrDoiSchema } from "./isbn-or-doi";

const DOI = "10.3892/ijo_00000353";
const ISBN = "9780262033848";

const getErrorMessage = (text: string) => isbnOrDoiSchema.safeParse(text).error?.issues[0]?.message;

describe("isbnOrDoiSchema", () => {
  it.each([
    DOI,
    `https://doi.org/${DOI}`,
    `http://dx.doi.org/${DOI}`,
    `doi.org/${DOI}`,
    `doi:${DOI}`,
    ` DOI: ${DOI.toUpperCase()}. `,
    "https://doi.org/10.3892%2Fijo_00000353",
    `https://publisher.example/doi/${DOI}?source=mail#abstract`,
  ])("normalises the DOI %j", (text) => {
    expect(isbnOrDoiSchema.parse(text)).toBe(DOI);
  });

  it("keeps the punctuation inside a DOI", () => {
    const doi = "10.1002/(sici)1097-4571(199806)49:8<693::aid-asi4>3.0.co;2-#";
    expect(isbnOrDoiSchema.parse(doi)).toBe(doi);
  });

  it.each([
    ["978-0-262-03384-8", ISBN],
    ["978 0 262 03384 8", ISBN],
    ["978–0–262–03384–8", ISBN],
    ["isbn 9780262033848", ISBN],
    ["ISBN-13 \u200f : \u200e 978-0262033848", ISBN],
    ["ISBN-10: 0-201-61622-x", "020161622X"],
    ["ISBN 1305271769", "1305271769"],
  ])("normalises the ISBN %j", (text, expectedIsbn) => {
    expect(isbnOrDoiSchema.parse(text)).toBe(expectedIsbn);
  });

  it.each([
    ["978-0-262-03384-9", "check digit"],
    ["0-201-61622-1", "check digit"],
    ["978-0-262-03384", "An ISBN has 10 or 13 digits"],
    ["8901030865275", "starts with 978 or 979"],
    ["Introduction to Algorithms", "or a DOI such as"],
    ["10.3892/", "or a DOI such as"],
    ["https://doi.org/10.3892/a%00b", "control characters"],
    [`10.3892/${"a".repeat(200)}`, "at most 200 characters"],
    [" ", "Enter the ISBN or DOI"],
  ])("names the cause of rejecting %j", (text, expectedCause) => {
    expect(getErrorMessage(text)).toContain(expectedCause);
  });

  it("rejects an ISBN with any one digit changed", () => {
    const isbns = fc.constantFrom(ISBN, "0262033844");
    fc.assert(
      fc.property(isbns, fc.nat(), fc.integer({ min: 1, max: 9 }), (isbn, seed, offset) => {
        const digits = [...isbn].map((digit, index) =>
          index === seed % isbn.length ? (Number(digit) + offset) % 10 : digit
        );
        expect(isbnOrDoiSchema.safeParse(digits.join("")).success).toBe(false);
      })
    );
  });

  it("leaves its own output unchanged, because the app and then the server parse it", () => {
    const prefixes = fc.constantFrom("10.1000/", "doi:10.1000/", "https://doi.org/10.1000/");
    const suffixes = fc.string({ unit: fc.constantFrom(..."aB1./,;:%#?") });
    fc.assert(
      fc.property(prefixes, suffixes, (prefix, suffix) => {
        const { success, data } = isbnOrDoiSchema.safeParse(prefix + suffix);
        fc.pre(success);
        expect(isbnOrDoiSchema.parse(data)).toBe(data);
      })
    );
  });
});

describe("optionalIsbnOrDoiSchema", () => {
  it("accepts blank input", () => {
    expect(optionalIsbnOrDoiSchema.parse("  ")).toBe("");
  });
});
