import { getCatalogueState, type Snapshot } from "../models/catalogue.model";
import { Refusal } from "../refusal";
import type { Database } from "./database";
import type { CatalogueDependencies } from "./dependencies";
import { openIndexFile } from "./index-file";
import { createIndexReader, type IndexReader } from "./index-reader";
import { replaceHeldCopies, saveCopies } from "./index-writer";

/** The most changed copies that a search waits for. More are left to the scheduled sync. */
export const MAX_LIVE_CHANGES = 200;
const REFRESH_INTERVAL_MS = 2000;

/** A snapshot in this instance's memory, with the later changes to copies and holds applied. */
export interface LiveIndex {
  snapshot: Snapshot;
  database: Database;
  reader: IndexReader;
  cursor: Date;
  heldItemIds: Set<number>;
  /** The changes since `cursor` were too many to apply. */
  hasStaleCopies: boolean;
}

/**
 * Returns a function that gives the up-to-date index. A later call may close that index, so a
 * caller must finish reading its database before it awaits anything else.
 */
export function createLiveIndexProvider(dependencies: CatalogueDependencies) {
  const { clock, library } = dependencies;
  let loadedIndex: LiveIndex | undefined;
  let lastRefresh: { promise: Promise<LiveIndex>; startedAtMs: number } | undefined;
  let isRefreshing = false;

  async function loadSnapshot(snapshot: Snapshot | null): Promise<LiveIndex> {
    // Closing first keeps one index in memory instead of two.
    loadedIndex?.database.close();
    loadedIndex = undefined;
    const database = snapshot && (await openIndexFile(dependencies, snapshot.file));
    if (!snapshot || !database) {
      // The library system was not asked, so the next search need not share this outcome.
      lastRefresh = undefined;
      throw new Refusal(
        "CATALOGUE_PREPARING",
        "The catalogue is being prepared. Try again in a few minutes."
      );
    }
    loadedIndex = {
      snapshot,
      database,
      reader: createIndexReader(database),
      cursor: new Date(snapshot.cursorMs),
      heldItemIds: new Set(),
      hasStaleCopies: false,
    };
    return loadedIndex;
  }

  async function applyCopyChanges(index: LiveIndex): Promise<void> {
    const { copies, cursor } = await library.catalogue.getCopyChanges(
      index.cursor,
      MAX_LIVE_CHANGES
    );
    index.hasStaleCopies = copies === null;
    if (copies === null) return;
    saveCopies(index.database, copies);
    index.cursor = cursor;
  }

  async function applyHolds(index: LiveIndex): Promise<void> {
    const heldItemIds = await library.catalogue.listHeldItemIds();
    replaceHeldCopies(index.database, heldItemIds);
    index.heldItemIds = new Set(heldItemIds);
  }

  async function applyChanges(index: LiveIndex): Promise<void> {
    const updates = [applyCopyChanges(index), applyHolds(index)];
    // Both must end before a failure is thrown, or the other would outlive the reply.
    await Promise.allSettled(updates);
    await Promise.all(updates);
  }

  async function refreshIndex(): Promise<LiveIndex> {
    const { snapshot } = await getCatalogueState(dependencies);
    let index =
      loadedIndex && loadedIndex.snapshot.file.fileId === snapshot?.file.fileId
        ? loadedIndex
        : await loadSnapshot(snapshot);
    await applyChanges(index);
    // A stock-take touches copies without altering them, so the sync moves only the cursor.
    if (index.hasStaleCopies && snapshot && snapshot.cursorMs > index.cursor.getTime()) {
      index = await loadSnapshot(snapshot);
      await applyChanges(index);
    }
    return index;
  }

  /** Searches share a refresh, and its failure too, so their number does not reach the library. */
  return function getLiveIndex(): Promise<LiveIndex> {
    const nowMs = clock.now().getTime();
    if (lastRefresh) {
      // The absolute value covers a clock that was set back.
      const ageMs = Math.abs(nowMs - lastRefresh.startedAtMs);
      if (isRefreshing || ageMs < REFRESH_INTERVAL_MS) return lastRefresh.promise;
    }
    isRefreshing = true;
    const promise = refreshIndex().finally(() => (isRefreshing = false));
    lastRefresh = { promise, startedAtMs: nowMs };
    return promise;
  };
}
