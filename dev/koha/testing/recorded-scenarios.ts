/** The state that the real Koha was in before each recording that the stand-in replays. */
import type { KohaDatabase } from "../database/database";
import type { ItemRow } from "../database/rows";
import { addDays } from "../library-time";
import { buildMarcRecord } from "../marc";
import { addDebit } from "../operations/accounts";
import { addBiblio, addItem, updateItem } from "../operations/catalogue";
import { checkInItem, checkOutItem } from "../operations/circulation";
import { assessFine, runFinesJob } from "../operations/fines";
import { addHold } from "../operations/holds";
import { addPatron, deletePatron, type NewPatron } from "../operations/patrons";

const ITEM_COUNT = 200;
const PATRONS: Partial<NewPatron>[] = [
  { patron_id: 4006, cardnumber: "XHEAD1", userid: "desk1", category_id: "S", flags: 1 },
  {
    patron_id: 4010,
    cardnumber: "S1001",
    firstname: "Asha",
    surname: "Kulkarni",
    mobile: "9876543210",
    enrolment_number: "CS2026001",
  },
  { patron_id: 4011, cardnumber: "S1002", mobile: "+91 98765 43210", expiry_date: "2026-06-30" },
  { patron_id: 4012, cardnumber: "S1003", phone: "098765-43210", restricted: true },
  { patron_id: 4013, cardnumber: "S1004", surname: "शर्मा", sms_number: "+919876543210" },
  { patron_id: 4014, cardnumber: "F2001", category_id: "FAC" },
  { patron_id: 4015, cardnumber: "S1005", password: "1111" },
  { patron_id: 4016, cardnumber: "S1006", password: "2222", userid: "S1005" },
  { patron_id: 4017, cardnumber: "204000", category_id: "PT" },
  { patron_id: 4048, cardnumber: "S1013", patron_card_lost: true },
  { patron_id: 4050, cardnumber: "S1020" },
  { patron_id: 4051, cardnumber: "S1021" },
  { patron_id: 4056, cardnumber: "S1040" },
  { patron_id: 4058, cardnumber: "S1042" },
  ...[4045, 4046, 4047, 4049].map((patron_id) => ({ patron_id })),
];

export interface RecordedScenario {
  loans?: { patronId: number; itemId: number; checkoutId?: number; daysLate?: number }[];
  itemChanges?: Record<number, Partial<ItemRow>>;
  /** Amounts by patron id. */
  debts?: Record<number, number>;
  arrange?(database: KohaDatabase): void;
  /** The replay stops at this note, where the recording changed Koha in a way it does not show. */
  stopAtNote?: string;
}

const LOST = { lost_status: 1 };
const listLoans = (patronId: number, itemIds: number[], daysLate?: number) =>
  itemIds.map((itemId) => ({ patronId, itemId, daysLate }));

