import fc from "fast-check";
import { EMPTY_SCAN_BUFFER, getUnreadText, readScanBuffer } from "./scan-buffer";

/** Returns the codes read from successive values of the field. */
function readCodes(texts: string[]): string[] {
  let buffer = EMPTY_SCAN_BUFFER;
  return texts.flatMap((text) => {
    const result = readScanBuffer(buffer, text);
    buffer = result.buffer;
    return result.codes;
  });
}

describe("readScanBuffer", () => {
  it("reads nothing before Enter", () => {
    expect(readCodes(["B", "B0"])).toEqual([]);
  });

  it("trims a code and keeps its leading zeros", () => {
    expect(readCodes([" 0042 ", " 0042 \n"])).toEqual(["0042"]);
  });

  it("ignores an empty line", () => {
    expect(readCodes(["42\n", "\n", " \n"])).toEqual(["42"]);
  });

  it("reads several codes from one change", () => {
    expect(readCodes(["S1\r\nB1\nB", "S1\r\nB1\nB2\n"])).toEqual(["S1", "B1", "B2"]);
  });

  it("reads a code that starts with the previous one", () => {
    expect(readCodes(["42\n", "421\n"])).toEqual(["42", "421"]);
  });

  it("reads the same code again after the field is cleared", () => {
    expect(readCodes(["42\n", "42\n"])).toEqual(["42", "42"]);
  });

  it("reads the whole code when Enter is pressed inside it", () => {
    expect(readCodes(["B0042", "B00\n42"])).toEqual(["B0042"]);
  });

  it("reads each code once and in order, whichever requests to clear are ignored", () => {
    const scanArbitrary = fc.record({
      code: fc.stringMatching(/^[B042]{1,4}$/),
      isClearIgnored: fc.boolean(),
    });
    const property = fc.property(fc.array(scanArbitrary), (scans) => {
      const texts: string[] = [];
      let text = "";
      for (const { code, isClearIgnored } of scans) {
        for (const key of `${code}\n`) texts.push((text += key));
        if (!isClearIgnored) text = "";
      }

      expect(readCodes(texts)).toEqual(scans.map((scan) => scan.code));
    });
    fc.assert(property, { seed: 20270108 });
  });
});

describe("getUnreadText", () => {
  it("returns the incomplete last line", () => {
    expect(getUnreadText(readScanBuffer(EMPTY_SCAN_BUFFER, "S1\nB0").buffer)).toBe("B0");
  });
});
