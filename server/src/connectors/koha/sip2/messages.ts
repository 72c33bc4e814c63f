import { StringDecoder } from "node:string_decoder";
import { tz } from "@date-fns/tz";
import { format } from "date-fns/format";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { LibraryUnavailableError } from "../../library-system/errors";

// The four spaces are SIP2's time zone field. Blank means the server's local time.
const TIME_FORMAT = "yyyyMMdd'    'HHmmss";
const DELIMITERS = /[|\r\n]/;
const CHECK_IN_REPLY = /^10(?<okFlag>[01])[YN][YNU][YN].{18}(?<fields>.*)$/s;
const STATUS_REPLY = /^98[YN]{6}\d{6}(?<time>.{18})/;

export const STATUS_REQUEST = "9900302.00";
export const LOGIN_ACCEPTED_REPLY = "941";

export interface CheckInReply {
  isAccepted: boolean;
  /** Null if the check-in ended no loan. Empty if the borrower has no card. */
  borrowerCard: string | null;
  alertType: string | null;
  holdCard: string | null;
  holdName: string | null;
  destination: string | null;
  screenMessage: string | null;
}

/** SIP2 has no escaping, so a delimiter in a value would address another item. */
function formatFields(fields: Record<string, string>): string {
  const formattedFields = Object.entries(fields).map(([fieldId, value]) => {
    if (DELIMITERS.test(value)) throw new Error(`SIP2 field ${fieldId} contains "|", CR or LF.`);
    return `${fieldId}${value}|`;
  });
  return formattedFields.join("");
}

function findField(fields: string, fieldId: string): string | null {
  const field = fields.split("|").find((candidate) => candidate.startsWith(fieldId));
  // Koha 24.05 writes a "|" inside a value as an HTML entity.
  return field?.slice(fieldId.length).replaceAll("&#124;", "|") ?? null;
}

export function formatLoginRequest(username: string, password: string, libraryId: string): string {
  return `9300${formatFields({ CN: username, CO: password, CP: libraryId })}`;
}

/** Koha computes the fine from `returnedAt`, and reads its digits as library time. */
export function formatCheckInRequest(request: {
  barcode: string;
  libraryId: string;
  returnedAt: Date;
  timeZone: string;
}): string {
  const { barcode, libraryId, returnedAt, timeZone } = request;
  const time = format(returnedAt, TIME_FORMAT, { in: tz(timeZone) });
  return `09N${time}${time}${formatFields({ AP: libraryId, AO: libraryId, AB: barcode, AC: "" })}`;
}

export function parseCheckInReply(message: string): CheckInReply {
  const { okFlag, fields } = CHECK_IN_REPLY.exec(message)?.groups ?? {};
  if (fields === undefined) throw new LibraryUnavailableError("SIP2 check-in reply is malformed.");
  return {
    isAccepted: okFlag === "1",
    borrowerCard: findField(fields, "AA"),
    alertType: findField(fields, "CV"),
    holdCard: findField(fields, "CY"),
    holdName: findField(fields, "DA"),
    destination: findField(fields, "CT"),
    screenMessage: findField(fields, "AF"),
  };
}

/** Returns the server's clock, with its digits read in `timeZone`. */
export function parseStatusTime(message: string, timeZone: string): Date {
  const digits = STATUS_REPLY.exec(message)?.groups?.time ?? "";
  const time = parse(digits, TIME_FORMAT, 0, { in: tz(timeZone) });
  if (!isValid(time)) throw new LibraryUnavailableError("SIP2 status reply is malformed.");
  return new Date(time.getTime());
}

/** Returns a function that takes the next chunk of a stream and returns the messages it completes. */
export function createMessageReader(): (chunk: Buffer) => string[] {
  const decoder = new StringDecoder("utf8");
  let partialMessage = "";
  return (chunk) => {
    const messages = (partialMessage + decoder.write(chunk)).split("\r");
    partialMessage = messages.pop() ?? "";
    // The terminator is CR or CRLF, by account. The LF can arrive in a later chunk than its CR.
    return messages.map((message) => message.replace(/^\n/, ""));
  };
}
