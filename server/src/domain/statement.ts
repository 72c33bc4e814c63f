import type { Charge, Loan } from "@lamplight/contracts";
import type { Account, OpenLoan, UnpaidCharge } from "../connectors/library-system/accounts";

function sumAmounts(charges: UnpaidCharge[]): number {
  return charges.reduce((total, charge) => total + charge.amount, 0);
}

function isFineOnLoan(charge: UnpaidCharge, loan: OpenLoan): boolean {
  return charge.isOverdueFine && charge.loanId === loan.loanId;
}

/** Splits the balance into each loan's fine and other rows, which together add up to it. */
export function buildStatement(openLoans: OpenLoan[], account: Account) {
  const loans: Loan[] = openLoans
    .map((loan) => ({
      ...loan,
      fine: sumAmounts(account.charges.filter((charge) => isFineOnLoan(charge, loan))),
    }))
    .sort((first, second) => first.dueDate.localeCompare(second.dueDate));

  const charges: Charge[] = account.charges
    .filter((charge) => !openLoans.some((loan) => isFineOnLoan(charge, loan)))
    .map((charge) => ({
      chargeId: String(charge.chargeId),
      kind: charge.isOverdueFine ? "overdueFine" : "otherCharge",
      description: charge.description,
      date: charge.date,
      amount: charge.amount,
    }));

  const credit = account.balance - sumAmounts(account.charges);
  if (credit !== 0) {
    charges.push({
      chargeId: "credit",
      kind: "credit",
      description: "Credit",
      date: null,
      amount: credit,
    });
  }
  return { finesTotal: account.balance, loans, charges };
}
