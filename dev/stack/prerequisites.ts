import { createServer } from "node:net";
import { execa } from "execa";
import { listenOnLoopback } from "../network/listen";
import { DEV_PORTS } from "../project";

const REQUIRED_COMMANDS = [
  {
    command: "firebase",
    versionFlag: "--version",
    message: 'The Firebase CLI is not on PATH. Install it with "npm install -g firebase-tools".',
  },
  {
    command: "java",
    versionFlag: "-version",
    message: "Java is not on PATH. The Firestore emulator needs it: install JDK 21.",
  },
];

function checkNodeVersion(): void {
  const [major = 0, minor = 0] = process.versions.node.split(".").map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Node ${process.versions.node} is too old. Use Node 20.19 or later.`);
  }
}

export async function findBusyPort() {
  for (const [service, port] of Object.entries(DEV_PORTS)) {
    const listener = await listenOnLoopback(createServer(), port).catch(() => null);
    if (!listener) return { service, port };
    await listener.close();
  }
  return undefined;
}

/** Throws a one-line error for the first prerequisite that is not met. */
export async function checkPrerequisites(): Promise<void> {
  checkNodeVersion();
  const busyPort = await findBusyPort();
  if (busyPort) {
    const { port, service } = busyPort;
    throw new Error(`Port ${port} (${service}) is in use. Stop the program that holds it.`);
  }
  for (const { command, versionFlag, message } of REQUIRED_COMMANDS) {
    const { failed } = await execa(command, [versionFlag], { reject: false });
    if (failed) throw new Error(message);
  }
}
