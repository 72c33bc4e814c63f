import { FUNCTIONS_REGION } from "@lamplight/contracts";
import { initializeApp } from "firebase/app";
import { connectAuthEmulator, initializeAuth, type Persistence } from "firebase/auth";
import { connectFirestoreEmulator, getFirestore } from "firebase/firestore/lite";
import { connectFunctionsEmulator, getFunctions } from "firebase/functions";
import type { FirebaseClients } from "@/src/services/firebase/firebase-backend";
import { once } from "@/src/utils/once";
import { getLaunchOptions } from "./launch-options";

export function createEmulatorClients(host: string, persistence: Persistence): FirebaseClients {
  const { projectId, functionsPort, authPort, firestorePort } = getLaunchOptions();
  const app = initializeApp({ projectId, apiKey: "demo-api-key" });

  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });

  const functions = getFunctions(app, FUNCTIONS_REGION);
  connectFunctionsEmulator(functions, host, functionsPort);

  return {
    auth,
    functions,
    getFirestore: once(() => {
      const firestore = getFirestore(app);
      connectFirestoreEmulator(firestore, host, firestorePort);
      return firestore;
    }),
  };
}
