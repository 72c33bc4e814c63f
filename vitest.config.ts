import { defineConfig } from "vitest/config";

const setupFiles = ["test/support/property-seed.ts"];

export default defineConfig({
  test: {
    silent: "passed-only",
    projects: [
      {
        test: {
          name: "unit",
          include: ["{contracts,server,dev}/**/*.test.ts"],
          exclude: ["**/node_modules/**", "dev/app/**"],
          setupFiles,
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: "server",
          include: ["test/{callables,contract,rules,support}/**/*.test.ts"],
          globalSetup: "test/support/emulators.ts",
          setupFiles,
          // The Firestore emulator can hold a contended lock for 30 s.
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: "bundles", include: ["test/bundles/*.test.ts"], testTimeout: 60_000 } },
    ],
  },
});
