import type { KohaDatabase } from "../database/database";
import type { AccountLineRow, CheckoutRow } from "../database/rows";
import { countDaysBetween, getDatePart } from "../library-time";
import { addDebit, roundAmount } from "./accounts";

interface FineAssessment extends Pick<AccountLineRow, "status" | "interface"> {
  asOfDate: string;
}

/** The title, then the due date as MM/DD/YYYY. A line made by a return has no date. */
function describeFine(database: KohaDatabase, checkout: CheckoutRow, isReturn: boolean): string {
  const { title } = database.biblios.getById(database.items.getById(checkout.item_id).biblio_id);
  const [year, month, day] = getDatePart(checkout.due_date).split("-");
  return `${title} ${isReturn ? "" : `${month}/${day}/${year}`}`;
}

/** Charges the loan's fine as of a date, updating its accruing line in place if it has one. */
export function assessFine(
  database: KohaDatabase,
  checkout: CheckoutRow,
  { asOfDate, ...lineFields }: FineAssessment
): void {
  if (database.settings.preferences.finesMode === "off") return;

  const patron = database.patrons.getById(checkout.patron_id);
  const { finePerDay, graceDays } = database.getCategory(patron.category_id);
  const daysLate = countDaysBetween(getDatePart(checkout.due_date), asOfDate);
  // Grace days are a threshold, not a discount.
  const amount = daysLate > graceDays ? roundAmount(daysLate * finePerDay) : 0;

  const accruingLine = database.accountLines
    .findAllBy("checkout_id", checkout.checkout_id)
    .find((line) => line.status === "UNRETURNED");
  if (accruingLine) {
    const paidAmount = accruingLine.amount - accruingLine.amount_outstanding;
    database.accountLines.update(accruingLine, {
      amount,
      amount_outstanding: Math.max(0, roundAmount(amount - paidAmount)),
      status: lineFields.status,
      timestamp: database.getTimestamp(),
    });
  } else if (amount > 0) {
    addDebit(database, {
      ...lineFields,
      patron_id: patron.patron_id,
      amount,
      debit_type: "OVERDUE",
      checkout_id: checkout.checkout_id,
      item_id: checkout.item_id,
      description: describeFine(database, checkout, lineFields.status === "RETURNED"),
    });
  }
}

/** What Koha's nightly fines job does to one open loan. Until then an overdue loan has no fine. */
export function accrueFine(database: KohaDatabase, checkout: CheckoutRow): void {
  assessFine(database, checkout, {
    asOfDate: database.getToday(),
    status: "UNRETURNED",
    interface: "cron",
  });
}

export function runFinesJob(database: KohaDatabase): void {
  for (const checkout of database.checkouts.rows) accrueFine(database, checkout);
}
