import { existsSync } from "node:fs";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";
import type { BrowserContext } from "@playwright/test";
import express from "express";
import type { LaunchOptions } from "../../../dev/app/launch-options";
import { listenOnLoopback, LOOPBACK_HOST } from "../../../dev/network/listen";
import type { TestBackend } from "../../support/backend";

const BUILD_DIRECTORY = fileURLToPath(new URL("../../../dev/dist", import.meta.url));

export type WebServer = Awaited<ReturnType<typeof startWebServer>>;

/** Serves the web build on a free port. */
export async function startWebServer() {
  if (!existsSync(BUILD_DIRECTORY))
    throw new Error("dev/dist is missing. Run `npm run build:web`.");

  const app = express().use(express.static(BUILD_DIRECTORY, { maxAge: "1h" }));
  const { port, close } = await listenOnLoopback(createServer(app));
  return { url: `http://${LOOPBACK_HOST}:${port}`, close };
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
