import type { CameraView } from "expo-camera";
import { useRef } from "react";
import { downscalePhoto, pickPhoto } from "@/src/services/device/photo";
import { useAction } from "./useAction";

/** Gets a photo from the camera or the picker, and passes it to `onCapture` as a base64 JPEG. */
export function usePhotoCapture(onCapture: (photo: string) => void) {
  const cameraRef = useRef<CameraView>(null);
  const { run, isPending, error } = useAction(async (getUri: () => Promise<string | undefined>) => {
    const uri = await getUri();
    if (uri) onCapture(await downscalePhoto(uri));
  });

  return {
    cameraRef,
    takePhoto: () => run(async () => (await cameraRef.current?.takePictureAsync())?.uri),
    choosePhoto: () => run(pickPhoto),
    isPending,
    hasFailed: error !== undefined,
  };
}
