import { useIsFocused } from "@react-navigation/native";
import { useWindowDimensions, View } from "react-native";
import { useCameraPermission } from "@/src/hooks/useCameraPermission";
import { useCameraScanHandler } from "@/src/hooks/useCameraScanHandler";
import type { CodeKind } from "@/src/utils/camera-codes";
import { Button } from "../ui/button";
import { Icon } from "../ui/icon";
import { Text } from "../ui/text";
import { Viewfinder } from "./viewfinder";

/** The camera's share of the window's height. */
const HEIGHT_RATIOS = { compact: 0.125, large: 0.3 };

interface ScanCameraProps {
  /** Gets each code once, however long it stays in view. */
  onScan(code: string): void;
  kind?: CodeKind;
  size?: keyof typeof HEIGHT_RATIOS;
  /** Also releases the camera, which only one view can use at a time. */
  disabled?: boolean;
}

interface PermissionPromptProps {
  message: string;
  actionLabel: string;
  onPress(): void;
}

function PermissionPrompt({ message, actionLabel, onPress }: PermissionPromptProps) {
  return (
    <View className="flex-row items-center gap-1 rounded-xl bg-brandWash py-1 pl-3.5 pr-1">
      <Text variant="detail" className="flex-1">
        {message}
      </Text>
      <Button variant="text" label={actionLabel} onPress={onPress} className="max-w-[50%]" />
    </View>
  );
}

/** Scans barcodes continuously while its screen is in front. */
export function ScanCamera({
  onScan,
  kind = "library",
  size = "compact",
  disabled = false,
}: ScanCameraProps) {
  const { height: windowHeight } = useWindowDimensions();
  const permission = useCameraPermission();
  const handleBarcodeScanned = useCameraScanHandler(kind, onScan);
  const isActive = useIsFocused() && !disabled;

  if (permission.isDenied) {
    return (
      <PermissionPrompt
        message="No camera access. Type the number."
        actionLabel="Open settings"
        onPress={permission.openSettings}
      />
    );
  }
  if (permission.isUndetermined) {
    return (
      <PermissionPrompt
        message="Scan barcodes with this phone."
        actionLabel="Allow camera"
        onPress={permission.requestPermission}
      />
    );
  }
  return (
    <View
      style={{ height: Math.round(windowHeight * HEIGHT_RATIOS[size]) }}
      className="items-center justify-center overflow-hidden rounded-2xl bg-night"
    >
      {permission.isGranted && isActive ? (
        <Viewfinder kind={kind} onBarcodeScanned={handleBarcodeScanned} />
      ) : (
        <Icon name="videocam-off-outline" size={28} color="onNightSoft" />
      )}
    </View>
  );
}
