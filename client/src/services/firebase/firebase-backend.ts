import { roleSchema } from "@lamplight/contracts";
import { signInWithCustomToken, type Auth, type IdTokenResult } from "firebase/auth";
import type { Firestore } from "firebase/firestore/lite";
import { httpsCallable, type Functions } from "firebase/functions";
import { once } from "@/src/utils/once";
import type { Backend } from "../dependencies";
import { isRejectedTokenError, isRevokedUserError, mapFirebaseError } from "./firebase-errors";

export interface FirebaseClients {
  auth: Auth;
  functions: Functions;
  getFirestore(): Firestore;
}

/**
 * Returns a valid ID token, or null when nobody is signed in. Call it before each request: when a
 * token refresh fails on the network, the SDK sends the request without a token, and the server's
 * refusal would sign the user out.
 */
async function ensureIdToken(
  auth: Auth,
  { forceRefresh = false } = {}
): Promise<IdTokenResult | null> {
  await auth.authStateReady();
  try {
    return (await auth.currentUser?.getIdTokenResult(forceRefresh)) ?? null;
  } catch (error) {
    if (!isRevokedUserError(error)) throw error;
    await auth.signOut();
    return null;
  }
}

/** `createClients` runs at the first request, so that launch does not wait for the Firebase SDK. */
export function createFirebaseBackend(createClients: () => FirebaseClients): Backend {
  const getClients = once(createClients);

  async function runWithClients<Result>(operation: (clients: FirebaseClients) => Promise<Result>) {
    try {
      return await operation(getClients());
    } catch (error) {
      throw mapFirebaseError(error);
    }
  }

  return {
    call: (name, request) =>
      runWithClients(async ({ auth, functions }) => {
        const callable = httpsCallable(functions, name);
        await ensureIdToken(auth);
        try {
          return (await callable(request)).data;
        } catch (error) {
          if (!isRejectedTokenError(error)) throw error;
          await ensureIdToken(auth, { forceRefresh: true });
          return (await callable(request)).data;
        }
      }),

    signIn: (customToken) =>
      runWithClients(async ({ auth }) => {
        await signInWithCustomToken(auth, customToken);
      }),

    signOut: () => runWithClients(({ auth }) => auth.signOut()),

    getAuthUser: () =>
      runWithClients(async ({ auth }) => {
        const claims = (await ensureIdToken(auth))?.claims;
        return claims?.sub ? { userId: claims.sub, role: roleSchema.parse(claims.role) } : null;
      }),

    runFirestore: (operation) =>
      runWithClients(async ({ auth, getFirestore }) => {
        await ensureIdToken(auth);
        return operation(getFirestore());
      }),
  };
}
