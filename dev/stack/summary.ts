import { networkInterfaces } from "node:os";
import accounts from "../accounts.json" with { type: "json" };

interface SummaryOptions {
  appPort: number;
  isLan: boolean;
  /** The address of the user's own Koha, when it replaces the sample library. */
  kohaUrl: string | undefined;
}

function listLanAddresses(): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address);
}

export function printSummary({ appPort, isLan, kohaUrl }: SummaryOptions): void {
  console.log(`\nLamplight is ready: http://localhost:${appPort}`);
  if (isLan) {
    for (const address of listLanAddresses())
      console.log(`In Expo Go: exp://${address}:${appPort}`);
  }

  if (kohaUrl) {
    console.log(`\nThe library system is ${kohaUrl}. Sign in with one of its records.`);
  } else {
    console.log("\nSample logins (dev/README.md has barcodes to try):");
    for (const { label, role, identifier, pin } of accounts) {
      console.log(`  ${label.padEnd(26)} ${role.padEnd(8)} ${identifier.padEnd(12)} PIN ${pin}`);
    }
  }
  console.log("\nText messages are printed here. Press Ctrl-C to stop.\n");
}
