import { resolve } from "node:path";
import type { Environment } from "@lamplight/server/config/settings";
import { addCatalogueFile, seedSampleCollege } from "../college";
import { startKohaStandIn } from "../koha";
import { startScholarlyStandIn } from "../scholarly";
import { DEV_SETTINGS } from "../settings";
import { startSmsOutbox } from "../sms";

async function startSampleLibrary(cataloguePath: string | undefined) {
  const standIn = await startKohaStandIn();
  seedSampleCollege(standIn);
  if (cataloguePath) {
    const { titleCount, firstBarcode } = await addCatalogueFile(standIn, resolve(cataloguePath));
    console.log(
      `Added ${titleCount} titles from DEV_CATALOGUE, with barcodes from ${firstBarcode}.`
    );
  }
  return standIn;
}

/**
 * Starts the stand-ins in this process, and returns the server's settings for them. A setting in
 * `overrides` wins, and KOHA_URL there replaces the sample library altogether.
 */
export async function startStandIns(overrides: Environment): Promise<Environment> {
  const library = overrides.KOHA_URL ? null : await startSampleLibrary(overrides.DEV_CATALOGUE);
  const scholarly = await startScholarlyStandIn();
  const sms = await startSmsOutbox({
    onMessage: ({ to, message }) => console.log(`SMS to ${to}: ${message}`),
  });
  return {
    ...DEV_SETTINGS,
    ...library?.environment,
    ...scholarly.environment,
    ...sms.environment,
    ...overrides,
  };
}
