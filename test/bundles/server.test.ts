import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { callables, FUNCTIONS_REGION } from "@lamplight/contracts";
import { SECRET_NAMES } from "@lamplight/server/config/settings";
import { execa } from "execa";
import { afterAll, describe, expect, it } from "vitest";
import { bundleServer, writeLockfile } from "../../server/scripts/bundle";

const BACKGROUND_FUNCTION_NAMES = ["syncCatalogue", "aggregateCirculation", "sendResetCode"];

const outputDirectory = await mkdtemp(join(tmpdir(), "lamplight-server-"));
afterAll(() => rm(outputDirectory, { recursive: true }));

const sourcePaths = await bundleServer(
  join(import.meta.dirname, "../../server/src/index.cts"),
  outputDirectory
);
await writeLockfile(outputDirectory);
await execa({ cwd: outputDirectory })`npm ci --prefer-offline --no-audit --no-fund`;

const runWithoutSettings = execa({
  cwd: outputDirectory,
  extendEnv: false,
  env: {
    PATH: process.env.PATH,
    GCLOUD_PROJECT: "demo-deploy",
    METADATA_SERVER_DETECTION: "none",
    FUNCTIONS_MANIFEST_OUTPUT_PATH: "manifest.json",
  },
});

describe("the production server bundle, installed outside the repository", async () => {
  // A deploy runs this program to list the functions.
  await runWithoutSettings`node_modules/.bin/firebase-functions`;
  const { endpoints } = JSON.parse(await readFile(join(outputDirectory, "manifest.json"), "utf8"));

  it("is built from server/, contracts/ and packages alone", () => {
    const rootDirectories = new Set(sourcePaths.map((path) => path.split("/")[0]));
    expect(rootDirectories).toEqual(new Set(["server", "contracts", "node_modules"]));
  });

  it("exports every callable, job and trigger", () => {
    const expectedNames = [...Object.keys(callables), ...BACKGROUND_FUNCTION_NAMES];
    expect(Object.keys(endpoints).sort()).toEqual(expectedNames.sort());
  });

  it("gives every function the region, the secrets and an instance limit", () => {
    for (const endpoint of Object.values(endpoints)) {
      expect(endpoint).toMatchObject({
        region: [FUNCTIONS_REGION],
        secretEnvironmentVariables: SECRET_NAMES.map((key) => ({ key })),
        maxInstances: expect.any(Number),
      });
    }
  });

  it("names a missing setting on its first request", async () => {
    const script = 'require("./index.js").signIn.run({ data: {} })';
    await expect(runWithoutSettings`node -e ${script}`).rejects.toThrow("KOHA_URL is missing");
  });
});
