import type { Environment } from "@lamplight/server/config/settings";
import { test as baseTest, expect, type BrowserContext, type Page } from "@playwright/test";
import { LOOPBACK_HOST } from "../../../dev/network/listen";
import { startTestBackend, type TestBackend } from "../../support/backend";
import { connectToBackend, startWebServer, type WebServer } from "./web-app";

// Chromium logs every refused or offline request itself, however the app handles it.
const NETWORK_LOG_PREFIX = "Failed to load resource";

interface TestFixtures {
  /** Overrides of the server's settings: `test.use({ serverEnvironment: { ... } })`. */
  serverEnvironment: Environment;
  backend: TestBackend;
  /** Opens a page with its own storage, as a second phone. */
  openSecondPhone(): Promise<Page>;
}

function recordProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on("weberror", (webError) => problems.push(`Uncaught: ${webError.error().stack}`));
  context.on("console", (message) => {
    if (message.type() === "error" && !message.text().startsWith(NETWORK_LOG_PREFIX)) {
      problems.push(`console.error: ${message.text()}`);
    }
  });
  context.on("request", (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith("http") && hostname !== LOOPBACK_HOST) {
      problems.push(`Non-loopback request: ${request.url()}`);
    }
  });
  return problems;
}

/** Each test gets its own backend, and fails on a console error or a non-loopback request. */
export const test = baseTest.extend<TestFixtures, { webServer: WebServer }>({
  webServer: [
    async ({}, use) => {
      const webServer = await startWebServer();
      await use(webServer);
      await webServer.close();
    },
    { scope: "worker" },
  ],

  baseURL: ({ webServer }, use) => use(webServer.url),

  serverEnvironment: [{}, { option: true }],

  async backend({ serverEnvironment }, use) {
    const backend = await startTestBackend({ environment: serverEnvironment });
    await use(backend);
    await backend.close();
  },

  async context({ context, backend }, use) {
    const problems = recordProblems(context);
    await connectToBackend(context, backend);
    await use(context);
    expect(problems).toEqual([]);
  },

  async openSecondPhone({ browser, backend }, use) {
    const context = await browser.newContext();
    const problems = recordProblems(context);
    await connectToBackend(context, backend);
    await use(() => context.newPage());
    await context.close();
    expect(problems).toEqual([]);
  },
});

export { expect };
