import { joinDateTime } from "../library-time";

export const RESEND_REQUEST = "96AZFEF6\r";
const CHECKSUM_SUFFIX = /AY(\d)AZ([0-9A-F]{4})$/i;

/** The two's complement of the sum of the UTF-8 bytes, as four hexadecimal digits. */
function computeChecksum(text: string): string {
  const sum = Buffer.from(text).reduce((total, byte) => total + byte, 0);
  return (-sum & 0xffff).toString(16).toUpperCase().padStart(4, "0");
}

/** A checksum is optional per message. */
export function hasWrongChecksum(message: string): boolean {
  const checksum = CHECKSUM_SUFFIX.exec(message)?.[2];
  return checksum !== undefined && checksum.toUpperCase() !== computeChecksum(message.slice(0, -4));
}

/** Adds a sequence number and checksum to `reply` if `requestMessage` had them. */
export function appendChecksum(reply: string, requestMessage: string): string {
  const sequenceNumber = CHECKSUM_SUFFIX.exec(requestMessage)?.[1];
  if (sequenceNumber === undefined) return reply;
  const text = `${reply}AY${sequenceNumber}AZ`;
  return text + computeChecksum(text);
}

/** Nothing is escaped in SIP2: a `|` always ends the field. */
export function readField(variablePart: string, code: string): string {
  const field = variablePart.split("|").find((candidate) => candidate.startsWith(code));
  return field?.slice(code.length) ?? "";
}

/** Leaves out the fields whose value is null or undefined. */
export function formatFields(fields: Record<string, string | null | undefined>): string {
  return Object.entries(fields)
    .map(([code, value]) => (typeof value === "string" ? `${code}${value}|` : ""))
    .join("");
}

/** Formats a library date-time as "20270108    012500". */
export function formatSip2Time(dateTime: string): string {
  return dateTime.slice(0, 19).replace(/[-:]/g, "").replace("T", "    ");
}

export function parseSip2Time(text: string): string | undefined {
  const match = /^(\d{4})(\d\d)(\d\d).{4}(\d\d)(\d\d)(\d\d)$/.exec(text);
  return match ? joinDateTime(match.slice(1, 4).join("-"), match.slice(4).join(":")) : undefined;
}