export const RECORDED_SCENARIOS: Record<string, RecordedScenario> = {
  "fine-accruing-line-is-stale": {
    loans: [{ patronId: 4056, itemId: 57, checkoutId: 34725, daysLate: 3 }],
    arrange: (database) =>
      assessFine(database, database.checkouts.getById(34725), {
        asOfDate: "2027-01-07",
        status: "UNRETURNED",
        interface: "cron",
      }),
  },
  "fine-accruing-then-returned": { loans: listLoans(4010, [21], 3), arrange: runFinesJob },
  holds: {
    loans: [{ patronId: 4014, itemId: 34, checkoutId: 34550 }],
    arrange: (database) => addHold(database, { hold_id: 10, patron_id: 4045, biblio_id: 14 }),
  },
  "issue-at-loan-limit": { loans: listLoans(4047, [4, 5, 6]) },
  "issue-card-lost": {},
  "issue-item-lost": { itemChanges: { 10: LOST } },
  "issue-item-not-for-loan": { itemChanges: { 13: { not_for_loan_status: 1 } } },
  "issue-item-on-hold-for-another": {
    arrange: (database) => addHold(database, { patron_id: 4045, biblio_id: 14 }),
  },
  "issue-item-on-loan-to-another": { loans: listLoans(4014, [8]) },
  "issue-item-on-loan-to-same-member": { loans: listLoans(4014, [9]) },
  "issue-item-type-not-for-loan": { itemChanges: { 40: { item_type_id: "REF" } } },
  "issue-item-withdrawn": { itemChanges: { 12: { withdrawn: 1 } } },
  "issue-member-expired": {},
  "issue-member-restricted": {},
  "issue-ok": {},
  "issue-over-fine-limit": { debts: { 4046: 150 } },
  "issue-small-fine-under-limit": { debts: { 4049: 6 } },
  "issue-unknown-item-or-member": {},
  "issue-with-other-override-settings": {
    loans: listLoans(4047, [4, 5, 6, 7]),
    itemChanges: { 16: LOST },
    debts: { 4046: 150 },
  },
  "loans-list": { loans: [...listLoans(4010, [1]), ...listLoans(4010, [21], 3)] },
  "member-by-card": {},
  "member-by-enrolment-number": {},
  "member-by-mobile": {},
  "member-create-card-number": {},
  "member-create-refusals": {
    arrange(database) {
      database.settings.preferences.autoMemberNum = true;
      addPatron(database, { surname: "Bansal", category_id: "ST", enrolment_number: "CS2026002" });
    },
  },
  "member-search-by-name": {},
  payment: {
    loans: listLoans(4050, [22], 3),
    arrange: (database) => checkInItem(database, database.items.getById(22)),
  },
  "permissions-sub-permissions-only": {
    arrange: ({ settings }) => settings.apiPermissions.clear(),
  },
  "pin-check-expired-and-restricted": { stopAtNote: "password expiry date" },
  "pin-check-koha-lockout": {},
  "pin-check-member": {},
  "pin-check-userid-equals-another-card": {},
  "pin-set": {},
  renewal: { loans: [{ patronId: 4014, itemId: 33, checkoutId: 34549 }] },
  "reports-history-of-deleted-member": {
    loans: listLoans(4045, [55]),
    arrange(database) {
      checkInItem(database, database.items.getById(55));
      deletePatron(database, database.patrons.getById(4045));
    },
  },
  "return-grace-period": {
    loans: [...listLoans(4051, [28], 2), ...listLoans(4051, [29], 3)],
    arrange({ settings }) {
      settings.categories.ST.graceDays = 2;
    },
  },
  "return-item-with-hold": { loans: listLoans(4014, [27]), stopAtNote: "SIP account" },
  "return-late-with-fines-off": {
    loans: [
      { patronId: 4058, itemId: 59, checkoutId: 34727, daysLate: 3 },
      { patronId: 4058, itemId: 190, checkoutId: 34728, daysLate: 3 },
    ],
  },
  "return-lost-item": { loans: listLoans(4014, [24]), itemChanges: { 24: LOST, 25: LOST } },
  "return-not-on-loan": { stopAtNote: "SIP account" },
  "return-on-time": { loans: listLoans(4014, [23]) },
  "return-rest-route-absent": {},
  "return-three-days-late": {
    loans: [{ patronId: 4050, itemId: 22, checkoutId: 34539, daysLate: 3 }],
  },
  "return-unknown-barcode": {},
  "return-withdrawn-item": { itemChanges: { 26: { withdrawn: 1 } } },
  "sip2-login-and-framing": {
    arrange: (database) => addHold(database, { patron_id: 4013, biblio_id: 27 }),
  },
};

export function arrangeScenario(database: KohaDatabase, scenario: RecordedScenario): void {
  const { checkouts, items, patrons } = database;
  for (const fields of PATRONS) {
    addPatron(database, { surname: "Rao", category_id: "ST", password: "4321", ...fields });
  }
  for (let itemId = 1; itemId <= ITEM_COUNT; itemId += 1) {
    const biblio = addBiblio(database, buildMarcRecord({ title: "Optics" }));
    const barcode = `B${String(itemId).padStart(6, "0")}`;
    addItem(database, biblio, { external_id: barcode, callnumber: "535" });
  }
  for (const { patronId, itemId, checkoutId, daysLate } of scenario.loans ?? []) {
    const dates = daysLate ? { dueDate: addDays(database.getToday(), -daysLate) } : {};
    const checkout = checkOutItem(
      database,
      patrons.getById(patronId),
      items.getById(itemId),
      dates
    );
    checkouts.delete(checkout);
    checkouts.insert({ ...checkout, checkout_id: checkoutId ?? checkout.checkout_id });
  }
  for (const [itemId, changes] of Object.entries(scenario.itemChanges ?? {})) {
    updateItem(database, items.getById(Number(itemId)), changes);
  }
  for (const [patronId, amount] of Object.entries(scenario.debts ?? {})) {
    addDebit(database, { patron_id: Number(patronId), amount });
  }
  scenario.arrange?.(database);
}
