import type { ItemType } from "@lamplight/contracts";
import { SNAPSHOT_FORMAT_VERSION } from "../catalogue/database";
import type { Services } from "../services";
import type { CatalogueFile } from "./catalogue-file.model";
import { getCollection } from "./collection";

const COLLECTION = "catalogue";

type Store = Pick<Services, "firestore" | "clock">;

/** A complete index. */
export interface Snapshot {
  file: CatalogueFile;
  /** The index has every change made before this time, by the library system's clock. */
  cursorMs: number;
  /** When the last full harvest ended, by our clock. */
  harvestedAtMs: number;
  itemTypes: ItemType[];
}

export interface HarvestProgress {
  /** Null for a full harvest. */
  changedSinceMs: number | null;
  /** The cursor from before the first batch, which the finished snapshot takes. */
  cursorMs: number;
  stage: "titles" | "copies" | "done";
  afterId: number;
}

/** An unfinished harvest. Searches never read it. */
export interface Checkpoint {
  file: CatalogueFile;
  progress: HarvestProgress;
}

export interface CatalogueState {
  snapshot: Snapshot | null;
  checkpoint: Checkpoint | null;
}

function getStateReference(store: Store) {
  return getCollection<CatalogueState & { formatVersion: number }>(store, COLLECTION).doc("state");
}

function getLeaseReference(store: Store) {
  return getCollection<{ expiresAtMs: number }>(store, COLLECTION).doc("lease");
}

/** A state that another format version wrote reads as empty. */
export async function getCatalogueState(store: Store): Promise<CatalogueState> {
  const document = (await getStateReference(store).get()).data();
  if (document?.formatVersion !== SNAPSHOT_FORMAT_VERSION)
    return { snapshot: null, checkpoint: null };
  return { snapshot: document.snapshot, checkpoint: document.checkpoint };
}

/** One write, so readers switch from one whole snapshot to the next. */
export async function saveCatalogueState(store: Store, state: CatalogueState): Promise<void> {
  await getStateReference(store).set({ ...state, formatVersion: SNAPSHOT_FORMAT_VERSION });
}

/** Returns false while another sync holds the lease. */
export function acquireSyncLease(store: Store, durationMs: number): Promise<boolean> {
  const reference = getLeaseReference(store);
  return store.firestore.runTransaction(async (transaction) => {
    const lease = (await transaction.get(reference)).data();
    const nowMs = store.clock.now().getTime();
    if (lease && lease.expiresAtMs > nowMs) return false;
    transaction.set(reference, { expiresAtMs: nowMs + durationMs });
    return true;
  });
}

export async function releaseSyncLease(store: Store): Promise<void> {
  await getLeaseReference(store).delete();
}
