import type { KohaDatabase } from "../database/database";
import type { AccountLineRow } from "../database/rows";

/** `amount` is positive and in major units, for a debit and for a credit. */
export type NewAccountLine = Pick<AccountLineRow, "patron_id" | "amount"> & Partial<AccountLineRow>;

/** Koha stores exact decimals, so arithmetic on amounts must leave no binary remainder. */
export function roundAmount(amount: number): number {
  return Number(amount.toFixed(6));
}

export function sumOutstanding(lines: AccountLineRow[]): number {
  return roundAmount(lines.reduce((total, line) => total + line.amount_outstanding, 0));
}

/** The patron's lines, oldest first. */
export function listAccountLines(database: KohaDatabase, patronId: number): AccountLineRow[] {
  return database.accountLines
    .findAllBy("patron_id", patronId)
    .sort((left, right) => left.account_line_id - right.account_line_id);
}

export function listOutstandingDebits(database: KohaDatabase, patronId: number): AccountLineRow[] {
  return listAccountLines(database, patronId).filter((line) => line.amount_outstanding > 0);
}

export function getBalance(database: KohaDatabase, patronId: number): number {
  return sumOutstanding(listAccountLines(database, patronId));
}

function addAccountLine(database: KohaDatabase, fields: NewAccountLine): AccountLineRow {
  return database.accountLines.insert({
    account_line_id: database.accountLines.allocateId(),
    amount_outstanding: fields.amount,
    debit_type: null,
    credit_type: null,
    payment_type: null,
    status: null,
    checkout_id: null,
    item_id: null,
    library_id: null,
    user_id: null,
    description: "",
    internal_note: "",
    interface: "intranet",
    date: database.getTimestamp(),
    timestamp: database.getTimestamp(),
    ...fields,
  });
}

/** An unspent credit is not applied to the new debit; both stay outstanding. */
export function addDebit(database: KohaDatabase, fields: NewAccountLine): AccountLineRow {
  return addAccountLine(database, { debit_type: "MANUAL", ...fields });
}

/** Pays the oldest debits first. The remainder stays on the account as a negative balance. */
export function addCredit(database: KohaDatabase, fields: NewAccountLine): AccountLineRow {
  let appliedAmount = 0;
  for (const debit of listOutstandingDebits(database, fields.patron_id)) {
    const share = Math.min(roundAmount(fields.amount - appliedAmount), debit.amount_outstanding);
    if (share === 0) break;
    appliedAmount = roundAmount(appliedAmount + share);
    database.accountLines.update(debit, {
      amount_outstanding: roundAmount(debit.amount_outstanding - share),
      timestamp: database.getTimestamp(),
    });
  }
  return addAccountLine(database, {
    credit_type: "PAYMENT",
    ...fields,
    amount: -fields.amount,
    amount_outstanding: roundAmount(appliedAmount - fields.amount),
  });
}
