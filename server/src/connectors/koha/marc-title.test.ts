import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { readTitleRecord } from "./marc-title";

type Subfield = [code: string, value: string];

function buildField(tag: string, subfields: Subfield[], secondIndicator = " ") {
  const entries = subfields.map(([code, value]) => ({ [code]: value }));
  return { [tag]: { ind1: " ", ind2: secondIndicator, subfields: entries } };
}

function readFields(...fields: object[]) {
  return readTitleRecord({ leader: "", fields: [...fields, buildField("999", [["c", "7"]])] });
}

describe("readTitleRecord", () => {
  it("joins the title's parts and leaves out the medium and the responsibility", () => {
    const field = buildField("245", [
      ["a", "Calculus."],
      ["n", "Volume 2 :"],
      ["h", "[text] /"],
      ["c", "Tom Apostol."],
    ]);
    expect(readFields(field).title).toBe("Calculus: Volume 2");
  });

  it("drops the leading article from the filing title", () => {
    expect(readFields(buildField("245", [["a", "The guide"]], "4")).filingTitle).toBe("guide");
  });

  it("reads the original-script title from its linked field", () => {
    const record = readFields(
      buildField("880", [
        ["6", "260-03"],
        ["a", "वाराणसी"],
      ]),
      buildField("880", [
        ["6", "245-02"],
        ["a", "धर्मपद /"],
      ])
    );
    expect(record.originalTitle).toBe("धर्मपद");
  });

  it("keeps the text of an 880 field that has no link", () => {
    expect(readFields(buildField("880", [["a", "धर्मपद"]])).originalScriptTexts).toEqual(["धर्मपद"]);
  });

  it("names the first added author when there is no main one", () => {
    const field = buildField("700", [
      ["a", "Bonavero, Piero,"],
      ["d", "1962-"],
      ["e", "editor."],
    ]);
    expect(readFields(field).author).toBe("Bonavero, Piero");
  });

  it("joins a subject with its subdivisions", () => {
    const field = buildField("650", [
      ["a", "Polymers"],
      ["x", "Textbooks."],
      ["2", "fast"],
    ]);
    expect(readFields(field).subjects).toEqual(["Polymers — Textbooks"]);
  });

  it.each([
    ["020161622x (pbk. : v. 1)", ["020161622X"]],
    ["978-0-201-61622-4 :", ["9780201616224"]],
    ["439023483", ["0439023483"]],
    ["(pbk.)", []],
  ])("reads the ISBN %j", (text, expectedIsbns) => {
    expect(readFields(buildField("020", [["a", text]])).isbns).toEqual(expectedIsbns);
  });

  it.each([
    ["1", true],
    ["0", false],
  ])("reads 942 $n %j as isSuppressed %s", (flag, isSuppressed) => {
    expect(readFields(buildField("942", [["n", flag]]))).toMatchObject({ isSuppressed });
  });

  it("rejects a record without Koha's id", () => {
    expect(() => readTitleRecord({ leader: "", fields: [] })).toThrow("999 $c");
  });

  it("gives any well-formed record a title, a plausible year and clean ISBNs", () => {
    const tag = fc.constantFrom("020", "100", "245", "250", "260", "650", "653", "880", "942");
    const value = fc.oneof(
      fc.string({ unit: "binary" }),
      fc.stringMatching(/^[\dX[\]c?. -]{0,20}$/)
    );
    const subfields = fc.array(fc.tuple(fc.constantFrom(..."abcnpxz6"), value));
    const field = fc
      .tuple(tag, subfields, fc.constantFrom(..." 049x"))
      .map((parts) => buildField(...parts));
    fc.assert(
      fc.property(fc.array(field), (fields) => {
        const { title, year, isbns } = readFields(...fields);
        expect(title).not.toBe("");
        expect(String(year)).toMatch(/^(null|1\d{3}|20\d\d)$/);
        for (const isbn of isbns) expect(isbn).toMatch(/^(\d{9}[\dX]|\d{13})$/);
      }),
      { numRuns: 500 }
    );
  });
});

describe("publication year", () => {
  it.each([
    ["c1999.", 1999],
    ["[2004?]", 2004],
    ["©2001.", 2001],
    ["1900 [c1899]", 1900],
    ["1936-1947.", 1936],
    ["1373 [1994 or 1995]", 1994],
    ["1998 [i.e. 1999]", 1999],
    ["[19--]", null],
    ["190_?]", null],
  ])("reads %j as %s, whatever field 008 says", (statement, expectedYear) => {
    const record = readFields({ "008": "260101s1950" }, buildField("260", [["c", statement]]));
    expect(record.year).toBe(expectedYear);
  });

  it.each([
    ["260101s1954    ii", 1954],
    ["260101q19001999ii", null],
    ["260101s19uu    ii", null],
  ])("reads field 008 %j as %s when no date is stated", (codedData, expectedYear) => {
    expect(readFields({ "008": codedData }).year).toBe(expectedYear);
  });
});
