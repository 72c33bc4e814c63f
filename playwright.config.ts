import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "./test/browser/support/chromium";

export default defineConfig({
  testDir: "test/browser",
  testMatch: "*.spec.ts",
  globalSetup: "./test/support/emulators.ts",
  forbidOnly: Boolean(process.env.CI),
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    actionTimeout: 20_000,
    contextOptions: { reducedMotion: "reduce" },
    launchOptions: getChromiumLaunchOptions(),
    screenshot: "only-on-failure",
  },
});
