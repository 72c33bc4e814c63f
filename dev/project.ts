/** A "demo-" project needs no account, and the Firebase SDKs never contact Google for it. */
export const DEV_PROJECT_ID = "demo-lamplight";

export const DEV_PORTS = { app: 8081, auth: 9099, firestore: 8080, functions: 5001 };
