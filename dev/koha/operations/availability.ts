import type { KohaDatabase } from "../database/database";
import type { ItemRow, PatronRow } from "../database/rows";
import { listOutstandingDebits, sumOutstanding } from "./accounts";
import { isItemTypeNotForLoan } from "./catalogue";
import { findRenewalError } from "./circulation";
import { findHoldForItem } from "./holds";

/** Upper-case keys are reasons; lower-case keys are their details. */
type Findings = Record<string, unknown>;
type Severity = "blockers" | "confirms" | "warnings";
export type Availability = Record<Severity, Findings>;

interface CheckContext {
  database: KohaDatabase;
  patron: PatronRow;
  item: ItemRow;
  report(severity: Severity, findings: Findings): void;
}

function checkPatronStatus({ database, patron, report }: CheckContext): void {
  if (patron.expiry_date && patron.expiry_date < database.getToday()) {
    report("blockers", { EXPIRED: 1 });
  }
  if (patron.restricted) report("blockers", { DEBARRED: 1, USERBLOCKEDNOENDDATE: "9999-12-31" });
  if (patron.patron_card_lost) report("blockers", { CARD_LOST: 1 });
  if (patron.incorrect_address) report("blockers", { GNA: 1 });
}

function checkDebt({ database, patron, report }: CheckContext): void {
  const { noissuescharge, AllowFineOverride, AllFinesNeedOverride } = database.settings.preferences;
  const debt = sumOutstanding(listOutstandingDebits(database, patron.patron_id));
  if (debt > noissuescharge) report(AllowFineOverride ? "confirms" : "blockers", { DEBT: debt });
  else if (debt > 0 && AllFinesNeedOverride) report("confirms", { DEBT: debt });
}

function checkLoanLimit({ database, patron, item, report }: CheckContext): void {
  const checkouts = database.checkouts.findAllBy("patron_id", patron.patron_id);
  const { maxLoanCount } = database.getCategory(patron.category_id);
  const isRenewal = checkouts.some((checkout) => checkout.item_id === item.item_id);
  if (isRenewal || checkouts.length < maxLoanCount) return;

  report(database.settings.preferences.AllowTooManyOverride ? "confirms" : "blockers", {
    TOO_MANY: "TOO_MANY_CHECKOUTS",
    current_loan_count: checkouts.length,
    max_loans_allowed: maxLoanCount,
  });
  report("confirms", {
    circulation_rule_TOO_MANY: {
      id: 1,
      branchcode: null,
      categorycode: patron.category_id,
      itemtype: null,
      rule_name: "maxissueqty",
      rule_value: String(maxLoanCount),
    },
  });
}

function checkItemStatus({ database, item, report }: CheckContext): void {
  if (item.withdrawn) report("blockers", { WTHDRAWN: 1 });
  if (item.not_for_loan_status) {
    report("blockers", { NOT_FOR_LOAN: 1, item_notforloan: item.not_for_loan_status });
  } else if (isItemTypeNotForLoan(database, item)) {
    report("blockers", { NOT_FOR_LOAN: 1, itemtype_notforloan: item.item_type_id });
  }
  const { IssueLostItem } = database.settings.preferences;
  if (item.lost_status && IssueLostItem !== "nothing") {
    report(IssueLostItem === "confirm" ? "confirms" : "warnings", { ITEM_LOST: "Lost" });
  }
}

function checkOpenLoan({ database, patron, item, report }: CheckContext): void {
  const checkout = database.checkouts.findBy("item_id", item.item_id);
  if (!checkout) return;
  if (checkout.patron_id === patron.patron_id) {
    if (findRenewalError(database, checkout)) report("blockers", { NO_MORE_RENEWALS: 1 });
    else report("confirms", { RENEW_ISSUE: 1 });
    return;
  }
  const borrower = database.patrons.getById(checkout.patron_id);
  report("confirms", {
    ISSUED_TO_ANOTHER: 1,
    issued_borrowernumber: borrower.patron_id,
    issued_cardnumber: borrower.cardnumber,
    issued_firstname: borrower.firstname,
    issued_surname: borrower.surname,
  });
}

function checkHolds({ database, patron, item, report }: CheckContext): void {
  const hold = findHoldForItem(database, item);
  if (!hold || hold.patron_id === patron.patron_id) return;
  const holder = database.patrons.getById(hold.patron_id);
  report("confirms", {
    ...(hold.status === "W"
      ? { RESERVE_WAITING: 1, reswaitingdate: hold.waiting_date }
      : { RESERVED: 1, resreservedate: hold.hold_date }),
    reserve_id: hold.hold_id,
    resbranchcode: hold.pickup_library_id,
    resborrowernumber: holder.patron_id,
    rescardnumber: holder.cardnumber,
    resfirstname: holder.firstname,
    ressurname: holder.surname,
  });
}

const CHECKS = [
  checkPatronStatus,
  checkDebt,
  checkLoanLimit,
  checkItemStatus,
  checkOpenLoan,
  checkHolds,
];

export function getAvailability(
  database: KohaDatabase,
  patron: PatronRow,
  item: ItemRow
): Availability {
  const availability: Availability = { blockers: {}, confirms: {}, warnings: {} };
  const report = (severity: Severity, findings: Findings) => {
    Object.assign(availability[severity], findings);
  };
  for (const check of CHECKS) check({ database, patron, item, report });
  return availability;
}
