/** A "demo-" project needs no account, and the Firebase SDKs never contact Google for it. */
export const DEV_PROJECT_ID = "demo-lamplight";
