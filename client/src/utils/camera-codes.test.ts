import { createRepeatFilter, parseCameraCode, REPEAT_INTERVAL_MS } from "./camera-codes";

const ISBN = { type: "ean13", data: "9780132126953" };

describe("parseCameraCode", () => {
  it.each([
    ["code128", " B0042 ", "B0042"],
    ["code39", "A0042B", "A0042B"],
    ["codabar", "A0042B", "0042"],
    ["codabar", "0042", "0042"],
    ["qr", "विद्या/42", "विद्या/42"],
    ["qr", "https://publisher.example/book", null],
    ["ean13", "123456789012", "0123456789012"],
  ])("reads %s %j as %j", (type, data, expectedCode) => {
    expect(parseCameraCode({ type, data }, "library")).toBe(expectedCode);
  });

  it("ignores a book's ISBN when it expects a library code", () => {
    expect(parseCameraCode(ISBN, "library")).toBeNull();
  });

  it("reads an ISBN when it expects one", () => {
    expect(parseCameraCode(ISBN, "isbn")).toBe(ISBN.data);
  });
});

describe("createRepeatFilter", () => {
  it("passes a code once however long it stays in view", () => {
    const isNewCode = createRepeatFilter();
    const reportTimesMs = Array.from({ length: 20 }, (_, index) => index * 500);

    expect(reportTimesMs.filter((timeMs) => isNewCode("B1", timeMs))).toEqual([0]);
  });

  it("passes each of two codes in view once", () => {
    const isNewCode = createRepeatFilter();

    expect(["B1", "B2", "B1", "B2"].filter((code) => isNewCode(code, 0))).toEqual(["B1", "B2"]);
  });

  it("passes a code again after it has left the view", () => {
    const isNewCode = createRepeatFilter();
    isNewCode("B1", 0);

    expect(isNewCode("B1", REPEAT_INTERVAL_MS)).toBe(true);
  });
});
