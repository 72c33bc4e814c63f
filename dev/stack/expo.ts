import { join } from "node:path";
import { startProcess, type RunningProcess } from "./child-process";

export function startExpo(port: number, isLan: boolean): RunningProcess {
  return startProcess("expo", ["start", "--port", String(port), isLan ? "--lan" : "--localhost"], {
    directory: join(import.meta.dirname, ".."),
    environment: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    readyPattern: /Waiting on/,
    onLine: (line) => /error/i.test(line) && console.error(line),
  });
}

/** Metro builds a bundle on its first request, which would otherwise be the user's. */
export async function buildWebBundle(appUrl: string): Promise<void> {
  const page = await (await fetch(appUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!bundlePath) throw new Error(`The page at ${appUrl} has no script.`);

  const response = await fetch(new URL(bundlePath, appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the app: ${body}`);
}
