import type { KohaDatabase } from "../database/database";
import type { CheckoutRow, HoldRow, ItemRow, PatronRow } from "../database/rows";
import { type Category, LIBRARY } from "../database/settings";
import { addDays, getDatePart, joinDateTime } from "../library-time";
import { updateItem } from "./catalogue";
import { assessFine } from "./fines";
import { findHoldForItem, findPatronHold, markHoldWaiting, removeHold, requeueHold } from "./holds";

export const DUE_TIME = "23:59:00";

export interface CheckoutDates {
  /** A library date-time. Default: now. */
  checkedOutAt?: string;
  /** Default: the category's loan period after `checkedOutAt`. */
  dueDate?: string;
}

/** Issues `item` without any check: it ends another patron's loan and clears a lost mark. */
export function checkOutItem(
  database: KohaDatabase,
  patron: PatronRow,
  item: ItemRow,
  dates: CheckoutDates = {}
): CheckoutRow {
  const checkedOutAt = dates.checkedOutAt ?? database.getTimestamp();
  const { loanDays } = database.getCategory(patron.category_id);
  const dueDate = dates.dueDate ?? addDays(getDatePart(checkedOutAt), loanDays);

  const previousCheckout = database.checkouts.findBy("item_id", item.item_id);
  if (previousCheckout) finishCheckout(database, previousCheckout, checkedOutAt);
  const ownHold = findPatronHold(database, patron.patron_id, item.biblio_id);
  if (ownHold) removeHold(database, ownHold);
  const otherHold = findHoldForItem(database, item);
  if (otherHold?.status === "W") requeueHold(database, otherHold);

  updateItem(database, item, { checked_out_date: dueDate, lost_status: 0 });
  return database.checkouts.insert({
    checkout_id: database.checkouts.allocateId(),
    patron_id: patron.patron_id,
    item_id: item.item_id,
    library_id: LIBRARY.id,
    checkout_date: checkedOutAt,
    due_date: joinDateTime(dueDate, DUE_TIME),
    checkin_date: null,
    last_renewed_date: null,
    renewals_count: 0,
    timestamp: item.timestamp,
  });
}

function finishCheckout(database: KohaDatabase, checkout: CheckoutRow, returnedAt: string): void {
  assessFine(database, checkout, {
    asOfDate: getDatePart(returnedAt),
    status: "RETURNED",
    interface: "sip",
  });
  database.checkouts.delete(checkout);
  database.finishedCheckouts.insert({
    ...checkout,
    checkin_date: returnedAt,
    timestamp: database.getTimestamp(),
  });
}

/**
 * Ends the loan of `item`, fined as of `returnedAt`. On loan or not, the item loses its lost mark
 * and is set aside for the next hold.
 */
export function checkInItem(
  database: KohaDatabase,
  item: ItemRow,
  returnedAt = database.getTimestamp()
): { checkout?: CheckoutRow; hold?: HoldRow } {
  const checkout = database.checkouts.findBy("item_id", item.item_id);
  if (checkout) finishCheckout(database, checkout, returnedAt);
  updateItem(database, item, { checked_out_date: null, lost_status: 0 });

  const hold = findHoldForItem(database, item);
  if (hold?.status === null) markHoldWaiting(database, hold, item);
  return { checkout, hold };
}

export function getCheckoutRules(database: KohaDatabase, checkout: CheckoutRow): Category {
  return database.getCategory(database.patrons.getById(checkout.patron_id).category_id);
}

export function findRenewalError(
  database: KohaDatabase,
  checkout: CheckoutRow
): "too_many" | "on_reserve" | null {
  const { maxRenewalCount } = getCheckoutRules(database, checkout);
  if (checkout.renewals_count >= maxRenewalCount) return "too_many";
  if (findHoldForItem(database, database.items.getById(checkout.item_id))) return "on_reserve";
  return null;
}

/** Extends the loan from its old due date, and charges the fine of an overdue one. */
export function renewCheckout(database: KohaDatabase, checkout: CheckoutRow): CheckoutRow {
  assessFine(database, checkout, {
    asOfDate: database.getToday(),
    status: "RENEWED",
    interface: "api",
  });
  const { loanDays } = getCheckoutRules(database, checkout);
  const dueDate = addDays(getDatePart(checkout.due_date), loanDays);
  updateItem(database, database.items.getById(checkout.item_id), { checked_out_date: dueDate });
  return database.checkouts.update(checkout, {
    due_date: joinDateTime(dueDate, DUE_TIME),
    last_renewed_date: database.getTimestamp(),
    renewals_count: checkout.renewals_count + 1,
    timestamp: database.getTimestamp(),
  });
}
