import { mkdir, mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { execa } from "execa";
import { afterAll, describe, expect, it } from "vitest";
import { DEV_PROJECT_ID } from "../../dev/project";

const outputDirectory = await mkdtemp(join(tmpdir(), "lamplight-app-"));
afterAll(() => rm(outputDirectory, { recursive: true }));

// Metro caches inlined EXPO_PUBLIC_ values, so a real build must not share this cache.
const cacheDirectory = join(tmpdir(), "lamplight-export-cache");
await mkdir(cacheDirectory, { recursive: true });

// --no-bytecode: React Native ships no Hermes compiler for Linux on Arm.
await execa({
  cwd: join(import.meta.dirname, "../../client"),
  preferLocal: true,
  env: {
    TMPDIR: cacheDirectory,
    NODE_ENV: "production",
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    EXPO_PUBLIC_FIREBASE_API_KEY: "example-key",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "example-project",
    EXPO_PUBLIC_FIREBASE_APP_ID: "example-app",
  },
})`expo export --platform ios --platform android --source-maps --no-bytecode --output-dir ${outputDirectory}`;

function readOutputFile(path: string): Promise<string> {
  return readFile(join(outputDirectory, path), "utf8");
}

describe.each(["ios", "android"])("the production %s bundle", async (platform) => {
  const metadata = JSON.parse(await readOutputFile("metadata.json"));
  const bundlePath = metadata.fileMetadata[platform].bundle;

  it("is built from client/, contracts/ and packages alone", async () => {
    const sourceMap: { sources: string[] } = JSON.parse(await readOutputFile(`${bundlePath}.map`));
    const rootDirectories = sourceMap.sources.flatMap(
      (source) => /^\/([^/]+)\//.exec(source)?.[1] ?? []
    );
    expect(new Set(rootDirectories)).toEqual(new Set(["client", "contracts", "node_modules"]));
  });

  it("does not name the development project", async () => {
    expect((await readOutputFile(bundlePath)).includes(DEV_PROJECT_ID)).toBe(false);
  });
});
