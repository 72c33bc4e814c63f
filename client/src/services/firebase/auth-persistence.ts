import { getReactNativePersistence, type Persistence } from "firebase/auth";
import { secureStorage } from "../device/secure-storage";

/** Keeps Firebase Auth's tokens in the iOS Keychain or the Android Keystore. */
export function createSecurePersistence(): Persistence {
  return getReactNativePersistence(secureStorage);
}
