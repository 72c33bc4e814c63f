import { existsSync } from "node:fs";
import { join } from "node:path";
import { systemClock } from "../src/clock";
import { parseEnvironment } from "../src/config/settings";
import {
  diagnoseKoha,
  diagnosticSettingsSchema,
  MANUAL_CHECKS,
} from "../src/connectors/koha/diagnostics";

const SETTINGS_FILE_NAMES = [".env", ".secret.local"];

async function checkKoha(): Promise<boolean> {
  const settingsPaths = SETTINGS_FILE_NAMES.map((name) => join(import.meta.dirname, "..", name));
  for (const path of settingsPaths.filter(existsSync)) process.loadEnvFile(path);

  const settings = parseEnvironment(diagnosticSettingsSchema, process.env);
  const findings = await diagnoseKoha(settings, systemClock);
  for (const { subject, hasPassed, detail } of findings) {
    console.log(`${hasPassed ? "OK     " : "PROBLEM"} ${subject}: ${detail}`);
  }

  console.log("\nThis check cannot see the following. Confirm each in Koha's administration:");
  for (const manualCheck of MANUAL_CHECKS) console.log(`- ${manualCheck}`);
  return findings.every((finding) => finding.hasPassed);
}

try {
  process.exitCode = (await checkKoha()) ? 0 : 1;
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
