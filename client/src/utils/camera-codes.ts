import type { BarcodeType } from "expo-camera";

/** A code counts as a new scan once it has been out of view for this long. */
export const REPEAT_INTERVAL_MS = 3_000;

const EAN13_LENGTH = 13;
const ISBN_PREFIX = /^97[89]/;
const WEB_ADDRESS = /^(https?:|www\.)/i;
const CODABAR_FRAME = /^[A-D](.+)[A-D]$/;

/** "library" is a card number or a copy's barcode. */
export type CodeKind = "library" | "isbn";

export const BARCODE_TYPES: Record<CodeKind, BarcodeType[]> = {
  library: ["code128", "code39", "code93", "codabar", "itf14", "ean13", "qr"],
  isbn: ["ean13"],
};

/** Returns null for a barcode of the other kind, such as the ISBN beside a library's label. */
export function parseCameraCode(
  { type, data }: { type: string; data: string },
  kind: CodeKind
): string | null {
  // A QR code is either a card number that fits no linear barcode, or a publisher's link.
  if (WEB_ADDRESS.test(data)) return null;

  // iOS drops the leading zero of an EAN-13.
  const code = type === "ean13" ? data.padStart(EAN13_LENGTH, "0") : data.trim();
  const codeKind = type === "ean13" && ISBN_PREFIX.test(code) ? "isbn" : "library";
  if (codeKind !== kind) return null;

  // Codabar's start and stop letters are not part of the number.
  return type === "codabar" ? code.replace(CODABAR_FRAME, "$1") : code;
}

/** The camera reports a code for as long as it is in view. The filter passes the first report. */
export function createRepeatFilter(): (code: string, nowMs: number) => boolean {
  const lastSeenMsByCode = new Map<string, number>();
  return (code, nowMs) => {
    const lastSeenMs = lastSeenMsByCode.get(code) ?? -Infinity;
    lastSeenMsByCode.set(code, nowMs);
    return nowMs - lastSeenMs >= REPEAT_INTERVAL_MS;
  };
}
