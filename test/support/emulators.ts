import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { DEV_PROJECT_ID } from "../../dev/project";
import firebaseConfig from "../firebase.json" with { type: "json" };

const READY_MESSAGE = "All emulators ready";

/**
 * Starts the Auth and Firestore emulators, unless the environment already names running ones, and
 * returns a function that stops them. Vitest and Playwright both use this as their global setup.
 */
export default async function startEmulators(): Promise<() => Promise<void>> {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    return () => Promise.resolve();
  }

  const child = spawn(
    "firebase",
    ["emulators:start", "--only", "auth,firestore", "--project", DEV_PROJECT_ID],
    {
      cwd: fileURLToPath(new URL("..", import.meta.url)),
      // CI=true keeps the CLI from checking the internet for news and updates.
      env: { ...process.env, CI: "true", METADATA_SERVER_DETECTION: "none" },
      stdio: ["ignore", "pipe", "inherit"],
    }
  );
  await new Promise<void>((resolve, reject) => {
    let output = "";
    child.stdout.on("data", (chunk) => {
      output += chunk;
      if (output.includes(READY_MESSAGE)) resolve();
    });
    child.on("error", () => reject(new Error("The Firebase CLI (firebase) is not on PATH.")));
    child.on("exit", () => reject(new Error(`The Firebase emulators did not start:\n${output}`)));
  });

  const { auth, firestore } = firebaseConfig.emulators;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${auth.host}:${auth.port}`;
  process.env.FIRESTORE_EMULATOR_HOST = `${firestore.host}:${firestore.port}`;
  return async () => {
    child.kill("SIGINT");
    await once(child, "exit");
  };
}
