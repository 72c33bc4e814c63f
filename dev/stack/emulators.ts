import { copyFile, mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LOOPBACK_HOST } from "../network/listen";
import { DEV_PROJECT_ID } from "../project";
import { startProcess, type RunningProcess } from "./child-process";

export const FIRESTORE_RULES_URL = new URL("../../server/firestore.rules", import.meta.url);

export interface EmulatorPorts {
  auth: number;
  firestore: number;
  /** With this port, the emulator serves the bundle in `<directory>/functions`. */
  functions?: number;
}

interface EmulatorOptions {
  /** Receives the configuration and the emulators' log files. */
  directory: string;
  ports: EmulatorPorts;
  host?: string;
  environment?: Record<string, string | undefined>;
  onLine?: (line: string) => void;
}

/** The variables that point firebase-admin at the emulators, and at nothing else. */
export function getEmulatorEnvironment(ports: EmulatorPorts) {
  return {
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    METADATA_SERVER_DETECTION: "none",
  };
}

export async function startEmulators(options: EmulatorOptions): Promise<RunningProcess> {
  const { directory, ports, host = LOOPBACK_HOST } = options;
  const config = {
    firestore: { rules: "firestore.rules" },
    functions: ports.functions && { source: "functions" },
    emulators: {
      ...Object.fromEntries(Object.entries(ports).map(([name, port]) => [name, { host, port }])),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, "firebase.json"), JSON.stringify(config, null, 2));
  // The Firebase CLI refuses a rules file outside the directory of its configuration.
  await copyFile(FIRESTORE_RULES_URL, join(directory, config.firestore.rules));

  const names = Object.keys(ports).join(",");
  return startProcess(
    "firebase",
    ["emulators:start", "--only", names, "--project", DEV_PROJECT_ID],
    {
      directory,
      environment: {
        ...options.environment,
        METADATA_SERVER_DETECTION: "none",
        NO_UPDATE_NOTIFIER: "1",
        // The default of 10 s is too short while Metro builds on a small machine.
        FUNCTIONS_DISCOVERY_TIMEOUT: "120",
      },
      readyPattern: /All emulators ready/,
      onLine: options.onLine,
    }
  );
}
