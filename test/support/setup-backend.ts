import { afterAll, afterEach } from "vitest";
import { startTestBackend } from "./backend";

/** Starts one backend for a Vitest file: `const backend = await setUpBackend();`. */
export async function setUpBackend(options?: Parameters<typeof startTestBackend>[0]) {
  const backend = await startTestBackend(options);
  afterEach(() => {
    backend.clock.reset();
    backend.standIn?.reset();
    backend.sms.faults.clear();
  });
  afterAll(() => backend.close());
  return backend;
}
