import { PermissionStatus, useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState } from "react-native";
import { logFailure } from "@/src/utils/app-error";
import { useDevice } from "./useDevice";

export function useCameraPermission() {
  const device = useDevice();
  const [permission, requestPermission, readPermission] = useCameraPermissions();

  // The user can change the permission in the system settings and then return to the app.
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") readPermission().catch(logFailure("getCameraPermissions"));
    });
    return () => subscription.remove();
  }, [readPermission]);

  return {
    /** All three are false until the permission has been read. */
    isGranted: permission?.status === PermissionStatus.GRANTED,
    isDenied: permission?.status === PermissionStatus.DENIED,
    isUndetermined: permission?.status === PermissionStatus.UNDETERMINED,
    requestPermission: () => requestPermission().catch(logFailure("requestCameraPermissions")),
    openSettings: () => device.openSettings().catch(logFailure("openSettings")),
  };
}
