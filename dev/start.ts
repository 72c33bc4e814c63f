import { join } from "node:path";
import { parseArgs } from "node:util";
import { FUNCTIONS_REGION, type CallableName } from "@lamplight/contracts";
import { createFirebaseServices } from "@lamplight/server/services";
import { bundleServer } from "../server/scripts/bundle";
import { seedAppData } from "./college/app-data";
import { LOOPBACK_HOST } from "./network/listen";
import { DEV_PORTS, DEV_PROJECT_ID } from "./project";
import type { RunningProcess } from "./stack/child-process";
import { getEmulatorEnvironment, startEmulators } from "./stack/emulators";
import { buildWebBundle, startExpo } from "./stack/expo";
import { repeatJobs, runJobs } from "./stack/jobs";
import { checkPrerequisites } from "./stack/prerequisites";
import { startStandIns } from "./stack/stand-ins";
import { printSummary } from "./stack/summary";

const { app: APP_PORT, ...EMULATOR_PORTS } = DEV_PORTS;
const EMULATOR_DIRECTORY = join(import.meta.dirname, ".firebase");
const CORE_CALLABLES: CallableName[] = [
  "signIn",
  "getMember",
  "getLoans",
  "searchCatalogue",
  "getBiblio",
  "checkScan",
  "issueItem",
  "returnItem",
];

const runningProcesses: RunningProcess[] = [];
let isStopping = false;

async function stopAndExit(failure?: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  if (failure) console.error(failure);
  await Promise.all(runningProcesses.map((running) => running.stop()));
  process.exit(failure ? 1 : 0);
}

function superviseProcess(running: RunningProcess): Promise<void> {
  runningProcesses.push(running);
  void running.exited.then(stopAndExit);
  return running.ready;
}

/** The emulator starts a callable's process on its first request, which takes about a second. */
async function warmCallables(): Promise<void> {
  const origin = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.functions}`;
  for (const name of CORE_CALLABLES) {
    await fetch(`${origin}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}/${name}`, { method: "OPTIONS" });
  }
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { lan: { type: "boolean", default: false } } });
  await checkPrerequisites();
  Object.assign(process.env, getEmulatorEnvironment(EMULATOR_PORTS));
  const environment = await startStandIns(process.env);
  const services = createFirebaseServices(environment);

  console.log("Starting the Firebase emulators and Expo. The first start takes about a minute.");
  await bundleServer(
    join(import.meta.dirname, "functions/index.cts"),
    join(EMULATOR_DIRECTORY, "functions")
  );
  const emulators = await startEmulators({
    directory: EMULATOR_DIRECTORY,
    ports: EMULATOR_PORTS,
    host: values.lan ? "0.0.0.0" : LOOPBACK_HOST,
    environment,
    onLine: (line) => /"severity":"(WARNING|ERROR)"|Error:/.test(line) && console.error(line),
  });

  async function prepareServer() {
    await superviseProcess(emulators);
    await warmCallables();
    // The first harvest of a real Koha takes minutes, so it is left to `repeatJobs`.
    if (process.env.KOHA_URL) return;
    await Promise.all([runJobs(services), seedAppData(services)]);
  }
  async function prepareApp() {
    await superviseProcess(startExpo(APP_PORT, values.lan));
    await buildWebBundle(`http://localhost:${APP_PORT}`);
  }
  await Promise.all([prepareServer(), prepareApp()]);

  printSummary({ appPort: APP_PORT, isLan: values.lan, kohaUrl: process.env.KOHA_URL });
  await repeatJobs(services);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => stopAndExit());

await startDevelopment().catch((error: Error) => stopAndExit(error.message));
