import "./browser.css";
import { Asset } from "expo-asset";
import { browserLocalPersistence } from "firebase/auth";
import lampSound from "@/assets/lamp.wav";
import type { AppDependencies, Device } from "@/src/services/dependencies";
import { createFirebaseBackend } from "@/src/services/firebase/firebase-backend";
import { createEmulatorClients } from "../emulator-clients";
import { installBarcodeDetector } from "./barcode-detector";
import { BrowserDatePicker } from "./browser-date-picker";

async function playLampSound(): Promise<void> {
  try {
    await new Audio(Asset.fromModule(lampSound).uri).play();
  } catch (error) {
    // A browser refuses audio before the first user gesture, like a phone on silent.
    if (!(error instanceof DOMException && error.name === "NotAllowedError")) throw error;
  }
}

/** A browser has no native animation driver. react-native-web warns, then animates in JavaScript. */
function ignoreNativeDriverWarning(): void {
  const logWarning = console.warn;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith("Animated: `useNativeDriver`")) logWarning(message, ...details);
  };
}

const browserDevice: Device = {
  DatePicker: BrowserDatePicker,
  openSettings: async () => alert("Allow the camera in the browser's site settings."),
  playLampSound,
  // A page cannot set the display's brightness.
  raiseBrightness: async () => undefined,
  restoreBrightness: async () => undefined,
};

/** Stand-ins for the phone-only modules. localStorage replaces the secure store. */
export function createBrowserDependencies(): AppDependencies {
  installBarcodeDetector();
  ignoreNativeDriverWarning();
  return {
    backend: createFirebaseBackend(() =>
      createEmulatorClients(location.hostname, browserLocalPersistence)
    ),
    device: browserDevice,
  };
}
