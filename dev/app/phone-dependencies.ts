import Constants from "expo-constants";
import type { AppDependencies } from "@/src/services/dependencies";
import { nativeDevice } from "@/src/services/device/native-device";
import { createSecurePersistence } from "@/src/services/firebase/auth-persistence";
import { createFirebaseBackend } from "@/src/services/firebase/firebase-backend";
import { createEmulatorClients } from "./emulator-clients";

/** The real device modules, with the emulators on the computer that served the bundle. */
export function createPhoneDependencies(): AppDependencies {
  const { hostname } = new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`);
  return {
    backend: createFirebaseBackend(() =>
      createEmulatorClients(hostname, createSecurePersistence())
    ),
    device: nativeDevice,
  };
}
