import { setTimeout as sleep } from "node:timers/promises";
import { toLibraryDate } from "@lamplight/contracts";
import { subHours } from "date-fns/subHours";
import { CURSOR_LAG_MS } from "../connectors/library-system/catalogue";
import type { CatalogueState, HarvestProgress, Snapshot } from "../models/catalogue.model";
import { createDatabase, type Database } from "./database";
import type { CatalogueDependencies } from "./dependencies";
import { openIndexFile } from "./index-file";
import { saveCopies, saveTitles } from "./index-writer";
import { MAX_LIVE_CHANGES } from "./live-index";

const FULL_HARVEST_HOUR = 2;
// A batch import stamps its rows long before it commits them, so each update reads back this far.
const UPDATE_OVERLAP_MS = 5 * 60_000;
const TIMESTAMP_RESOLUTION_MS = 1000;

export interface Harvest {
  database: Database;
  progress: HarvestProgress;
}

function isFullHarvestDue({ clock, settings }: CatalogueDependencies, snapshot: Snapshot): boolean {
  const getHarvestDate = (instant: Date | number) =>
    toLibraryDate(subHours(instant, FULL_HARVEST_HOUR), settings.LIBRARY_TIME_ZONE);
  return getHarvestDate(clock.now()) !== getHarvestDate(snapshot.harvestedAtMs);
}

/**
 * A cursor lags the clock. Right after a bulk change it would select that whole change again in
 * every search, so this waits until the lag has passed it.
 */
async function getStartCursor({ library }: CatalogueDependencies): Promise<Date> {
  const cursor = await library.catalogue.getChangeCursor();
  if ((await library.catalogue.countChangedCopies(cursor)) <= MAX_LIVE_CHANGES / 2) return cursor;
  await sleep(CURSOR_LAG_MS + 2 * TIMESTAMP_RESOLUTION_MS);
  return library.catalogue.getChangeCursor();
}

/**
 * Resumes the checkpoint if there is one. Otherwise starts an update of the snapshot or, once a
 * night, a full harvest into an empty index, which is the only way to notice deletions.
 */
export async function openHarvest(
  dependencies: CatalogueDependencies,
  { snapshot, checkpoint }: CatalogueState
): Promise<Harvest> {
  if (checkpoint) {
    const database = await openIndexFile(dependencies, checkpoint.file);
    if (database) return { database, progress: checkpoint.progress };
  }

  const cursorMs = (await getStartCursor(dependencies)).getTime();
  const progress: HarvestProgress = { changedSinceMs: null, cursorMs, stage: "titles", afterId: 0 };
  if (snapshot && !isFullHarvestDue(dependencies, snapshot)) {
    const database = await openIndexFile(dependencies, snapshot.file);
    // The new cursor is the earlier one when the library system's clock was set back.
    const changedSinceMs = Math.min(snapshot.cursorMs, cursorMs) - UPDATE_OVERLAP_MS;
    if (database) return { database, progress: { ...progress, changedSinceMs } };
  }
  return { database: await createDatabase(), progress };
}

/** Reads the next batch into the harvest's database, and returns the new progress. */
export async function harvestBatch(
  { library }: CatalogueDependencies,
  { database, progress }: Harvest
): Promise<HarvestProgress> {
  const { stage, afterId, changedSinceMs } = progress;
  const request = {
    afterId,
    changedSince: changedSinceMs === null ? null : new Date(changedSinceMs),
  };
  const advanceProgress = (nextAfterId: number | null, nextStage: HarvestProgress["stage"]) =>
    nextAfterId === null
      ? { ...progress, stage: nextStage, afterId: 0 }
      : { ...progress, afterId: nextAfterId };

  if (stage === "titles") {
    const { rows, nextAfterId } = await library.catalogue.readTitleBatch(request);
    saveTitles(database, rows);
    return advanceProgress(nextAfterId, "copies");
  }
  const { rows, nextAfterId } = await library.catalogue.readCopyBatch(request);
  saveCopies(database, rows);
  return advanceProgress(nextAfterId, "done");
}
