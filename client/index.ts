import { FUNCTIONS_REGION } from "@lamplight/contracts";
import { registerRootComponent } from "expo";
import { initializeApp } from "firebase/app";
import { initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore/lite";
import { getFunctions } from "firebase/functions";
import { createApp } from "@/app/create-app";
import { nativeDevice } from "@/src/services/device/native-device";
import { createSecurePersistence } from "@/src/services/firebase/auth-persistence";
import { createFirebaseBackend } from "@/src/services/firebase/firebase-backend";
import { readFirebaseOptions } from "@/src/services/firebase/firebase-options";

const options = readFirebaseOptions();

const backend = createFirebaseBackend(() => {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence: createSecurePersistence() }),
    functions: getFunctions(app, FUNCTIONS_REGION),
    getFirestore: () => getFirestore(app),
  };
});

registerRootComponent(createApp({ backend, device: nativeDevice }));
