import { once } from "node:events";
import { existsSync } from "node:fs";
import type { AddressInfo } from "node:net";
import { fileURLToPath } from "node:url";
import type { BrowserContext } from "@playwright/test";
import express from "express";
import type { LaunchOptions } from "../../../dev/app/launch-options";
import { LOOPBACK_HOST } from "../../../dev/network/listen";
import type { TestBackend } from "../../support/backend";

const BUILD_DIRECTORY = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;

/** Serves the web build on a free port. */
export async function startWebServer() {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error("dev/dist is missing. Run `npm run build:web`.");

  const server = express()
    .use(express.static(BUILD_DIRECTORY, { maxAge: "1h" }))
    .listen(0, LOOPBACK_HOST);
  await once(server, "listening");
  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    close: () => server.close().closeAllConnections(),
  };
}

function getEmulatorPort(variableName: string): number {
  return Number(new URL(`http://${process.env[variableName]}`).port);
}

/** Points every page of `context` at `backend`. */
export async function connectToBackend(
  context: BrowserContext,
  backend: TestBackend,
  baseline?: LaunchOptions["baseline"]
) {
  const launchOptions: LaunchOptions = {
    projectId: backend.projectId,
    functionsPort: backend.functionsPort,
    authPort: getEmulatorPort("FIREBASE_AUTH_EMULATOR_HOST"),
    firestorePort: getEmulatorPort("FIRESTORE_EMULATOR_HOST"),
    baseline,
  };
  await context.addInitScript((options) => {
    globalThis.lamplightLaunchOptions = options;
  }, launchOptions);
}
