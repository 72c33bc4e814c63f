import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { LibraryUnavailableError } from "../../library-system/errors";
import {
  createMessageReader,
  formatCheckInRequest,
  formatLoginRequest,
  parseCheckInReply,
  parseStatusTime,
} from "./messages";

const REPLY_HEADER = "101YNY20270108    012501AOMAIN|ABB0042|";
const CHECK_IN = {
  barcode: "0042",
  libraryId: "MAIN",
  returnedAt: new Date("2027-01-07T19:55:00Z"),
  timeZone: "Asia/Kolkata",
};

const textArbitrary = fc.string({ unit: "grapheme" });

function splitAtOffsets(bytes: Buffer, offsets: number[]): Buffer[] {
  const ends = offsets.map((offset) => offset % (bytes.length + 1)).sort((a, b) => a - b);
  return [0, ...ends].map((start, index) => bytes.subarray(start, ends[index]));
}

describe("createMessageReader", () => {
  it("reads the same messages wherever the bytes are split, with either terminator", () => {
    fc.assert(
      fc.property(
        fc.array(textArbitrary),
        fc.constantFrom("\r", "\r\n"),
        fc.array(fc.nat()),
        (messages, terminator, offsets) => {
          const bytes = Buffer.from(messages.map((message) => message + terminator).join(""));

          expect(splitAtOffsets(bytes, offsets).flatMap(createMessageReader())).toEqual(messages);
        }
      )
    );
  });

  it("returns nothing until the terminator arrives", () => {
    expect(createMessageReader()(Buffer.from("941"))).toEqual([]);
  });

  it("keeps a line feed inside a message", () => {
    expect(createMessageReader()(Buffer.from("AJOne\nTwo|\r\n"))).toEqual(["AJOne\nTwo|"]);
  });
});

describe("parseCheckInReply", () => {
  it("reads the borrower and the hold", () => {
    const message = `${REPLY_HEADER}AJGenetics|AAF2001|CYS1004|CTMAIN|DAअनन्या शर्मा|CV01|`;

    expect(parseCheckInReply(message)).toEqual({
      isAccepted: true,
      borrowerCard: "F2001",
      alertType: "01",
      holdCard: "S1004",
      holdName: "अनन्या शर्मा",
      destination: "MAIN",
      screenMessage: null,
    });
  });

  it("reads a refusal", () => {
    const message = "100NUY20270108    012500AOMAIN|ABNOPE|AQ|CV99|AFInvalid Item|";

    expect(parseCheckInReply(message)).toMatchObject({
      isAccepted: false,
      screenMessage: "Invalid Item",
    });
  });

  it("reads any screen message, and takes no field from inside the title", () => {
    const escapeValue = (value: string) => value.replaceAll("|", "&#124;");
    fc.assert(
      fc.property(textArbitrary, textArbitrary, (title, text) => {
        const fields = `AJ${escapeValue(`${title}|AAS1`)}|AF${escapeValue(`${text}|`)}|`;

        expect(parseCheckInReply(REPLY_HEADER + fields)).toMatchObject({
          borrowerCard: null,
          screenMessage: `${text}|`,
        });
      })
    );
  });

  it("rejects any message that is not a check-in reply", () => {
    fc.assert(
      fc.property(fc.constantFrom("", "941", "96", "98YYYYNN"), textArbitrary, (prefix, text) => {
        expect(() => parseCheckInReply(prefix + text)).toThrow(LibraryUnavailableError);
      })
    );
  });
});

describe("parseStatusTime", () => {
  it("reads the digits as library time", () => {
    const message = "98YYYYNN10000520270108    0125172.00AOMAIN|";

    expect(parseStatusTime(message, "Asia/Kolkata")).toEqual(new Date("2027-01-07T19:55:17Z"));
  });

  it("rejects another message", () => {
    expect(() => parseStatusTime("96AZFEF6", "Asia/Kolkata")).toThrow(LibraryUnavailableError);
  });
});

describe("formatCheckInRequest", () => {
  it("writes both times in library time", () => {
    expect(formatCheckInRequest(CHECK_IN)).toBe(
      "09N20270108    01250020270108    012500APMAIN|AOMAIN|AB0042|AC|"
    );
  });

  it("rejects a barcode with a delimiter at any index", () => {
    const delimiterArbitrary = fc.constantFrom("|", "\r", "\n");
    fc.assert(
      fc.property(fc.tuple(textArbitrary, delimiterArbitrary, textArbitrary), (parts) => {
        const request = { ...CHECK_IN, barcode: parts.join("") };

        expect(() => formatCheckInRequest(request)).toThrow("SIP2 field AB");
      })
    );
  });
});

describe("formatLoginRequest", () => {
  it("rejects a password with a delimiter, without quoting it", () => {
    expect(() => formatLoginRequest("desk", "pass|word", "MAIN")).toThrow(
      new Error('SIP2 field CO contains "|", CR or LF.')
    );
  });
});
