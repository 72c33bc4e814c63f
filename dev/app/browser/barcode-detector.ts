import { BarcodeDetector, prepareZXingModule } from "barcode-detector/ponyfill";
import { Asset } from "expo-asset";
import decoderWasm from "zxing-wasm/reader/zxing_reader.wasm";
import { once } from "@/src/utils/once";

/** Without a global BarcodeDetector, expo-camera downloads its decoder from a CDN. */
export function installBarcodeDetector(): void {
  Object.defineProperty(globalThis, "BarcodeDetector", {
    configurable: true,
    get: once(() => {
      prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderWasm).uri } });
      return BarcodeDetector;
    }),
  });
}
