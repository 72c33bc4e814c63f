/** The loans, fines, holds and copy states that dev/README.md invites people to try. */
import type { KohaStandIn } from "../koha";
import type { KohaDatabase } from "../koha/database/database";
import type { ItemRow, PatronRow } from "../koha/database/rows";
import { addDays } from "../koha/library-time";
import { addDebit } from "../koha/operations/accounts";
import { updateItem } from "../koha/operations/catalogue";
import { checkInItem, checkOutItem } from "../koha/operations/circulation";
import { addHold, markHoldWaiting } from "../koha/operations/holds";
import { runAt } from "./run-at";

const LOANS = [
  { card: "S1002", barcode: "B00501", issuedDaysAgo: 17 },
  { card: "S1002", barcode: "B00601", issuedDaysAgo: 5 },
  { card: "S1003", barcode: "B00901", issuedDaysAgo: 33, returnedDaysAgo: 9 },
  { card: "S1003", barcode: "B01001", issuedDaysAgo: 17 },
  { card: "S1004", barcode: "B01101", issuedDaysAgo: 64 },
  { card: "S1005", barcode: "B01201", issuedDaysAgo: 14 },
  { card: "S1005", barcode: "B01301", issuedDaysAgo: 12 },
  { card: "S1005", barcode: "B01401", issuedDaysAgo: 2 },
  { card: "F2001", barcode: "B00801", issuedDaysAgo: 21 },
  { card: "F2001", barcode: "B00701", issuedDaysAgo: 6 },
  { card: "F2001", barcode: "B01601", issuedDaysAgo: 6 },
];
const HOLDS = [
  { card: "S1005", barcode: "B00801", isWaiting: false },
  { card: "S1006", barcode: "B01501", isWaiting: true },
];
const MARKED_COPIES: { barcode: string; changes: Partial<ItemRow> }[] = [
  { barcode: "B00104", changes: { lost_status: 1 } },
  { barcode: "B00105", changes: { not_for_loan_status: 1, location: "REF" } },
  { barcode: "B00204", changes: { withdrawn: 1 } },
];
const CHARGE = { card: "S1004", amount: 50, description: "Replacement library card" };
const AVAILABLE_BARCODES = ["B00101", "B00201", "B00301", "B00401"];

/** The generated history leaves none of these on loan. */
export const SCENARIO_BARCODES = new Set([
  ...AVAILABLE_BARCODES,
  ...[...LOANS, ...HOLDS, ...MARKED_COPIES].map(({ barcode }) => barcode),
]);
/** How many days back the earliest scenario starts. */
export const SCENARIO_DAY_COUNT = Math.max(...LOANS.map((loan) => loan.issuedDaysAgo));

export function getPatronByCard(database: KohaDatabase, card: string): PatronRow {
  const patron = database.patrons.findBy("cardnumber", card);
  if (!patron) throw new Error(`The sample college has no card=${card}.`);
  return patron;
}

export function getItemByBarcode(database: KohaDatabase, barcode: string): ItemRow {
  const item = database.items.findBy("external_id", barcode);
  if (!item) throw new Error(`The sample college has no barcode=${barcode}.`);
  return item;
}

export function addScenarios(standIn: KohaStandIn): void {
  const { database } = standIn;
  const today = database.getToday();

  for (const { card, barcode, issuedDaysAgo, returnedDaysAgo } of LOANS) {
    const patron = getPatronByCard(database, card);
    const item = getItemByBarcode(database, barcode);
    runAt(standIn, addDays(today, -issuedDaysAgo), "11:20:00", () =>
      checkOutItem(database, patron, item)
    );
    if (returnedDaysAgo) {
      runAt(standIn, addDays(today, -returnedDaysAgo), "15:40:00", () =>
        checkInItem(database, item)
      );
    }
  }
  for (const { card, barcode, isWaiting } of HOLDS) {
    const item = getItemByBarcode(database, barcode);
    const { patron_id } = getPatronByCard(database, card);
    const hold = addHold(database, { patron_id, biblio_id: item.biblio_id });
    if (isWaiting) markHoldWaiting(database, hold, item);
  }
  for (const { barcode, changes } of MARKED_COPIES) {
    updateItem(database, getItemByBarcode(database, barcode), changes);
  }
  const { card, ...charge } = CHARGE;
  addDebit(database, { ...charge, patron_id: getPatronByCard(database, card).patron_id });
}
