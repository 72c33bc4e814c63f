import { useCameraPermissions } from "expo-camera";
import { useEffect } from "react";
import { AppState, Linking } from "react-native";

/** Asks for the camera on mount, and checks again when the user returns from the system settings. */
export function useCameraAccess() {
  const [permission, , refreshPermission] = useCameraPermissions({ request: true });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") void refreshPermission();
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return {
    isGranted: permission?.granted === true,
    isDenied: permission?.granted === false,
    openSettings: () => Linking.openSettings(),
  };
}
