import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { listVariantTerms, splitTerms } from "./terms";

const anyText = fc.oneof(
  fc.string(),
  fc.string({ unit: "grapheme" }),
  fc.string({ unit: "binary" })
);

describe("splitTerms", () => {
  it.each([
    ["Yaśodharā-mahākāvyam", ["yasodhara", "mahakavyam"]],
    ["C++, C# and C", ["c++", "c#", "and", "c"]],
    ["C++11 (Series, #2)", ["c++", "11", "series", "2"]],
    ["Schaum’s Schaum's Schaum`s", ["schaums", "schaums", "schaums"]],
    ["Pride & prejudice", ["pride", "and", "prejudice"]],
    ["Qurʼān", ["quran"]],
    ["Straße Łódź Ægean", ["strasse", "lodz", "aegean"]],
    ["ＵＮＩＸ", ["unix"]],
    ["上海理论", ["上", "海", "理", "论"]],
    ['" % * : ( ) ^ -', []],
  ])("splits %s", (text, expectedTerms) => {
    expect(splitTerms(text)).toEqual(expectedTerms);
  });

  it("keeps Indic vowel signs", () => {
    expect(splitTerms("कल काल किला")).toEqual(["कल", "काल", "किला"]);
  });

  it("ignores the nukta and zero-width joiners", () => {
    expect(splitTerms("ज़िन्\u200dदगी")).toEqual(splitTerms("जिन्दगी"));
  });

  it("gives composed and decomposed text the same terms", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(splitTerms(text.normalize("NFD"))).toEqual(splitTerms(text.normalize("NFC")));
      })
    );
  });

  it("never returns a term with a space or FTS5 syntax", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(splitTerms(text).join("")).toMatch(/^[\p{L}\p{N}\p{M}+#]*$/u);
      })
    );
  });
});

describe("listVariantTerms", () => {
  it.each([
    ["Schaum’s outline", ["schaum"]],
    ["L'étranger", ["etranger"]],
    ["E-commerce", ["ecommerce"]],
    ["Verma, H. C.", ["hc"]],
    ["Computer networks", []],
  ])("lists those of %s", (text, expectedTerms) => {
    expect(listVariantTerms(text)).toEqual(expectedTerms);
  });
});

describe("a number in Devanagari digits", () => {
  it("gives the same term as in ASCII digits", () => {
    expect(splitTerms("१८५७")).toEqual(["1857"]);
  });
});
