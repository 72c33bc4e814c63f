import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { joinTitleParts, trimCataloguingPunctuation } from "./titles";

describe("trimCataloguingPunctuation", () => {
  it.each([
    ["Computer networks /", "Computer networks"],
    ["Connor, Ralph,", "Connor, Ralph"],
    ["Computer programming.", "Computer programming"],
    ["Tanenbaum, Andrew S.,", "Tanenbaum, Andrew S."],
    ["2nd ed. /", "2nd ed."],
    ["And then there were...", "And then there were..."],
    ["Help! :", "Help!"],
    ["C++.", "C++"],
    ["\u200fאין פױלישע װעלדער /\u200f", "אין פױלישע װעלדער"],
    ["Di festung :  lider", "Di festung: lider"],
  ])("trims %j", (text, expectedText) => {
    expect(trimCataloguingPunctuation(text)).toBe(expectedText);
  });

  it("never leaves a separator at the end", () => {
    const text = fc.string({ unit: fc.constantFrom(..."ab ./:;,=") });
    fc.assert(
      fc.property(text, (value) => {
        expect(trimCataloguingPunctuation(value)).not.toMatch(/[ /:;,=]$/);
      })
    );
  });
});

describe("joinTitleParts", () => {
  it.each([
    [
      ["The pragmatic programmer :", "from journeyman to master /"],
      "The pragmatic programmer: from journeyman to master",
    ],
    [["Programming in C."], "Programming in C"],
    [["Made in the U.S.A."], "Made in the U.S.A."],
    [[null, " / "], "Untitled"],
  ])("joins %j", (parts, expectedTitle) => {
    expect(joinTitleParts(parts)).toBe(expectedTitle);
  });
});
