import { CameraView, type BarcodeScanningResult } from "expo-camera";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BARCODE_TYPES, type CodeKind } from "@/src/utils/camera-codes";
import { IconButton } from "../ui/icon-button";
import { Text } from "../ui/text";

interface ViewfinderProps {
  kind: CodeKind;
  onBarcodeScanned(result: BarcodeScanningResult): void;
}

/** The live picture with its aiming frame and torch. The camera runs for as long as it is mounted. */
export function Viewfinder({ kind, onBarcodeScanned }: ViewfinderProps) {
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <Text role="alert" variant="detail" color="onNight" className="px-6 text-center">
        The camera did not start. Type the number instead.
      </Text>
    );
  }
  return (
    <>
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={{ barcodeTypes: BARCODE_TYPES[kind] }}
        onBarcodeScanned={onBarcodeScanned}
        onMountError={() => setHasFailed(true)}
        style={StyleSheet.absoluteFill}
      />
      <View
        accessible
        role="img"
        aria-label="Camera view. Point it at a barcode."
        className="h-3/5 w-1/2 flex-row justify-between"
      >
        <View className="w-4 rounded-l-xl border-[3px] border-r-0 border-lamp" />
        <View className="w-4 rounded-r-xl border-[3px] border-l-0 border-lamp" />
      </View>
      <View className="absolute bottom-2 right-2">
        <IconButton
          variant={isTorchOn ? "filled" : "outlined"}
          icon={isTorchOn ? "flashlight" : "flashlight-outline"}
          label={isTorchOn ? "Turn torch off" : "Turn torch on"}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
}
