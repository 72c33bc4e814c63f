import type { KohaDatabase } from "../database/database";
import type { HoldRow, ItemRow } from "../database/rows";
import { LIBRARY } from "../database/settings";
import { addDays } from "../library-time";

export type NewHold = Pick<HoldRow, "patron_id" | "biblio_id"> & Partial<HoldRow>;

/** The title's holds that have no copy waiting, first in line first. */
function listQueuedHolds(database: KohaDatabase, biblioId: number): HoldRow[] {
  return database.holds
    .findAllBy("biblio_id", biblioId)
    .filter((hold) => hold.status === null)
    .sort((left, right) => left.priority - right.priority);
}

function renumberQueue(database: KohaDatabase, biblioId: number): void {
  listQueuedHolds(database, biblioId).forEach((hold, index) => {
    database.holds.update(hold, { priority: index + 1 });
  });
}

export function addHold(database: KohaDatabase, fields: NewHold): HoldRow {
  return database.holds.insert({
    hold_id: database.holds.allocateId(),
    item_id: null,
    item_level: Boolean(fields.item_id),
    pickup_library_id: LIBRARY.id,
    priority: listQueuedHolds(database, fields.biblio_id).length + 1,
    status: null,
    suspended: false,
    hold_date: database.getToday(),
    waiting_date: null,
    expiration_date: null,
    timestamp: database.getTimestamp(),
    ...fields,
  });
}

export function removeHold(database: KohaDatabase, hold: HoldRow): void {
  database.holds.delete(hold);
  renumberQueue(database, hold.biblio_id);
}

export function findPatronHold(
  database: KohaDatabase,
  patronId: number,
  biblioId: number
): HoldRow | undefined {
  return database.holds
    .findAllBy("patron_id", patronId)
    .find((hold) => hold.biblio_id === biblioId);
}

/** The hold that `item` is waiting for, or else the first in line that it could fill. */
export function findHoldForItem(database: KohaDatabase, item: ItemRow): HoldRow | undefined {
  return (
    database.holds.findAllBy("item_id", item.item_id).find((hold) => hold.status === "W") ??
    listQueuedHolds(database, item.biblio_id).find(
      (hold) => !hold.suspended && (hold.item_id === null || hold.item_id === item.item_id)
    )
  );
}

export function markHoldWaiting(database: KohaDatabase, hold: HoldRow, item: ItemRow): void {
  const today = database.getToday();
  database.holds.update(hold, {
    item_id: item.item_id,
    priority: 0,
    status: "W",
    waiting_date: today,
    expiration_date: addDays(today, database.settings.preferences.ReservesMaxPickUpDelay),
    timestamp: database.getTimestamp(),
  });
  renumberQueue(database, hold.biblio_id);
}

/** Puts a waiting hold back at the front of its queue. */
export function requeueHold(database: KohaDatabase, hold: HoldRow): void {
  database.holds.update(hold, {
    item_id: hold.item_level ? hold.item_id : null,
    status: null,
    waiting_date: null,
    expiration_date: null,
    timestamp: database.getTimestamp(),
  });
  renumberQueue(database, hold.biblio_id);
}
