import { describe, expect, it } from "vitest";
import { getSearchWords } from "./member-query";

describe("getSearchWords", () => {
  it.each([
    ["Sharma, Anil", ["Sharma", "Anil"]],
    ["R.Kavitha", ["Kavitha", "R"]],
    ["Prof. Dr. Rao", ["Rao"]],
    ["Dr", ["Dr"]],
    ["Drishti", ["Drishti"]],
    [", .", []],
  ])("splits %j into %j", (query, expectedWords) => {
    expect(getSearchWords(query)).toEqual(expectedWords);
  });

  it("keeps the five longest words", () => {
    expect(getSearchWords("K. V. S. N. R. Murthy")).toEqual(["Murthy", "K", "V", "S", "N"]);
  });
});
