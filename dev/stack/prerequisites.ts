import { createServer } from "node:net";
import { execa } from "execa";
import { listenOnLoopback } from "../network/listen";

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

async function checkPortIsFree(service: string, port: number): Promise<void> {
  try {
    const listener = await listenOnLoopback(createServer(), port);
    await listener.close();
  } catch {
    throw new Error(`Port ${port} (${service}) is in use. Stop the program that holds it.`);
  }
}

/** Throws a one-line error for the first prerequisite that is not met. */
export async function checkPrerequisites(ports: Record<string, number>): Promise<void> {
  checkNodeVersion();
  for (const [service, port] of Object.entries(ports)) await checkPortIsFree(service, port);
  for (const { command, versionFlag, message } of REQUIRED_COMMANDS) {
    const { failed } = await execa(command, [versionFlag], { reject: false });
    if (failed) throw new Error(message);
  }
}
