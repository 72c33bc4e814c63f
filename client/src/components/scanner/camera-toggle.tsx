import { useScanCameraPreference } from "@/src/hooks/useScanCameraPreference";
import { IconButton } from "../ui/icon-button";

/** A header action that sets `useScanCameraPreference`. */
export function CameraToggle() {
  const [isCameraShown, setIsCameraShown] = useScanCameraPreference();
  return (
    <IconButton
      variant="outlined"
      icon={isCameraShown ? "videocam" : "videocam-off-outline"}
      label={isCameraShown ? "Hide camera" : "Show camera"}
      onPress={() => setIsCameraShown(!isCameraShown)}
    />
  );
}
