import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "esbuild";
import serverPackage from "../package.json" with { type: "json" };

// Cloud Functions must be able to load the Firebase SDKs itself, and SQLite loads a .wasm file.
const EXTERNAL_PACKAGES = [
  "firebase-admin",
  "firebase-functions",
  "@sqlite.org/sqlite-wasm",
] as const;

/** Writes a Cloud Functions source directory that installs without this repository's workspaces. */
export async function bundleServer(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, "index.js"),
    bundle: true,
    platform: "node",
    format: "cjs",
    target: "node20",
    external: [...EXTERNAL_PACKAGES],
  });

  const manifest = {
    name: "lamplight-functions",
    private: true,
    main: "index.js",
    engines: { node: "24" },
    dependencies: Object.fromEntries(
      EXTERNAL_PACKAGES.map((name) => [name, serverPackage.dependencies[name]])
    ),
  };
  await writeFile(join(outputDirectory, "package.json"), JSON.stringify(manifest, null, 2));
}
