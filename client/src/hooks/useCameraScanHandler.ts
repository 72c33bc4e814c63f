import type { BarcodeScanningResult } from "expo-camera";
import { useCallback, useEffect, useRef, useState } from "react";
import { createRepeatFilter, parseCameraCode, type CodeKind } from "@/src/utils/camera-codes";

/** Returns a stable handler for CameraView that calls `onScan` once for each code held in view. */
export function useCameraScanHandler(kind: CodeKind, onScan: (code: string) => void) {
  const [isNewCode] = useState(createRepeatFilter);
  const onScanRef = useRef(onScan);
  useEffect(() => {
    onScanRef.current = onScan;
  }, [onScan]);

  return useCallback(
    (result: BarcodeScanningResult) => {
      const code = parseCameraCode(result, kind);
      if (code && isNewCode(code, Date.now())) onScanRef.current(code);
    },
    [kind, isNewCode]
  );
}
