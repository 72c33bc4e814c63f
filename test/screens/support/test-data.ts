import type {
  AccountRole,
  CallableResponse,
  Charge,
  LibraryProfile,
  Loan,
} from "@lamplight/contracts";
import type { Session } from "@/src/stores/session-store";

export const LIBRARY: LibraryProfile = {
  collegeName: "Kaveri Valley College",
  utcOffsets: [{ startsAt: "1970-01-01T00:00:00.000Z", minutes: 330 }],
  currency: "INR",
  barcodeSymbology: "code128",
};

export function buildSession(role: AccountRole = "student", userId = "101"): Session {
  return { user: { userId, role, name: "Asha Rao" }, library: LIBRARY };
}

export function buildMember(
  overrides: Partial<CallableResponse<"getMember">> = {}
): CallableResponse<"getMember"> {
  return {
    memberId: "101",
    cardNumber: "0012345",
    name: "Asha Rao",
    category: "student",
    expiry: "2099-06-30",
    status: "active",
    blockReason: null,
    finesTotal: 0,
    loanCount: 0,
    overdueCount: 0,
    mobile: "9000000001",
    email: "asha@example.edu",
    photoVersion: null,
    library: LIBRARY,
    ...overrides,
  };
}

export function buildLoan(overrides: Partial<Loan> = {}): Loan {
  return {
    loanId: 1,
    biblioId: 1,
    barcode: "B0001",
    title: "Computer Networks",
    author: "Andrew S. Tanenbaum",
    issueDate: "2027-01-01",
    dueDate: "2099-01-15",
    fine: 0,
    ...overrides,
  };
}

export function buildLoansResponse(
  loans: Loan[] = [],
  charges: Charge[] = []
): CallableResponse<"getLoans"> {
  const amounts = [...loans.map((loan) => loan.fine), ...charges.map((charge) => charge.amount)];
  const finesTotal = amounts.reduce((sum, amount) => sum + amount, 0);
  return { finesTotal, loans, charges, checkedAt: new Date().toISOString() };
}
