import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import type { Page } from "@playwright/test";
import { prepareZXingModule, readBarcodes } from "zxing-wasm/reader";

// Without wasmBinary, zxing-wasm downloads the decoder from a CDN.
const wasmFile = await readFile(
  createRequire(import.meta.url).resolve("zxing-wasm/reader/zxing_reader.wasm")
);
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(wasmFile).buffer } });

/** Decodes a screenshot with ZXing, which shares no code with the app's encoder. */
export async function decodeScreenshot(page: Page): Promise<{ format: string; text: string }[]> {
  const barcodes = await readBarcodes(await page.screenshot(), { maxNumberOfSymbols: 1 });
  return barcodes.map(({ format, text }) => ({
    format,
    // ZXing includes Codabar's start and stop characters, which are not data.
    text: format === "Codabar" ? text.slice(1, -1) : text,
  }));
}
