import type { FirebaseOptions } from "firebase/app";

function requireSetting(name: string, value: string | undefined): string {
  if (!value) {
    throw new Error(`${name} is not set. Copy client/.env.example to client/.env and fill it in.`);
  }
  return value;
}

/** Expo inlines a variable only where it is written in full, so each name appears twice. */
export function readFirebaseOptions(): FirebaseOptions {
  return {
    apiKey: requireSetting(
      "EXPO_PUBLIC_FIREBASE_API_KEY",
      process.env.EXPO_PUBLIC_FIREBASE_API_KEY
    ),
    projectId: requireSetting(
      "EXPO_PUBLIC_FIREBASE_PROJECT_ID",
      process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID
    ),
    appId: requireSetting("EXPO_PUBLIC_FIREBASE_APP_ID", process.env.EXPO_PUBLIC_FIREBASE_APP_ID),
  };
}
