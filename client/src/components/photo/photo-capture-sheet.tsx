import { CameraView, type CameraType } from "expo-camera";
import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useCameraPermission } from "@/src/hooks/useCameraPermission";
import { usePhotoCapture } from "@/src/hooks/usePhotoCapture";
import { Button } from "../ui/button";
import { IconButton } from "../ui/icon-button";
import { Notice } from "../ui/notice";
import { Sheet } from "../ui/sheet";
import { Text } from "../ui/text";

interface PhotoCaptureSheetProps {
  initialFacing: CameraType;
  /** Receives a square base64 JPEG that satisfies `photoSchema`. */
  onCapture(photo: string): void;
  onClose(): void;
}

/** The sheet is open, and holds the camera, for as long as it is mounted. */
export function PhotoCaptureSheet({ initialFacing, onCapture, onClose }: PhotoCaptureSheetProps) {
  const { isGranted, isDenied, requestPermission, openSettings } = useCameraPermission();
  const { cameraRef, takePhoto, choosePhoto, isPending, hasFailed } = usePhotoCapture(onCapture);
  const [facing, setFacing] = useState(initialFacing);
  const [cameraState, setCameraState] = useState<"starting" | "ready" | "failed">("starting");
  const canUseCamera = !isDenied && cameraState !== "failed";

  const requestPermissionOnOpen = useEffectEvent(requestPermission);
  useEffect(() => void requestPermissionOnOpen(), []);

  const cameraButtons = (
    <View className="flex-row items-center gap-3">
      <Button
        icon="camera"
        label="Take photo"
        busy={isPending}
        disabled={cameraState !== "ready"}
        onPress={takePhoto}
        className="flex-1"
      />
      <IconButton
        variant="outlined"
        icon="camera-reverse-outline"
        label="Switch camera"
        disabled={isPending}
        onPress={() => setFacing(facing === "front" ? "back" : "front")}
      />
    </View>
  );
  const fallbackButtons = (
    <>
      <Button icon="images-outline" label="Choose a photo" busy={isPending} onPress={choosePhoto} />
      <Button variant="text" label="Open settings" onPress={openSettings} />
    </>
  );

  return (
    <Sheet
      visible
      title="Card photo"
      onClose={onClose}
      footer={canUseCamera ? cameraButtons : fallbackButtons}
    >
      {hasFailed && <Notice tone="danger" message="That photo could not be used. Try again." />}
      {canUseCamera ? (
        <>
          <View className="aspect-square w-full max-w-96 self-center overflow-hidden rounded-2xl bg-night">
            {isGranted && (
              <CameraView
                ref={cameraRef}
                facing={facing}
                onCameraReady={() => setCameraState("ready")}
                onMountError={() => setCameraState("failed")}
                style={StyleSheet.absoluteFill}
              />
            )}
            <View className="m-2 flex-1 rounded-full border-2 border-lamp" />
          </View>
          <Text variant="detail" color="inkSoft" className="text-center">
            Keep the whole face inside the ring, in good light.
          </Text>
        </>
      ) : (
        <Notice
          tone="warning"
          title={isDenied ? "Camera access is off" : "The camera did not start"}
          message="Choose a photo from this phone, or allow the camera in settings."
        />
      )}
    </Sheet>
  );
}
