import { deleteCatalogueFilesExcept } from "../models/catalogue-file.model";
import {
  acquireSyncLease,
  getCatalogueState,
  releaseSyncLease,
  saveCatalogueState,
  type CatalogueState,
} from "../models/catalogue.model";
import type { Database } from "./database";
import type { CatalogueDependencies } from "./dependencies";
import { harvestBatch, openHarvest, type Harvest } from "./harvest";
import { saveIndexFile } from "./index-file";
import { createIndexReader } from "./index-reader";
import { compactIndex } from "./index-writer";

export const SYNC_INTERVAL_MINUTES = 5;
export const SYNC_TIMEOUT_SECONDS = 540;
// A run stops reading in time to save its checkpoint before the next run starts.
const READ_DURATION_MS = (SYNC_INTERVAL_MINUTES - 1) * 60_000;

/** Reads batches until the harvest is done, the time is used up or a request fails. */
async function continueHarvest(
  dependencies: CatalogueDependencies,
  { snapshot }: CatalogueState,
  harvest: Harvest
): Promise<void> {
  const { clock, logger } = dependencies;
  const deadlineMs = clock.now().getTime() + READ_DURATION_MS;
  const initialProgress = harvest.progress;
  try {
    while (harvest.progress.stage !== "done" && clock.now().getTime() < deadlineMs) {
      harvest.progress = await harvestBatch(dependencies, harvest);
    }
  } finally {
    const { database, progress } = harvest;
    if (progress.stage !== "done" && progress !== initialProgress) {
      const file = await saveIndexFile(dependencies, database);
      await saveCatalogueState(dependencies, { snapshot, checkpoint: { file, progress } });
      logger.info("Saved a catalogue harvest checkpoint.", { ...progress });
    }
  }
}

async function listUsedItemTypes({ library }: CatalogueDependencies, database: Database) {
  const usedCodes = createIndexReader(database).listItemTypeCodes();
  const itemTypes = await library.catalogue.listItemTypes();
  return itemTypes
    .filter(({ code }) => usedCodes.includes(code))
    .toSorted((first, second) => first.name.localeCompare(second.name));
}

async function publishHarvest(
  dependencies: CatalogueDependencies,
  state: CatalogueState,
  { database, progress }: Harvest
): Promise<void> {
  const { clock, logger } = dependencies;
  const isFullHarvest = progress.changedSinceMs === null;
  const baseSnapshot = isFullHarvest ? null : state.snapshot;
  const itemTypes = await listUsedItemTypes(dependencies, database);
  if (isFullHarvest) compactIndex(database);

  // An update that wrote no row keeps the file, so instances need not load it again.
  const isUnchanged = baseSnapshot && !state.checkpoint && database.changes(true) === 0;
  const file = isUnchanged ? baseSnapshot.file : await saveIndexFile(dependencies, database);
  const harvestedAtMs = baseSnapshot?.harvestedAtMs ?? clock.now().getTime();
  await saveCatalogueState(dependencies, {
    snapshot: { file, cursorMs: progress.cursorMs, harvestedAtMs, itemTypes },
    checkpoint: null,
  });
  if (isFullHarvest) logger.info("Finished a full catalogue harvest.", { ...file });
}

async function runSync(dependencies: CatalogueDependencies): Promise<void> {
  const state = await getCatalogueState(dependencies);
  // A replaced file is deleted one run later, when no instance can still be loading it.
  const usedFiles = [state.snapshot, state.checkpoint].flatMap((entry) => entry?.file ?? []);
  await deleteCatalogueFilesExcept(dependencies, usedFiles);

  const harvest = await openHarvest(dependencies, state);
  try {
    await continueHarvest(dependencies, state, harvest);
    if (harvest.progress.stage === "done") await publishHarvest(dependencies, state, harvest);
  } finally {
    harvest.database.close();
  }
}

/** The scheduled job that keeps the search snapshot in step with the library system. */
export async function syncCatalogue(dependencies: CatalogueDependencies): Promise<void> {
  if (!(await acquireSyncLease(dependencies, SYNC_TIMEOUT_SECONDS * 1000))) return;
  try {
    await runSync(dependencies);
  } finally {
    await releaseSyncLease(dependencies);
  }
}
