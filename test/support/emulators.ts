import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import getPort from "get-port";
import { getEmulatorEnvironment, startEmulators } from "../../dev/stack/emulators";

/**
 * Starts the Auth and Firestore emulators on free ports, unless the environment already names
 * running ones. Returns a function that stops them, as Vitest's and Playwright's global setup do.
 */
export default async function startTestEmulators(): Promise<() => Promise<void>> {
  if (process.env.FIRESTORE_EMULATOR_HOST && process.env.FIREBASE_AUTH_EMULATOR_HOST) {
    return () => Promise.resolve();
  }

  const directory = await mkdtemp(join(tmpdir(), "lamplight-emulators-"));
  const ports = { auth: await getPort(), firestore: await getPort() };
  const emulators = await startEmulators({ directory, ports });
  await emulators.ready;
  Object.assign(process.env, getEmulatorEnvironment(ports));

  return async () => {
    await emulators.stop();
    await rm(directory, { recursive: true });
  };
}
