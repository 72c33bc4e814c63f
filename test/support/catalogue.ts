import { getCatalogueState } from "@lamplight/server/models/catalogue.model";
import type { TestBackend } from "./backend";

/** A first harvest reads every record, and a real Koha gives about 400 a second. */
export const HARVEST_TIMEOUT_MS = 900_000;

/** Moves past the 2 s in which searches reuse their last view of the library system. */
export function expireSearchCache(backend: TestBackend): void {
  backend.clock.advance({ seconds: 2 });
}

/** Runs the scheduled sync until it has published a snapshot, and lets the next search see it. */
export async function harvestCatalogue(backend: TestBackend): Promise<void> {
  do {
    await backend.runJob("syncCatalogue");
  } while ((await getCatalogueState(backend.getServices())).checkpoint);
  backend.restartInstances();
}
