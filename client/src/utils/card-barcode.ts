import type { BarcodeSymbology } from "@lamplight/contracts";
import JsBarcode from "jsbarcode";

const QUIET_ZONE_MODULES = 10;
/** The most modules, quiet zones included, that are each 1 px wide on a 320 px screen. */
const MAX_MODULE_COUNT = 288;

/** Each pattern matches only the text that a scanner reads back unchanged. */
const SYMBOLOGIES = {
  code128: { format: "CODE128", pattern: /^[ -~]+$/ },
  // The encoder converts to upper case, and Full ASCII scanners read "$/+%" as shift characters.
  code39: { format: "CODE39", pattern: /^[0-9A-Z. -]+$/ },
  // Scanners drop the letters A to D, which are start and stop characters, and reject short codes.
  codabar: { format: "codabar", pattern: /^[0-9$:/.+-]{4,}$/ },
};

interface LinearBarcode {
  format: string;
  /** The width in narrow bars, both quiet zones included. */
  moduleCount: number;
}

function countModules(text: string, format: string): number {
  const output: { encodings: { data: string }[] } = { encodings: [] };
  JsBarcode(output, text, { format });
  return output.encodings.reduce((sum, { data }) => sum + data.length, 2 * QUIET_ZONE_MODULES);
}

/**
 * Returns the library's `symbology`, or Code 128 if that cannot carry `cardNumber` at a scannable
 * size. Returns null if neither can.
 */
export function selectLinearBarcode(
  cardNumber: string,
  symbology: BarcodeSymbology
): LinearBarcode | null {
  for (const { format, pattern } of [SYMBOLOGIES[symbology], SYMBOLOGIES.code128]) {
    if (!pattern.test(cardNumber)) continue;
    const moduleCount = countModules(cardNumber, format);
    if (moduleCount <= MAX_MODULE_COUNT) return { format, moduleCount };
  }
  return null;
}

/** Returns the widest module that fits and is a whole number of device pixels, so edges are sharp. */
export function getModuleWidth(
  moduleCount: number,
  availableWidth: number,
  pixelRatio: number
): number {
  return Math.max(1, Math.floor((availableWidth * pixelRatio) / moduleCount)) / pixelRatio;
}
