import { definePreference } from "@/src/services/preferences";
import { usePreference } from "./usePreference";

const scanCameraPreference = definePreference<boolean>("scanCamera", 1, true);

/** Whether staff screens show the camera. Staff with a handheld scanner turn it off. */
export function useScanCameraPreference() {
  return usePreference(scanCameraPreference);
}
