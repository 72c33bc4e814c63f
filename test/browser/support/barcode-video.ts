import { readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { prepareZXingModule, writeBarcode } from "zxing-wasm/writer";

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const BAR_WIDTH = 3;
const WHITE = 255;
const NEUTRAL_CHROMA = 128;

type BarcodeFormat = "Code128" | "EAN13";

/** Returns the luminance of each of the symbol's modules, left to right. */
async function encodeSymbol(code: string, format: BarcodeFormat): Promise<number[]> {
  // Without wasmBinary, the library downloads its encoder from a CDN.
  const wasmPath = createRequire(import.meta.url).resolve("zxing-wasm/writer/zxing_writer.wasm");
  prepareZXingModule({
    overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer },
  });
  const { symbol } = await writeBarcode(code, { format });
  return [...symbol.data.subarray(0, symbol.width)];
}

/** Writes a one-frame Y4M video of `code`, which Chromium can play as its camera. */
export async function writeBarcodeVideo(
  code: string,
  filePath: string,
  format: BarcodeFormat = "Code128"
): Promise<void> {
  const modules = await encodeSymbol(code, format);
  const bars = Buffer.concat(modules.map((luminance) => Buffer.alloc(BAR_WIDTH, luminance)));
  const row = Buffer.alloc(FRAME_WIDTH, WHITE);
  bars.copy(row, Math.floor((FRAME_WIDTH - bars.length) / 2));

  const pixelCount = FRAME_WIDTH * FRAME_HEIGHT;
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const luminancePlane = Buffer.alloc(pixelCount, row);
  const chromaPlanes = Buffer.alloc(pixelCount / 2, NEUTRAL_CHROMA);
  await writeFile(filePath, Buffer.concat([Buffer.from(header), luminancePlane, chromaPlanes]));
}
