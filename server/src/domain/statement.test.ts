import fc from "fast-check";
import { expect, it } from "vitest";
import { buildStatement } from "./statement";

const LOAN = {
  biblioId: 1,
  barcode: "B1",
  title: "Optics",
  author: "",
  issueDate: "2027-01-01",
  dueDate: "2027-01-15",
};

const loanIdArbitrary = fc.integer({ min: 1, max: 6 });
const chargeArbitrary = fc.record({
  chargeId: fc.nat(),
  loanId: fc.option(loanIdArbitrary),
  isOverdueFine: fc.boolean(),
  description: fc.constant("Charge"),
  date: fc.constant("2027-01-01"),
  amount: fc.integer({ min: 1, max: 100_000 }),
});

it("buildStatement gives rows that add up to the balance", () => {
  fc.assert(
    fc.property(
      fc.uniqueArray(loanIdArbitrary),
      fc.array(chargeArbitrary),
      fc.nat(50_000),
      (loanIds, charges, credit) => {
        const balance = charges.reduce((total, charge) => total + charge.amount, 0) - credit;
        const openLoans = loanIds.map((loanId) => ({ ...LOAN, loanId }));

        const statement = buildStatement(openLoans, { balance, charges });
        const amounts = [
          ...statement.loans.map((loan) => loan.fine),
          ...statement.charges.map((charge) => charge.amount),
        ];
        expect(amounts.reduce((total, amount) => total + amount, 0)).toBe(balance);
      }
    )
  );
});
