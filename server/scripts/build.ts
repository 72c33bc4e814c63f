import { existsSync } from "node:fs";
import { copyFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { bundleServer, writeLockfile } from "./bundle";

const serverDirectory = join(import.meta.dirname, "..");
const outputDirectory = join(serverDirectory, "dist");
const settingsPath = join(serverDirectory, ".env");

await rm(outputDirectory, { recursive: true, force: true });
await bundleServer(join(serverDirectory, "src/index.cts"), outputDirectory);
await writeLockfile(outputDirectory);
// The Firebase CLI reads .env from the directory that it deploys.
if (existsSync(settingsPath)) await copyFile(settingsPath, join(outputDirectory, ".env"));
